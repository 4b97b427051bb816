import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { relative } from 'node:path';

/** Changes when any file's contents or its name under `baseDir` changes. */
export function hashFiles(baseDir: string, files: string[]): string {
  const hash = createHash('sha256');
  for (const file of files) {
    hash.update(relative(baseDir, file)).update(readFileSync(file));
  }
  return hash.digest('hex');
}
