import { ALBUM_LOST } from '@pbm/shared/helpers/errors/registry';
import { existsSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { create } from 'tar';
import { expect, onTestFinished, test } from 'vitest';
import winston from 'winston';
import { backUp } from '../../backend/backup/backUp';
import { restore } from '../../backend/backup/restore';
import { albumFolder, pageFile } from '../../backend/media/albumFiles';
import { ApiClient, signIn } from '../support/ApiClient';
import { createSite, type Site } from '../support/createSite';
import { seedEveryResource } from '../support/seedEveryResource';
import { outcome } from './useBackend';

const logger = winston.createLogger({ silent: true });
const SLOW = { timeout: 180_000 };

async function newSite() {
  const site = await createSite();
  onTestFinished(site.remove);
  const file = join(site.folder, 'studio.tar.gz');
  return {
    site,
    backUp: () => backUp(site.settings, logger, file),
    restoreTo: (target: Site) =>
      restore(target.settings, logger, file, { force: true }),
  };
}

async function visit<T>(
  site: Site,
  work: (backend: Awaited<ReturnType<Site['start']>>) => Promise<T>,
) {
  const backend = await site.start();
  return work(backend).finally(backend.close);
}

/** A stopped studio with a ready album and a live link. */
const withLink = (site: Site) =>
  visit(site, async (backend) => {
    const api = await signIn(backend);
    const seeded = await seedEveryResource(backend.services, api);
    const { id: ownerId, email } = await api.me();
    const folder = albumFolder(site.settings.dataDir, {
      ownerId,
      id: seeded.albums.id,
    });
    mkdirSync(folder, { recursive: true });
    writeFileSync(join(folder, pageFile(1)), 'A page');
    const link = await api.read('share-links', seeded['share-links'].id);
    return { token: api.token, email, link, folder };
  });

test('a restore revives no sign-in and no link', SLOW, async () => {
  const { site, backUp, restoreTo } = await newSite();
  const { token, email, link } = await withLink(site);
  await backUp();
  await visit(site, async ({ url }) => {
    const api = new ApiClient(url, token);
    await api.edit('share-links', link.id, {
      revokedAt: new Date().toISOString(),
    });
    await api.ok('POST', '/auth/sign-out');
  });

  expect(await restoreTo(site)).toMatchObject({ isMove: false });
  await visit(site, async (backend) => {
    const ended = new ApiClient(backend.url, token);
    expect(await outcome(ended.get('/me'))).toBe('401 not_signed_in');
    expect(await outcome(ended.get(`/view/${link.token}`))).toBe(
      '410 link_ended',
    );

    const owner = await signIn(backend, email);
    await owner.edit('share-links', link.id, { paused: false });
    expect((await ended.get(`/view/${link.token}`)).status).toBe(200);
  });
});

test(
  'a move, with no backend running in between, keeps both',
  SLOW,
  async () => {
    const { site, backUp, restoreTo } = await newSite();
    const { token, link } = await withLink(site);
    await backUp();
    expect(await restoreTo(site)).toMatchObject({ isMove: true });
    await visit(site, async ({ url }) => {
      for (const path of ['/me', `/view/${link.token}`])
        expect((await new ApiClient(url, token).get(path)).status).toBe(200);
    });
  },
);

test('no album is restored as ready without its pages', SLOW, async () => {
  const { site, backUp, restoreTo } = await newSite();
  const { email, link, folder } = await withLink(site);
  rmSync(folder, { recursive: true });
  await visit(site, backUp);
  await restoreTo(site);
  await visit(site, async (backend) => {
    const api = await signIn(backend, email);
    expect(await api.read('albums', link.albumId)).toMatchObject({
      status: 'failed',
      error: ALBUM_LOST,
    });
  });
});

test(
  'a deleted account stays deleted, and its devices can find that out',
  SLOW,
  async () => {
    const { site, backUp, restoreTo } = await newSite();
    const folderOf = (id: string) => join(site.settings.dataDir, 'albums', id);
    const [gone, kept] = await visit(site, async (backend) => {
      const api = await signIn(backend, 'gone@example.com');
      const accounts = [await api.me(), await (await signIn(backend)).me()];
      mkdirSync(folderOf(accounts[0].id), { recursive: true });
      writeFileSync(join(folderOf(accounts[0].id), 'page-1.jpg'), 'A page');
      await backUp();
      await api.ok('DELETE', '/me');
      return accounts;
    });

    expect((await restoreTo(site)).leftOut).toEqual(['gone@example.com']);
    await visit(site, async (backend) => {
      const ask = (id: string) =>
        new ApiClient(backend.url).ok('GET', `/deleted-accounts/${id}`);
      expect(await ask(gone.id)).toEqual({ deleted: true });
      expect(await ask(kept.id)).toEqual({ deleted: false });
      const again = await signIn(backend, gone.email);
      expect((await again.me()).id).not.toBe(gone.id);
    });
    expect(existsSync(folderOf(gone.id))).toBe(false);
  },
);

test('an archive of something else leaves the albums alone', SLOW, async () => {
  const { site, restoreTo } = await newSite();
  const { folder } = await withLink(site);
  const names = ['albums', 'replaced'];
  for (const name of names) {
    mkdirSync(join(site.folder, 'other', name), { recursive: true });
    writeFileSync(join(site.folder, 'other', name, '1.jpg'), 'A photo');
  }
  const file = join(site.folder, 'studio.tar.gz');
  await create({ cwd: join(site.folder, 'other'), file }, names);

  await expect(restoreTo(site)).rejects.toThrow('is not a backup');
  await visit(site, async () => expect(existsSync(folder)).toBe(true));
});
