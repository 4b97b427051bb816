import type { User } from '@pbm/shared/model/records/types';
import type { Sequence } from '../sync/cursor';

/** Where a device's history and the backend's part. */
export interface Fork {
  /** Both have every write up to this one. */
  sequence: Sequence;
  /** The restore whose backup holds just those writes, if there is one. */
  restoreId?: string;
  rollsBack: boolean;
}

export function findFork(
  ofDevice: User['restores'],
  ofBackend: User['restores'],
  lastSeen: Sequence,
): Fork {
  const onlyIn = (
    own: User['restores'],
    other: User['restores'],
  ): User['restores'] =>
    own.filter(({ id }) => !other.some((each) => each.id === id));
  const unseen = onlyIn(ofBackend, ofDevice);
  const sequence = Math.min(
    lastSeen,
    ...[...unseen, ...onlyIn(ofDevice, ofBackend)].map(
      (each) => each.backupSequence,
    ),
  );
  return {
    sequence,
    restoreId: unseen.find((each) => each.backupSequence === sequence)?.id,
    rollsBack: unseen.some((each) => each.rollsBack),
  };
}
