import { existsSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { CommandError } from '../config/CommandError';
import type { Settings } from '../config/readSettings';

const markerFile = (dataDir: string): string =>
  join(dataDir, 'uses-postgresql');

/** Notes in the data folder that its studio is in the database that the settings name. */
export function markEngine({ dataDir, databaseUrl }: Settings): void {
  if (databaseUrl) writeFileSync(markerFile(dataDir), '', { flush: true });
  else rmSync(markerFile(dataDir), { force: true });
}

/** Work saved in the embedded database after a move would split the studio in two. */
export function refuseStaleEmbedded({ dataDir, databaseUrl }: Settings): void {
  if (databaseUrl || !existsSync(markerFile(dataDir))) return;
  throw new CommandError(
    `DATABASE_URL: it is not set, but the studio in ${dataDir} is on a PostgreSQL server. Set it, or restore a backup to move back.\n` +
      `To open the embedded database as it was left, delete ${markerFile(dataDir)}.`,
  );
}
