import { mkdir, mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';

const ABANDONED_AFTER_MS = 24 * 60 * 60_000;

const remove = (path: string): Promise<void> =>
  rm(path, { recursive: true, force: true });

/** Lends a folder on the data folder's disk, where links and renames cost nothing. */
export async function withScratchFolder<T>(
  dataDir: string,
  work: (folder: string) => Promise<T>,
): Promise<T> {
  const root = join(dataDir, 'scratch');
  await mkdir(root, { recursive: true, mode: 0o700 });
  for (const name of await readdir(root)) {
    const left = await stat(join(root, name)).catch(() => undefined);
    if (left && Date.now() - left.mtimeMs > ABANDONED_AFTER_MS)
      await remove(join(root, name));
  }
  const folder = await mkdtemp(join(root, 'work-'));
  return work(folder).finally(() => remove(folder));
}
