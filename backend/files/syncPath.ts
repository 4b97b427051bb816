import fs from 'node:fs';
import { join } from 'node:path';

/** Flushes a file, or a folder's list of names, to the disk. */
export function syncPath(path: string): void {
  const isFolder = fs.statSync(path).isDirectory();
  // Windows cannot flush a folder.
  if (isFolder && process.platform === 'win32') return;
  const descriptor = fs.openSync(path, isFolder ? 'r' : 'r+');
  try {
    fs.fsyncSync(descriptor);
  } finally {
    fs.closeSync(descriptor);
  }
}

export function syncTree(folder: string): void {
  for (const name of fs.readdirSync(folder, {
    recursive: true,
    encoding: 'utf8',
  })) {
    syncPath(join(folder, name));
  }
  syncPath(folder);
}
