import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import winston from 'winston';
import { backUp } from '../../backend/backup/backUp';
import { albums } from '../../backend/db/models/albums';
import { listFiles } from '../../backend/files/listFiles';
import { albumFolder, pageFile } from '../../backend/media/albumFiles';
import { signIn } from '../support/ApiClient';
import { createSite } from '../support/createSite';
import { runCli } from '../support/runCli';
import { seedEveryResource } from '../support/seedEveryResource';

const KILLER = new URL('killAtStep.mjs', import.meta.url).href;
const inTwoDays = () => Date.now() + 48 * 3_600_000;

test(
  'a restore that is killed at any step leaves the old studio whole, or the backup whole',
  { timeout: 600_000 },
  async () => {
    const site = await createSite();
    onTestFinished(site.remove);
    const { dataDir } = site.settings;
    const file = join(site.folder, 'studio.tar.gz');

    /** Checks that albums and their files agree, and then adds one. Returns those that it found. */
    async function visit() {
      const backend = await site.start(inTwoDays);
      try {
        const found = await backend.services.db.select().from(albums);
        const ids = found.map(({ id }) => id).sort();
        const pages = (await listFiles(dataDir, 'albums')).map((path) =>
          readFileSync(join(dataDir, path), 'utf8'),
        );
        expect(pages.sort()).toEqual(ids);
        expect(await listFiles(dataDir, 'restoring')).toEqual([]);

        const api = await signIn(backend);
        const { id } = (await seedEveryResource(backend.services, api)).albums;
        const folder = albumFolder(dataDir, {
          ownerId: (await api.me()).id,
          id,
        });
        mkdirSync(folder, { recursive: true });
        writeFileSync(join(folder, pageFile(1)), id);
        return { found: ids, left: [...ids, id].sort() };
      } finally {
        await backend.close();
      }
    }

    const inBackup = (await visit()).left;
    await backUp(site.settings, winston.createLogger({ silent: true }), file);
    let before = (await visit()).left;
    const outcomes: string[] = [];
    for (let step = 1; ; step++) {
      const { code } = await runCli(['restore', file, '--force'], {
        ...site.environment,
        NODE_OPTIONS: `--import=${KILLER}`,
        KILL_AT_STEP: String(step),
      });
      const { found, left } = await visit();
      expect([before, inBackup]).toContainEqual(found);
      outcomes.push(found.length === 1 ? 'backup' : 'old');
      before = left;
      if (code !== null) break;
    }
    expect(outcomes.join(' ')).toMatch(/^(old ){2,}(backup ){3,}backup$/);
  },
);
