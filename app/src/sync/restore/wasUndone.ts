import type { Records } from '../cache/Records';
import type { Queued } from '../queue/Queued';

/** True where the backend's records, read after it acknowledged a write, cannot include it. */
export function wasUndone({ write, sent }: Queued, after: Records): boolean {
  const { resource, id, op } = write;
  const record = resource === 'me' ? after.user : after.get(resource, id);
  if (!record) return sent?.updatedAt !== undefined && !after.wasRemoved(id);
  if (op !== 'delete') return record.updatedAt < (sent?.updatedAt ?? '');
  const isHidden = 'deletedAt' in record && record.deletedAt !== null;
  return !isHidden && record.updatedAt < write.updatedAt;
}
