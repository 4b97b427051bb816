import type { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import type { ClashFacts } from '@pbm/shared/writes/merge/clashRecords';
import type { Values } from '@pbm/shared/writes/merge/Spot';
import type { LeftOut } from '@pbm/shared/model/requests/recovery';
import {
  RESOURCES,
  type AnyRecord,
  type RecordOf,
  type Resource,
} from '@pbm/shared/model/records/resources';
import type { Change, RecordSource } from '@pbm/shared/model/requests/write';
import { dequal } from 'dequal';

type Tables<Value> = Record<Resource, Map<string, Value>>;

const newTables = <Value>(): Tables<Value> =>
  Object.fromEntries(
    RESOURCES.map((resource) => [resource, new Map<string, Value>()]),
  ) as Tables<Value>;

/** An account's records, in memory, as they will stand once a recovery is stored. */
export class EndState {
  readonly stored = newTables<AnyRecord>();
  /** Null removes a record. */
  readonly changed = newTables<AnyRecord | null>();
  leftOut: LeftOut[] = [];
  readonly clashes: ClashFacts[] = [];
  /** The fields that are left out of each record, or null for all. */
  private readonly leftOutFields = new Map<string, readonly string[] | null>();

  static async read(source: RecordSource): Promise<EndState> {
    const state = new EndState();
    for (const resource of RESOURCES) {
      for (const record of await source.all(resource))
        state.stored[resource].set(record.id, record);
    }
    return state;
  }

  get<R extends Resource>(resource: R, id: string): RecordOf[R] | undefined {
    const changed = this.changed[resource];
    const record = (changed.has(id) ? changed : this.stored[resource]).get(id);
    return (record ?? undefined) as RecordOf[R] | undefined;
  }

  idsOf(resource: Resource): string[] {
    return [
      ...new Set([
        ...this.stored[resource].keys(),
        ...this.changed[resource].keys(),
      ]),
    ];
  }

  all<R extends Resource>(resource: R): RecordOf[R][] {
    const changed = this.changed[resource];
    const records: AnyRecord[] = [];
    for (const stored of this.stored[resource].values()) {
      const record = changed.has(stored.id) ? changed.get(stored.id) : stored;
      if (record) records.push(record);
    }
    return records.concat(this.added(resource)) as RecordOf[R][];
  }

  /** A record as it is stored and as it is changed, as far as either exists. */
  versionsOf<R extends Resource>(resource: R, id: string): RecordOf[R][] {
    return [this.stored, this.changed].flatMap(
      (tables) => tables[resource].get(id) ?? [],
    ) as RecordOf[R][];
  }

  added<R extends Resource>(resource: R): RecordOf[R][] {
    return [...this.changed[resource]].flatMap(([id, record]) =>
      record && !this.stored[resource].has(id) ? record : [],
    ) as RecordOf[R][];
  }

  set(resource: Resource, id: string, record: AnyRecord | null): void {
    if (dequal(record, this.stored[resource].get(id)))
      this.changed[resource].delete(id);
    else this.changed[resource].set(id, record);
  }

  /** Keeps the backend's own state of a record, and tells the device why. */
  leaveOut(resource: Resource, id: string, reason: Refusal): void {
    this.changed[resource].delete(id);
    this.tellLeftOut(resource, id, reason, null);
  }

  /** The same for some fields only. The device's other changes to the record stand. */
  leaveOutFields(
    resource: Resource,
    id: string,
    reason: Refusal,
    fields: readonly string[],
  ): void {
    const stored: Values = { ...this.stored[resource].get(id) };
    const kept = Object.fromEntries(fields.map((name) => [name, stored[name]]));
    this.set(resource, id, { ...this.get(resource, id), ...kept } as AnyRecord);
    this.tellLeftOut(resource, id, reason, fields);
  }

  /** Brings back a deleted record that another needs. Its deletion has lost, and is shown as that. */
  bringBack(resource: Resource, record: AnyRecord): void {
    const { id } = record;
    this.set(resource, id, record);
    this.clashes.push({ kind: 'deletion', resource, recordId: id });
    if (this.leftOutFields.delete(id)) {
      this.leftOut = this.leftOut.filter((each) => each.id !== id);
    }
  }

  /** Whether this field of a record is left out, or without a field, whether any is. */
  isLeftOut(id: string, field?: string | null): boolean {
    const fields = this.leftOutFields.get(id);
    return (
      fields !== undefined && (!fields || !field || fields.includes(field))
    );
  }

  changes(): Change[] {
    return RESOURCES.flatMap((resource) =>
      Array.from(
        this.changed[resource],
        ([id, record]) => ({ resource, id, record }) as Change,
      ),
    );
  }

  private tellLeftOut(
    resource: Resource,
    id: string,
    reason: Refusal,
    fields: readonly string[] | null,
  ): void {
    const earlier = this.leftOutFields.get(id);
    if (!earlier) this.leftOut.push({ resource, id, reason: reason.toBody() });
    this.leftOutFields.set(id, fields && [...(earlier ?? []), ...fields]);
  }
}
