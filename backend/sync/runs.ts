import type { Database } from '../db/Database';
import type { Owner } from '../db/models/users';
import { isKnownHead, newRunTag, type Head } from './cursor';

// For each backend's database: by account, the last write that this backend committed.
const lastWrites = new WeakMap<Database, Map<string, Head>>();

/**
 * The run that this backend's next write to an account belongs to, from its last write on. A run goes
 * on only while the database still has that write, so whatever follows a restore has a tag of its own.
 */
export async function currentRun(
  db: Database,
  tx: Database,
  owner: Owner,
): Promise<Head> {
  const last = lastWrites.get(db)?.get(owner.id);
  if (last && (await isKnownHead(tx, owner, last))) return last;
  return { sequence: owner.sequence + 1, runTag: newRunTag() };
}

export function rememberRun(db: Database, owner: Owner): void {
  const { id, sequence, runTag } = owner;
  const heads = lastWrites.get(db) ?? new Map<string, Head>();
  lastWrites.set(db, heads.set(id, { sequence, runTag }));
}
