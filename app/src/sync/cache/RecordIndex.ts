import type {
  AnyRecord,
  RecordOf,
  Resource,
} from '@pbm/shared/records/resources';
import { getOrAdd } from '../getOrAdd';
import { listKey, listKeysOf } from './Records';

interface Table {
  byId: Map<string, AnyRecord>;
  lists: Map<string, AnyRecord[]>;
}

const newTable = (): Table => ({ byId: new Map(), lists: new Map() });

/** Records by id and by each of their links. */
export class RecordIndex {
  private readonly tables = new Map<Resource, Table>();

  get<R extends Resource>(resource: R, id: string): RecordOf[R] | undefined {
    return this.table(resource).byId.get(id) as RecordOf[R] | undefined;
  }

  list<R extends Resource>(
    resource: R,
    link: string,
    id: string,
  ): RecordOf[R][] {
    const list = this.table(resource).lists.get(listKey(link, id));
    return (list?.slice() ?? []) as RecordOf[R][];
  }

  all<R extends Resource>(resource: R): RecordOf[R][] {
    return Array.from(this.table(resource).byId.values()) as RecordOf[R][];
  }

  /** Null removes the record. */
  set(resource: Resource, id: string, record: AnyRecord | null): void {
    const { byId, lists } = this.table(resource);
    const old = byId.get(id);
    if (old) {
      for (const key of listKeysOf(resource, old)) {
        const list = lists.get(key);
        list?.splice(list.indexOf(old), 1);
      }
    }
    if (!record) {
      byId.delete(id);
      return;
    }
    byId.set(id, record);
    for (const key of listKeysOf(resource, record)) {
      getOrAdd(lists, key, () => []).push(record);
    }
  }

  private table(resource: Resource): Table {
    return getOrAdd(this.tables, resource, newTable);
  }
}
