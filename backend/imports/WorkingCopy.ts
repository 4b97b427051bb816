import {
  LINKS,
  type RecordOf,
  type Resource,
} from '@pbm/shared/model/records/resources';
import type { User } from '@pbm/shared/model/records/types';
import type { Change, RecordSource } from '@pbm/shared/model/requests/write';
import { dequal } from 'dequal';
import {
  IMPORTED_RESOURCES,
  type ImportedLists,
  type ImportedRecord,
  type ImportedResource,
} from './Imported';

type ById = Map<string, ImportedRecord>;

interface Step {
  resource: ImportedResource;
  id: string;
  /** Null for a record that is new. */
  before: ImportedRecord | null;
}

export type Edit = Step & Change & { record: ImportedRecord | null };

/** An account's records in memory, as an import or its undo is about to leave them. */
export class WorkingCopy {
  private readonly tables = new Map<
    Resource,
    { records: ById; linked: Map<unknown, ById> }
  >();
  private readonly steps: Step[] = [];

  constructor(stored: ImportedLists) {
    for (const resource of IMPORTED_RESOURCES) {
      this.tables.set(resource, { records: new Map(), linked: new Map() });
      for (const record of stored[resource])
        this.file(resource, record.id, record);
    }
  }

  get<R extends Resource>(
    resource: R,
    id: string | null | undefined,
  ): RecordOf[R] | undefined {
    return this.tables.get(resource)?.records.get(id ?? '') as
      RecordOf[R] | undefined;
  }

  /** The records that name the record `id`, or without one, all. */
  list<R extends Resource>(resource: R, id?: string): RecordOf[R][] {
    const table = this.tables.get(resource);
    const found = id === undefined ? table?.records : table?.linked.get(id);
    return (found ? [...found.values()] : []) as RecordOf[R][];
  }

  /** Null removes the record. */
  set(
    resource: ImportedResource,
    id: string,
    record: ImportedRecord | null,
  ): void {
    this.steps.push({ resource, id, before: this.get(resource, id) ?? null });
    this.file(resource, id, record);
  }

  /** Gives the way back to how things stand now. */
  mark(): () => void {
    const { length } = this.steps;
    return () => {
      for (const { resource, id, before } of this.steps
        .splice(length)
        .reverse())
        this.file(resource, id, before);
    };
  }

  /** Each record that differs from what is stored. */
  edits(): Edit[] {
    const firsts = new Map(
      this.steps.toReversed().map((step) => [step.resource + step.id, step]),
    );
    return [...firsts.values()]
      .reverse()
      .map(
        ({ resource, id, before }) =>
          ({
            resource,
            id,
            before,
            record: this.get(resource, id) ?? null,
          }) as Edit,
      )
      .filter(({ before, record }) => !dequal(before, record));
  }

  /** These records as the rules read them. */
  asSource(user: User): RecordSource {
    return {
      user,
      get: (resource, id) => Promise.resolve(this.get(resource, id)),
      list: (resource, _link, id) => Promise.resolve(this.list(resource, id)),
      all: (resource) => Promise.resolve(this.list(resource)),
      some: (resource, test) => Promise.resolve(this.list(resource).some(test)),
    };
  }

  private file(
    resource: ImportedResource,
    id: string,
    record: ImportedRecord | null,
  ): void {
    const table = this.tables.get(resource);
    if (!table) return;
    const { records, linked } = table;
    const old = records.get(id);
    if (record) records.set(id, record);
    else records.delete(id);
    for (const link of LINKS[resource]) {
      const from: unknown = old && Reflect.get(old, link);
      const to: unknown = record && Reflect.get(record, link);
      if (from && from !== to) linked.get(from)?.delete(id);
      if (record && to)
        linked.set(
          to,
          (linked.get(to) ?? new Map<string, ImportedRecord>()).set(id, record),
        );
    }
  }
}
