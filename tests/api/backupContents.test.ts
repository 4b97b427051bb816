import {
  existsSync,
  linkSync,
  mkdirSync,
  readFileSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import winston from 'winston';
import { backUp } from '../../backend/backup/backUp';
import { restore } from '../../backend/backup/restore';
import { ApiClient, signIn } from '../support/ApiClient';
import { createSite, type Site } from '../support/createSite';

const logger = winston.createLogger({ silent: true });
const SLOW = { timeout: 180_000 };

async function visit<T>(
  site: Site,
  work: (backend: Awaited<ReturnType<Site['start']>>) => Promise<T>,
) {
  const backend = await site.start();
  return work(backend).finally(backend.close);
}

async function newSite() {
  const site = await createSite();
  onTestFinished(site.remove);
  return { site, file: join(site.folder, 'studio.tar.gz') };
}

test(
  'text with Unicode line separators comes back as typed',
  SLOW,
  async () => {
    const { site, file } = await newSite();
    const address =
      'Flat 2\u2028Mill Lane\u2029Leeds\r\n' + '山'.repeat(19_000);
    const { token, ids } = await visit(site, async (backend) => {
      const api = await signIn(backend);
      // Enough to cross the chunks in which a file is read.
      const made = await Promise.all(
        Array.from({ length: 20 }, () => api.customer({ address })),
      );
      return { token: api.token, ids: made.map(({ id }) => id) };
    });
    await backUp(site.settings, logger, file);
    await restore(site.settings, logger, file, { force: true });
    await visit(site, async ({ url }) => {
      const api = new ApiClient(url, token);
      for (const id of ids)
        expect((await api.read('customers', id)).address).toBe(address);
    });
  },
);

test(
  'album files that are hard links to each other restore',
  SLOW,
  async () => {
    const { site, file } = await newSite();
    await visit(site, signIn);
    const albums = join(site.settings.dataDir, 'albums');
    mkdirSync(albums, { recursive: true });
    writeFileSync(join(albums, 'page-1.jpg'), 'A blank page');
    linkSync(join(albums, 'page-1.jpg'), join(albums, 'page-2.jpg'));
    await backUp(site.settings, logger, file);
    await restore(site.settings, logger, file, { force: true });
    expect(readFileSync(join(albums, 'page-2.jpg'), 'utf8')).toBe(
      'A blank page',
    );
  },
);

test('a database with no account gives no backup', SLOW, async () => {
  const { site, file } = await newSite();
  await (await site.start()).close();
  await expect(backUp(site.settings, logger, file)).rejects.toThrow(
    'has no account',
  );
  expect(existsSync(file)).toBe(false);
});

test('a folder that no backend has used gives no backup', SLOW, async () => {
  const { site, file } = await newSite();
  await visit(site, signIn);
  const parent = { ...site.settings, dataDir: site.folder };
  await expect(backUp(parent, logger, file)).rejects.toThrow('no studio');
});
