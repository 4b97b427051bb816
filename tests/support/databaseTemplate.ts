import { PGlite } from '@electric-sql/pglite';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { rootDir } from '../../scripts/paths';

const { dependencies } = createRequire(import.meta.url)('../../package.json');
const file = join(
  rootDir,
  `node_modules/.cache/pglite-${dependencies['@electric-sql/pglite']}.tar`,
);

/** A database with no tables, made once and kept. Each backend still runs every migration on its copy. */
export async function databaseTemplate(): Promise<Blob> {
  if (!existsSync(file)) {
    const database = await PGlite.create();
    const dump = await database.dumpDataDir('none');
    await database.close();
    // Renamed into place, since several test files may be here at once.
    const partial = `${file}.${randomUUID()}`;
    await mkdir(dirname(file), { recursive: true });
    await writeFile(partial, Buffer.from(await dump.arrayBuffer()));
    await rename(partial, file);
  }
  return new Blob([await readFile(file)]);
}
