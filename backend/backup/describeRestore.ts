import type { RestoreReport } from './restore';

/** What the `restore` command prints. */
export const describeRestore = ({
  createdAt,
  withAlbums,
  isMove,
  leftOut,
}: RestoreReport): string =>
  [
    `Restored the backup of ${createdAt}.`,
    !withAlbums && 'It holds no album files, so those here were kept.',
    ...leftOut.map((email) => `Left out ${email}, which was deleted since.`),
    isMove
      ? 'No backend has run since that backup, so sign-ins and preview links carry on.'
      : 'Every sign-in has ended, and preview links are paused. Sign in again on each device, the most up to date first. A calendar feed needs a new address.',
  ]
    .filter(Boolean)
    .join('\n');
