import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import winston from 'winston';
import { backUp } from '../../backend/backup/backUp';
import { restore } from '../../backend/backup/restore';
import { ApiClient, signIn } from '../support/ApiClient';
import { createSite, type Site } from '../support/createSite';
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

test('case 48: a restore revives no sign-in', SLOW, async () => {
  const { site, backUp, restoreTo } = await newSite();
  const { token } = await visit(site, signIn);
  await backUp();
  await visit(site, ({ url }) =>
    new ApiClient(url, token).ok('POST', '/auth/sign-out'),
  );

  expect(await restoreTo(site)).toMatchObject({ isMove: false });
  await visit(site, async ({ url }) => {
    expect(await outcome(new ApiClient(url, token).get('/me'))).toBe(
      '401 not_signed_in',
    );
  });
});

test(
  'a move, with no backend running in between, keeps sign-ins',
  SLOW,
  async () => {
    const { site, backUp, restoreTo } = await newSite();
    const { token } = await visit(site, signIn);
    await backUp();
    expect(await restoreTo(site)).toMatchObject({ isMove: true });
    await visit(site, async ({ url }) => {
      expect((await new ApiClient(url, token).get('/me')).status).toBe(200);
    });
  },
);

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
