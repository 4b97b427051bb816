import { toInstant } from '@pbm/shared/helpers/dates/day';
import { createWriteStream } from 'node:fs';
import { link, mkdir, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { create } from 'tar';
import { listFiles, unlessMissing } from '../files/listFiles';
import { syncPath } from '../files/syncPath';
import { ALBUMS_FOLDER, TABLES_FOLDER, writeManifest } from './manifest';
import { withScratchFolder } from './withScratchFolder';

interface BackupJob {
  dataDir: string;
  file: string;
  now: number;
  withAlbums: boolean;
  /** Writes the database's tables into a folder. */
  dump: (folder: string) => Promise<void>;
}

// Links hold the files still while a running backend goes on deleting albums.
async function linkAlbums(dataDir: string, folder: string): Promise<void> {
  for (const path of await listFiles(dataDir, ALBUMS_FOLDER)) {
    await mkdir(dirname(join(folder, path)), { recursive: true });
    await link(join(dataDir, path), join(folder, path)).catch(unlessMissing);
  }
}

// Of two paths with one inode number, tar packs the second as a link, which a restore passes over.
function asOwnFile(_path: string, stats: object): true {
  Object.assign(stats, { nlink: 1 });
  return true;
}

/** Writes a .tar.gz that appears whole or not at all. */
export const writeBackup = ({
  dataDir,
  file,
  now,
  withAlbums,
  dump,
}: BackupJob): Promise<void> =>
  withScratchFolder(dataDir, async (folder) => {
    await dump(join(folder, TABLES_FOLDER));
    if (withAlbums) await linkAlbums(dataDir, folder);
    const paths = await writeManifest(folder, {
      createdAt: toInstant(now),
      withAlbums,
    });

    const partial = `${file}.partial`;
    try {
      await pipeline(
        // Most of a large backup is photographs, which do not compress.
        create(
          {
            cwd: folder,
            gzip: { level: 1 },
            portable: true,
            filter: asOwnFile,
          },
          paths,
        ),
        createWriteStream(partial, { mode: 0o600, flush: true }),
      );
      await rename(partial, file);
      syncPath(dirname(file));
    } finally {
      await rm(partial, { force: true });
    }
  });
