import { toInstant } from '@pbm/shared/dates/day';
import type { Write } from '@pbm/shared/writes/write';
import type { Records } from '../cache/Records';
import type { LocalStudio } from '../LocalStudio';

/** Ends the preview links that a restore brought back to life. It is the safe choice, so it waits for no Retry. */
export async function revokeAgain(
  local: LocalStudio,
  before: Records,
  after: Records,
): Promise<void> {
  const resource = 'share-links';
  for (const link of after.all(resource)) {
    // The link's own stamp is kept: this is not new work, which would stand against a lost deletion.
    const { id, updatedAt } = link;
    const revokedAt = before.wasRemoved(resource, id)
      ? toInstant(local.clock.now())
      : before.get(resource, id)?.revokedAt;
    if (link.revokedAt || !revokedAt) continue;
    const write: Write = {
      op: 'update',
      resource,
      id,
      body: { revokedAt },
      updatedAt,
    };
    await local.queue.put({
      key: local.newId(),
      place: 0,
      writes: [write],
      about: [],
    });
  }
}
