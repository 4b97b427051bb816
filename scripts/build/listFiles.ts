import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

/** The files at or under `path`, in a fixed order, leaving out installed packages. */
export function listFiles(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter((name) => name !== 'node_modules')
    .sort()
    .flatMap((name) => listFiles(join(path, name)));
}
