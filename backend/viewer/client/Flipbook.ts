import { PageFlip, type SizeType } from 'page-flip';
import type { Binding, Leaf } from './bindAlbum';
import { drawOnDemand } from './drawOnDemand';
import { element } from './element';

const TURN_MS = 700;
/** Facing pages show when each is at least this share of the size it would have alone. */
const FACING_SHARE = 0.72;
/** Wider than any screen, so that page-flip shows one leaf exactly when `usePortrait` is set. */
const UNBOUNDED = 100_000;

function leafElement({ part }: Leaf): HTMLElement {
  const leaf = document.createElement('div');
  leaf.className = `leaf ${part}`;
  return leaf;
}

/** The book on the stage: its size, its leaves and their turning. */
export class Flipbook {
  private readonly onShow: (first: number, last: number) => void;
  private readonly book = element('book');
  private readonly leafElements: HTMLElement[];
  private readonly pageFlip: PageFlip;
  private readonly draw: () => void;

  /** `onShow` is told the first and the last page in view. Pages count from 0. */
  constructor(
    private readonly binding: Binding,
    startPage: number,
    onShow: Flipbook['onShow'],
  ) {
    this.onShow = onShow;
    this.leafElements = binding.leaves.map(leafElement);
    const still = matchMedia('(prefers-reduced-motion: reduce)').matches;
    this.pageFlip = new PageFlip(this.book, {
      size: 'stretch' as SizeType,
      width: binding.leafRatio,
      height: 1,
      minWidth: UNBOUNDED,
      maxWidth: UNBOUNDED,
      autoSize: false,
      startPage: Math.max(
        0,
        binding.leaves.findIndex(({ page }) => page === startPage),
      ),
      showCover: binding.cover,
      flippingTime: still ? 1 : TURN_MS,
      maxShadowOpacity: 0.35,
      // Its own gestures miss slow swipes and fight with pinching.
      useMouseEvents: false,
    });
    this.draw = drawOnDemand(this.pageFlip, this.leafElements);
    this.pageFlip.on('init', this.draw);
    this.pageFlip.on('flip', () => this.announce());
    new ResizeObserver(([stage]) => {
      if (stage?.contentRect.height) this.fit(stage.contentRect);
    }).observe(element('stage'));
  }

  turn(step: 1 | -1): void {
    // A turn is timed from the last drawing.
    this.draw();
    if (step > 0) this.pageFlip.flipNext();
    else this.pageFlip.flipPrev();
    this.draw();
  }

  showImage(page: number, address: string | null): void {
    this.binding.leaves.forEach((leaf, index) => {
      if (leaf.page !== page || leaf.part === 'blank') return;
      const holder = this.leafElements[index];
      if (!address) return holder?.replaceChildren();
      const image = new Image();
      image.alt = leaf.part === 'right' ? '' : `Page ${page + 1}`;
      image.src = address;
      holder?.replaceChildren(image);
    });
  }

  private fit(room: DOMRectReadOnly): void {
    const { leafRatio, spreads, leaves } = this.binding;
    const leafWidth = (across: number): number =>
      Math.floor(Math.min(room.width / across, room.height * leafRatio));
    const facing =
      spreads ||
      (leaves.length > 1 && leafWidth(2) >= leafWidth(1) * FACING_SHARE);
    const across = facing ? 2 : 1;
    this.book.style.width = `${leafWidth(across) * across}px`;
    this.book.style.height = `${Math.ceil(leafWidth(across) / leafRatio)}px`;
    this.book.classList.toggle('facing', facing);
    this.pageFlip.getSettings().usePortrait = !facing;
    this.pageFlip.update();
    this.draw();
  }

  private announce(): void {
    const { leaves, cover } = this.binding;
    const index = this.pageFlip.getCurrentPageIndex();
    const facing = !this.pageFlip.getSettings().usePortrait;
    const atFront = facing && cover && index === 0;
    const atBack = facing && index === leaves.length - 1;
    // A cover on its own slides to the middle.
    this.book.classList.toggle('at-front', atFront);
    this.book.classList.toggle('at-back', atBack);
    const first = leaves[index];
    const last = facing && !atFront && !atBack ? leaves[index + 1] : first;
    if (first && last) this.onShow(first.page, last.page);
  }
}
