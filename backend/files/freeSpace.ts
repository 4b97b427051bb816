import { statfsSync } from 'node:fs';

const MB = 1_000_000;

/** Kept free for the embedded database's log, which grows 16 MiB at a time and must never fail. */
export const LOG_RESERVE_BYTES = 50 * MB;

/** Below this, new work is refused. Signing in and deleting go on, so that room can be made. */
export const WRITE_RESERVE_BYTES = 100 * MB;

export function freeBytes(folder: string): number {
  const { bavail, bsize } = statfsSync(folder);
  return bavail * bsize;
}

/** Why the disk of `folder` cannot keep `neededBytes` free, or undefined if it can. */
export function lackOfRoom(
  folder: string,
  neededBytes: number,
): string | undefined {
  const free = freeBytes(folder);
  if (free >= neededBytes) return undefined;
  return `DATA_DIR: the disk of ${folder} is nearly full. It has ${Math.floor(free / MB)} MB free, and needs ${Math.ceil(neededBytes / MB)} MB.`;
}
