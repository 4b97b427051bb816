import { getOrAdd } from '@pbm/shared/helpers/getOrAdd';
import type {
  AnyRecord,
  LinkOf,
  RecordOf,
  Resource,
} from '@pbm/shared/model/records/resources';
import { linkedId } from './Records';

type Link = LinkOf<Resource>;
type Lists = Map<string, AnyRecord[]>;

interface Table {
  byId: Map<string, AnyRecord>;
  /** Each link is indexed from the first time that it is asked for. */
  links: Map<Link, Lists>;
}

const newTable = (): Table => ({ byId: new Map(), links: new Map() });
const newList = (): AnyRecord[] => [];

function enlist(lists: Lists, link: Link, record: AnyRecord): void {
  const id = linkedId(record, link);
  if (id) getOrAdd(lists, id, newList).push(record);
}

/** Records by id and by each of their links. */
export class RecordIndex {
  private readonly tables = new Map<Resource, Table>();

  get<R extends Resource>(resource: R, id: string): RecordOf[R] | undefined {
    return this.table(resource).byId.get(id) as RecordOf[R] | undefined;
  }

  list<R extends Resource>(resource: R, link: Link, id: string): RecordOf[R][] {
    return (this.lists(resource, link).get(id)?.slice() ?? []) as RecordOf[R][];
  }

  all<R extends Resource>(resource: R): RecordOf[R][] {
    return Array.from(this.table(resource).byId.values()) as RecordOf[R][];
  }

  lists(resource: Resource, link: Link): Lists {
    const { byId, links } = this.table(resource);
    return getOrAdd(links, link, () => {
      const lists: Lists = new Map();
      for (const record of byId.values()) enlist(lists, link, record);
      return lists;
    });
  }

  /** For records that are not here yet. */
  add(resource: Resource, records: readonly AnyRecord[]): void {
    const { byId, links } = this.table(resource);
    for (const record of records) byId.set(record.id, record);
    for (const [link, lists] of links) {
      for (const record of records) enlist(lists, link, record);
    }
  }

  /** Null removes the record. */
  set(resource: Resource, id: string, record: AnyRecord | null): void {
    const { byId, links } = this.table(resource);
    const old = byId.get(id);
    if (old) {
      for (const [link, lists] of links) {
        const list = lists.get(linkedId(old, link) ?? '');
        list?.splice(list.indexOf(old), 1);
      }
    }
    if (record) this.add(resource, [record]);
    else byId.delete(id);
  }

  private table(resource: Resource): Table {
    return getOrAdd(this.tables, resource, newTable);
  }
}
