// The entry point of the page that a client sees.
import type { Preview } from '../Preview';
import { bindAlbum } from './bindAlbum';
import { placeBookmark, readBookmark } from './bookmark';
import { element } from './element';
import { Flipbook } from './Flipbook';
import { listenForTurns } from './listenForTurns';
import { NearbyImages } from './NearbyImages';
import { PreviewLink } from './PreviewLink';
import './viewer.css';

const CHECK_EVERY_MS = 20_000;
const RETRY_MS = 3000;

const album = element('album');
const link = new PreviewLink(location.pathname.split('/')[2] ?? '', () =>
  replaceAlbum('ended-notice'),
);

function replaceAlbum(noticeId: string): void {
  if (!album.isConnected) return;
  album.replaceWith((element(noticeId) as HTMLTemplateElement).content);
  document.title = 'Album preview';
  document
    .getElementById('reload')
    ?.addEventListener('click', () => location.reload());
}

function showAlbum({ title, businessName, pages }: Preview): void {
  document.title = title;
  element('title').textContent = title;
  element('business').textContent = businessName;
  const hint = element('hint');
  const counter = element('counter');
  const previous = element('previous');
  const next = element('next');

  const binding = bindAlbum(pages);
  album.classList.toggle('spreads', binding.spreads);

  let retry = 0;
  const images = new NearbyImages(pages.length, {
    load: (page) => link.image(page),
    show: (page, address) => book.showImage(page, address),
    onTrouble: (troubled) => {
      hint.textContent = troubled
        ? 'Some pages could not be loaded. Trying again…'
        : '';
      clearTimeout(retry);
      if (troubled) retry = setTimeout(catchUp, RETRY_MS);
    },
  });

  const book = new Flipbook(binding, readBookmark(), (first, last) => {
    if (!album.isConnected) return;
    const shown = first === last ? first + 1 : `${first + 1}–${last + 1}`;
    counter.textContent = `${shown} / ${pages.length}`;
    previous.toggleAttribute('disabled', first === 0);
    next.toggleAttribute('disabled', last === pages.length - 1);
    placeBookmark(first);
    images.moveTo(first, last);
    link.check();
  });
  listenForTurns((step) => book.turn(step));

  function catchUp(): void {
    if (document.hidden || !album.isConnected) return;
    link.check();
    void images.loadMissing();
  }
  setInterval(catchUp, CHECK_EVERY_MS);
  document.addEventListener('visibilitychange', catchUp);
  addEventListener('online', catchUp);
}

link.open().then(showAlbum, () => replaceAlbum('unreachable-notice'));
