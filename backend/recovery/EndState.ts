import type { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import {
  RESOURCES,
  type Resource,
  type AnyRecord,
  type RecordOf,
} from '@pbm/shared/model/records/resources';
import type { LeftOut } from '@pbm/shared/model/requests/recovery';
import type { RecordSource, Change } from '@pbm/shared/model/requests/write';
import type { ClashFacts } from '@pbm/shared/writes/merge/clashRecords';
import type { Values } from '@pbm/shared/writes/merge/Spot';
import { dequal } from 'dequal';

type Tables<Value> = Record<Resource, Map<string, Value>>;

const newTables = <Value>(): Tables<Value> =>
  Object.fromEntries(
    RESOURCES.map((resource) => [resource, new Map<string, Value>()]),
  ) as Tables<Value>;

/** An account's records, in memory, as they will stand once a recovery is stored. */
export class EndState {
  /** By id. Where it names `fields`, the device's other changes to the record stand. */
  readonly leftOut = new Map<string, LeftOut & { fields?: string[] }>();
  readonly clashes: ClashFacts[] = [];
  private readonly before = newTables<AnyRecord>();
  /** Null removes a record. */
  private readonly after = newTables<AnyRecord | null | undefined>();

  static async read(source: RecordSource): Promise<EndState> {
    const state = new EndState();
    for (const resource of RESOURCES) {
      for (const record of await source.all(resource))
        state.before[resource].set(record.id, record);
      state.after[resource] = new Map(state.before[resource]);
    }
    return state;
  }

  stored<R extends Resource>(resource: R, id: string): RecordOf[R] | undefined {
    return this.before[resource].get(id) as RecordOf[R] | undefined;
  }

  get<R extends Resource>(resource: R, id: string): RecordOf[R] | undefined {
    return (this.after[resource].get(id) ?? undefined) as
      RecordOf[R] | undefined;
  }

  all<R extends Resource>(resource: R): RecordOf[R][] {
    return [...this.after[resource].values()].filter(Boolean) as RecordOf[R][];
  }

  added<R extends Resource>(resource: R): RecordOf[R][] {
    return this.all(resource).filter(({ id }) => !this.stored(resource, id));
  }

  changes(resources: readonly Resource[] = RESOURCES): Change[] {
    return resources.flatMap((resource) =>
      [...this.after[resource]]
        .filter(([id, record]) => record !== this.stored(resource, id))
        .map(([id, record]) => ({ resource, id, record }) as Change),
    );
  }

  /** Without `record`, it goes back to how it is stored. */
  set(resource: Resource, id: string, record?: AnyRecord | null): void {
    const stored = this.stored(resource, id);
    const isSame = record === undefined || dequal(record, stored);
    this.after[resource].set(id, isSame ? stored : record);
  }

  /** Keeps the backend's own state of a record, or of only these `fields`, and tells the device why. */
  leaveOut(
    resource: Resource,
    id: string,
    refusal: Refusal,
    fields?: readonly string[],
  ): void {
    const stored: Values = { ...this.stored(resource, id) };
    const kept =
      fields && Object.fromEntries(fields.map((name) => [name, stored[name]]));
    this.set(
      resource,
      id,
      kept && ({ ...this.get(resource, id), ...kept } as AnyRecord),
    );
    const earlier = this.leftOut.get(id);
    this.leftOut.set(id, {
      resource,
      id,
      reason: earlier?.reason ?? refusal.toBody(),
      fields: fields?.concat(earlier?.fields ?? []),
    });
  }

  /** Whether this field of a record is left out, or without a field, whether any is. */
  isLeftOut(id: string, field?: string | null): boolean {
    const fields = this.leftOut.get(id)?.fields;
    return field && fields ? fields.includes(field) : this.leftOut.has(id);
  }

  /** Keeps a record that one history has deleted. That deletion has lost, and is shown as that. */
  bringBack(resource: Resource, record: AnyRecord): void {
    this.set(resource, record.id, record);
    this.clashes.push({ kind: 'deletion', resource, recordId: record.id });
    this.leftOut.delete(record.id);
  }
}
