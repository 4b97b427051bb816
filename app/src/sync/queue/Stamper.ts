import { later, toInstant, type Instant } from '@pbm/shared/dates/day';
import { lastEditWithin } from '@pbm/shared/writes/removal';
import type { Write } from '@pbm/shared/writes/write';
import type { Records } from '../cache/Records';
import type { LocalStudio } from '../LocalStudio';
import { sourceOf } from './layWrite';
import type { Queued } from './Queued';

type Unstamped = Omit<Write, 'updatedAt'>;
export type Placed = Pick<Queued, 'place' | 'write'>;

async function lastEditSeen(
  records: Records,
  { op, resource, id }: Unstamped,
): Promise<Instant | undefined> {
  if (resource === 'me') return records.user.updatedAt;
  const seen = records.get(resource, id);
  return seen && op === 'delete'
    ? lastEditWithin(sourceOf(records), resource, seen)
    : seen?.updatedAt;
}

/** Gives the writes of one save or Retry their places in the queue, and their stamps. */
export class Stamper {
  private readonly local: LocalStudio;
  private readonly records: Records;
  private readonly given = new Map<string, Instant>();

  constructor(local: LocalStudio, records: Records) {
    this.local = local;
    this.records = records;
  }

  /** Only what the write replaces can push its stamp past the clock, so a future stamp never spreads. */
  async stamp(edit: Unstamped): Promise<Placed> {
    const { local, records, given } = this;
    const place = this.nextPlace();
    const earlier = [
      await lastEditSeen(records, edit),
      local.pendingStamps.get(edit.id),
      given.get(edit.id),
    ].flatMap((instant) => (instant ? Date.parse(instant) + 1 : []));
    // A day's history runs in the order of creation, so no two creates may tie.
    const now = edit.op === 'create' ? place : Math.floor(local.clock.now());
    const updatedAt = toInstant(Math.max(now, ...earlier));
    given.set(edit.id, updatedAt);
    return { place, write: { ...edit, updatedAt } };
  }

  /** For a write that keeps the stamp it has. */
  place(write: Write): Placed {
    const { id, updatedAt } = write;
    this.given.set(id, later(this.given.get(id) ?? '', updatedAt));
    return { place: this.nextPlace(), write };
  }

  private nextPlace(): number {
    const { local } = this;
    const now = Math.floor(local.clock.now());
    local.lastPlace = Math.max(now, local.lastPlace + 1);
    return local.lastPlace;
  }
}
