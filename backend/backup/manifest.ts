import type { Instant } from '@pbm/shared/helpers/dates/day';
import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';
import { CommandError } from '../config/CommandError';
import { listFiles } from '../files/listFiles';

/** The layout of the archive. A change to a table needs only its migration. */
export const BACKUP_FORMAT = 2;

export const MANIFEST_FILE = 'manifest.json';
export const TABLES_FOLDER = 'tables';
export const ALBUMS_FOLDER = 'albums';

const versioned = z.looseObject({ format: z.int().min(1) });
const manifestSchema = z.object({
  createdAt: z.string(),
  withAlbums: z.boolean(),
  /** Each file's SHA-256. */
  files: z.record(z.string(), z.string()),
});
export type Manifest = z.infer<typeof manifestSchema>;

async function checksums(folder: string): Promise<Manifest['files']> {
  const files: Manifest['files'] = {};
  for (const part of [TABLES_FOLDER, ALBUMS_FOLDER]) {
    for (const path of await listFiles(folder, part)) {
      const hash = createHash('sha256');
      await pipeline(createReadStream(join(folder, path)), hash);
      files[path] = hash.digest('hex');
    }
  }
  return files;
}

/** Describes the backup laid out in `folder`. Returns every path to pack. */
export async function writeManifest(
  folder: string,
  about: { createdAt: Instant; withAlbums: boolean },
): Promise<string[]> {
  const files = await checksums(folder);
  const manifest = { format: BACKUP_FORMAT, ...about, files };
  await writeFile(
    join(folder, MANIFEST_FILE),
    JSON.stringify(manifest, null, 2),
  );
  return [MANIFEST_FILE, ...Object.keys(files)];
}

/** Reads an unpacked backup's manifest, and throws unless every file matches it. */
export async function verifyManifest(folder: string): Promise<Manifest> {
  const text = await readFile(join(folder, MANIFEST_FILE), 'utf8').catch(() => {
    throw new Error(`it has no ${MANIFEST_FILE}`);
  });
  const json = versioned.parse(JSON.parse(text));
  if (json.format > BACKUP_FORMAT) {
    throw new CommandError(
      `This backup has format ${json.format}, from a newer release. Update, then restore it.`,
    );
  }
  const manifest = manifestSchema.parse(json);
  if (isDeepStrictEqual(manifest.files, await checksums(folder)))
    return manifest;
  throw new Error('its files do not match their checksums');
}
