import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

/** For `.catch`: passes over a file that another process has just removed. */
export function unlessMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

/** The files under `root`/`folder`, as paths from `root` with forward slashes. */
export async function listFiles(
  root: string,
  folder: string,
): Promise<string[]> {
  const entries = await readdir(join(root, folder), {
    withFileTypes: true,
  }).catch(unlessMissing);
  const files: string[][] = [];
  for (const entry of entries ?? []) {
    const path = `${folder}/${entry.name}`;
    files.push(entry.isDirectory() ? await listFiles(root, path) : [path]);
  }
  return files.flat().sort();
}
