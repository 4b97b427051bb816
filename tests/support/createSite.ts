import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readSettings } from '../../backend/config/readSettings';
import { createBackend } from '../../backend/createBackend';
import type { Clock } from '../../backend/Services';
import { createTestDatabase, SERVER_URL } from './testDatabase';

export type Engine = 'embedded' | 'server';
export const ENGINES: Engine[] = SERVER_URL
  ? ['embedded', 'server']
  : ['embedded'];

/** An installation on disk, which backends and commands can open one after another. */
export async function createSite(
  engine: Engine = SERVER_URL ? 'server' : 'embedded',
) {
  const folder = await mkdtemp(join(tmpdir(), 'pbm-site-'));
  const database = engine === 'server' ? await createTestDatabase() : undefined;
  const environment = {
    PORT: '0',
    DATA_DIR: join(folder, 'data'),
    DATABASE_URL: database?.url,
    PUBLIC_URL: 'http://studio.test',
  };
  const settings = readSettings(environment);
  const codes = new Map<string, string>();

  return {
    folder,
    environment,
    settings,
    async start(clock?: Clock) {
      const sendCode = (email: string, code: string) =>
        void codes.set(email, code);
      const backend = await createBackend({
        settings,
        clock,
        mailer: { delivery: 'console', sendCode },
      });
      return { ...backend, codeFor: (email: string) => codes.get(email) ?? '' };
    },
    async remove() {
      await database?.drop();
      await rm(folder, { recursive: true, force: true });
    },
  };
}

export type Site = Awaited<ReturnType<typeof createSite>>;
