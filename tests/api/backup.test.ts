import {
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { dirname, join } from 'node:path';
import * as tar from 'tar';
import {
  afterAll,
  beforeAll,
  describe,
  expect,
  onTestFinished,
  test,
} from 'vitest';
import winston from 'winston';
import { backUp } from '../../backend/backup/backUp';
import { writeManifest } from '../../backend/backup/manifest';
import { restore } from '../../backend/backup/restore';
import { signIn, type ApiClient } from '../support/ApiClient';
import {
  createSite,
  ENGINES,
  type Engine,
  type Site,
} from '../support/createSite';
import { seedEveryResource } from '../support/seedEveryResource';
import { outcome, START } from './useBackend';

const logger = winston.createLogger({ silent: true });
const clock = () => START;

const restoreTo = (site: Site, file: string, force = false) =>
  restore(site.settings, logger, file, { force });

/** Signs in afresh, since a restore ends every sign-in. */
async function visit<T>(
  site: Site,
  email: string,
  work: (api: ApiClient) => Promise<T>,
) {
  const backend = await site.start(clock);
  return work(await signIn(backend, email)).finally(backend.close);
}

/** A studio with one of everything, backed up while it runs. */
async function backedUpStudio(engine?: Engine) {
  const site = await createSite(engine);
  const backend = await site.start(clock);
  const api = await signIn(backend);
  const seeded = await seedEveryResource(backend.services, api);
  await api.remove('customers', (await api.customer()).id);
  const page = join(
    'albums',
    (await api.me()).id,
    seeded.albums.id,
    'page-1.jpg',
  );
  mkdirSync(dirname(join(site.settings.dataDir, page)), { recursive: true });
  writeFileSync(join(site.settings.dataDir, page), 'A page');

  const everything = async (client: ApiClient) => {
    const { changes, user } = await client.sync();
    // A restore itself pauses the links and is noted in the account.
    for (const link of changes['share-links'].items) link.paused = false;
    const history = await client.history(seeded.customers.id);
    return [changes, { ...user, restores: [] }, history];
  };
  const { email } = await api.me();
  const expected = await everything(api);
  const file = join(site.folder, 'studio.tar.gz');
  await backUp(site.settings, logger, file);
  await backend.close();
  const expectIn = async (target: Site) => {
    expect(await visit(target, email, everything)).toEqual(expected);
    expect(readFileSync(join(target.settings.dataDir, page), 'utf8')).toBe(
      'A page',
    );
  };
  return { site, file, email, expectIn };
}

test.each(ENGINES.flatMap((from) => ENGINES.map((to) => [from, to])))(
  'a backup of the %s engine gives the same histories on an empty %s one',
  { timeout: 180_000 },
  async (from, to) => {
    const { site, file, expectIn } = await backedUpStudio(from);
    const target = await createSite(to);
    onTestFinished(() => site.remove().then(target.remove));
    await restoreTo(target, file);
    await expectIn(target);
  },
);

describe('over existing data', { timeout: 180_000 }, () => {
  let studio: Awaited<ReturnType<typeof backedUpStudio>>;
  beforeAll(async () => void (studio = await backedUpStudio()));
  afterAll(() => studio.site.remove());

  async function repacked(change: (folder: string) => unknown) {
    const cwd = join(studio.site.folder, 'unpacked');
    rmSync(cwd, { recursive: true, force: true });
    mkdirSync(cwd);
    await tar.extract({ file: studio.file, cwd });
    await change(cwd);
    await tar.create(
      { file: `${cwd}.tar.gz`, cwd, gzip: true },
      readdirSync(cwd),
    );
    return `${cwd}.tar.gz`;
  }

  test('a restore needs --force, and a backup overwrites no file', async () => {
    await expect(restoreTo(studio.site, studio.file)).rejects.toThrow(
      'add --force',
    );
    await expect(
      backUp(studio.site.settings, logger, studio.file),
    ).rejects.toThrow('already exists');
    const mistyped = {
      ...studio.site.settings,
      dataDir: join(studio.site.folder, 'dta'),
    };
    await expect(backUp(mistyped, logger, `${studio.file}.2`)).rejects.toThrow(
      'no studio',
    );
  });

  test('a damaged or newer backup changes nothing', async () => {
    const { site, file, expectIn } = studio;
    const refuses = (path: string, words: string) =>
      expect(restoreTo(site, path, true)).rejects.toThrow(words);
    const bytes = readFileSync(file);
    for (const content of [
      '',
      'Not an archive',
      bytes.subarray(0, bytes.length / 2),
      Buffer.from(bytes).fill(0, 900, 910),
    ]) {
      writeFileSync(`${file}.bad`, content);
      await refuses(`${file}.bad`, 'is damaged or is not a backup');
    }
    const emptyPayments = (folder: string) =>
      writeFileSync(join(folder, 'tables/payments.jsonl'), '');
    await refuses(await repacked(emptyPayments), 'checksums');
    await refuses(
      await repacked((folder) =>
        writeFileSync(join(folder, 'manifest.json'), '{"format":3}'),
      ),
      'newer release',
    );
    const laterTables = await repacked((folder) => {
      writeFileSync(join(folder, 'tables/schema.json'), '{"migrations":999}');
      return writeManifest(folder, { createdAt: '', withAlbums: true });
    });
    await refuses(laterTables, 'newer release');
    const failsPartWay = await repacked((folder) => {
      writeFileSync(join(folder, 'tables/sessions.jsonl'), '{}\n');
      return writeManifest(folder, { createdAt: '', withAlbums: true });
    });
    await refuses(failsPartWay, 'Nothing was changed');
    await expectIn(site);
  });

  test('later cursors are unknown and later numbers are not given again', async () => {
    const own = await backedUpStudio();
    const { site, email } = own;
    onTestFinished(site.remove);
    const [early, late] = await visit(site, email, async (api) => {
      const before = await api.sync();
      await api.invoice(1);
      return [before.cursor, (await api.sync()).cursor];
    });
    await restoreTo(site, own.file, true);
    await visit(site, email, async (api) => {
      // On a clock that stands still, these writes take the very sequence numbers that were lost.
      expect((await api.invoice(1)).number).toBe('INV-2027-0003');
      expect(await outcome(api.get(`/sync?updatedSince=${late}`))).toBe(
        '409 cursor_unknown',
      );
      expect((await api.sync(early)).changes.documents.items).toHaveLength(1);
    });
  });
});

test(
  'a daily backup restores the database and keeps the album files',
  { timeout: 180_000 },
  async () => {
    const { site, email, expectIn } = await backedUpStudio('embedded');
    onTestFinished(site.remove);
    await visit(site, email, (api) => api.me());
    rmSync(join(site.settings.dataDir, 'database'), { recursive: true });
    await restoreTo(
      site,
      join(site.settings.dataDir, 'backups/daily-2027-01-15.tar.gz'),
    );
    await expectIn(site);
  },
);
