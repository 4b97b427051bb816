import { toInstant, type Instant } from '@pbm/shared/dates/day';
import type { Records } from '../cache/Records';
import type { LocalStudio } from '../LocalStudio';
import { replay } from '../queue/layWrite';
import { type Rejection } from '../queue/QueuedSave';
import { lostWrites } from './lostWrites';
import { revokeAgain } from './revokeAgain';

const LOST = {
  code: 'cursor_unknown',
  message: 'The server was restored from a backup that does not have this.',
};

/** A cursor begins with the time of the account's last write, by the backend's clock. */
const cursorTime = (cursor = ''): Instant =>
  cursor.replace(/(\.\d{3}).*/, '$1Z');

/** Lists what a restore took under Not saved, as one group, and returns how many records that is. Revived links are ended at once. */
export async function listLost(
  local: LocalStudio,
  after: Records,
): Promise<number> {
  const { queue, newId } = local;
  const pending = local.pending();
  const sent = pending.filter((change) => change.sent);
  const before = await replay(local.view.replica, sent, local);
  await revokeAgain(local, before, after);
  const knownUntil = cursorTime(local.newestCursor());
  const lost = await lostWrites(before, after, knownUntil, newId);

  const group = `restored-${local.revision}`;
  const at = toInstant(local.clock.now());
  const refused: Rejection = { group, reason: LOST, at };
  // A crash may have cut an earlier listing short.
  await queue.remove(
    queue.inOrder().filter((each) => each.refused?.group === group),
  );
  for (const [place, write] of lost.entries()) {
    await queue.put({
      key: newId(),
      place,
      writes: [write],
      about: [],
      refused,
    });
  }
  // An order that exists only while a document is put back is not the user's record.
  const own = lost.filter(
    ({ op, resource, id }) =>
      resource !== 'orders' ||
      (op === 'delete' ? after : before).get(resource, id),
  );
  return new Set(own.map(({ id }) => id)).size;
}
