// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- for projects that import this file
/// <reference path="./fs-native-extensions.d.ts" />
import { tryLock } from 'fs-native-extensions';
import { chmodSync, closeSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { CommandError, reasonOf } from '../config/CommandError';

export class DataDirInUse extends CommandError {
  constructor(dataDir: string) {
    super(
      `DATA_DIR: ${dataDir} is in use by another backend or command. Stop that one first.`,
    );
  }
}

/** It stays in every folder that a backend or a restore has used. */
export const lockFile = (dataDir: string): string =>
  join(dataDir, 'backend.lock');

function openLockFile(dataDir: string): number {
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    chmodSync(dataDir, 0o700);
    return openSync(lockFile(dataDir), 'a+', 0o600);
  } catch (error) {
    throw new CommandError(
      `DATA_DIR: cannot use ${dataDir}: ${reasonOf(error)}`,
    );
  }
}

/**
 * Creates the data folder, private to its owner, and locks it. Returns the release.
 * The kernel holds the lock, so it ends with the process, however that ends.
 */
export function lockDataDir(
  dataDir: string,
  { shared }: { shared: boolean },
): () => void {
  const descriptor = openLockFile(dataDir);
  const release = (): void => closeSync(descriptor);
  if (tryLock(descriptor, { shared })) return release;
  release();
  throw new DataDirInUse(dataDir);
}
