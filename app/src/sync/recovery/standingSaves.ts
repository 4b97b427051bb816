import type { Records } from '../cache/Records';
import type { QueuedSave } from '../queue/QueuedSave';

/** Refused saves that another device has put back after a restore. Left under Not saved, they would be entered twice. */
export const standingSaves = (
  queue: readonly QueuedSave[],
  records: Records,
): QueuedSave[] =>
  records.user.restores.length === 0
    ? []
    : queue.filter(
        ({ refused, writes }) =>
          refused &&
          writes.some(
            ({ op, resource, id }) =>
              op === 'create' && resource !== 'me' && records.get(resource, id),
          ),
      );
