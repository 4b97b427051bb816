import { dequal } from 'dequal';
import { toInstant, type Instant } from '@pbm/shared/dates/day';
import { currencyDigits } from '@pbm/shared/money/currency';
import type { Resource } from '@pbm/shared/records/resources';
import type { BaseRecord } from '@pbm/shared/records/types';
import { recordToWire } from '@pbm/shared/records/wire';
import { CREATE_BODIES, PATCH_BODIES } from '@pbm/shared/schemas/bodies';
import type { Write } from '@pbm/shared/writes/write';
import type { Records } from '../cache/Records';

// These move by steps of their own.
const STEPPED_FIELDS = ['status', 'deletedAt'];

export const msAfter = (instant: Instant, ms: number): Instant =>
  toInstant(Date.parse(instant) + ms);

/** The fields of `record` that a body of this shape takes, less those that `other` has too. */
function fieldsOf(shape: object, record: object, other: object = {}): object {
  const known: Record<string, unknown> = { ...other };
  return Object.fromEntries(
    Object.entries(record).filter(
      ([field, value]) =>
        field in shape &&
        !STEPPED_FIELDS.includes(field) &&
        !dequal(value, known[field]),
    ),
  );
}

/** Collects the writes that lead from a restored backend's records back to what this phone knew. */
export class Redo {
  readonly writes: Write[] = [];
  /** What this phone knew. */
  readonly before: Records;
  /** What the backend has now. */
  readonly after: Records;
  private readonly knownUntil: Instant;

  constructor(before: Records, after: Records, knownUntil: Instant) {
    this.knownUntil = knownUntil;
    this.before = before;
    this.after = after;
  }

  /** The backend lacks this record, or has an older state of it. */
  isLost(resource: Resource, { id, updatedAt }: BaseRecord): boolean {
    const current = this.after.get(resource, id);
    return current
      ? current.updatedAt < updatedAt
      : !this.after.wasRemoved(resource, id);
  }

  /** The restore brought this record back. An edit after the last write that this phone knew of is new work, which keeps it. */
  isRevived(resource: Resource, { id, updatedAt }: BaseRecord): boolean {
    return this.before.wasRemoved(resource, id) && updatedAt <= this.knownUntil;
  }

  add(
    op: Write['op'],
    resource: Write['resource'],
    id: string,
    updatedAt: Instant,
    fields: object = {},
  ): void {
    if (op === 'update' && Object.keys(fields).length === 0) return;
    const body = recordToWire(
      resource,
      fields,
      currencyDigits(this.before.user.currency),
    );
    this.writes.push({ op, resource, id, body: { ...body }, updatedAt });
  }

  /** Sets the fields in which `record` differs from `current`. */
  patch(
    resource: Write['resource'],
    record: BaseRecord,
    current?: object,
  ): void {
    const fields = fieldsOf(PATCH_BODIES[resource].shape, record, current);
    this.add('update', resource, record.id, record.updatedAt, fields);
  }

  /** Creates or corrects a record, with the stamps that it had. */
  put<T extends BaseRecord>(resource: Resource, record: T): void {
    const { id, createdAt, updatedAt } = record;
    const current = this.after.get(resource, id);
    if (!current) {
      const fields = fieldsOf(CREATE_BODIES[resource].shape, record);
      this.add('create', resource, id, createdAt, fields);
    }
    // Another phone may be first to put back an older state, and then the create changes nothing.
    if (updatedAt > createdAt) this.patch(resource, record, current);
  }
}
