import { getOrAdd } from '@pbm/shared/helpers/getOrAdd';
import type { Values } from '@pbm/shared/writes/merge/Spot';
import { fieldsOf } from '@pbm/shared/model/models';
import {
  LINKS,
  type AnyRecord,
  type LinkOf,
  type RecordOf,
  type Resource,
} from '@pbm/shared/model/records/resources';
import * as check from '@pbm/shared/helpers/input/fields';
import type { AccountRecords } from '../AccountRecords';

// A lone write reads a few records of a kind, and must not pay for all their neighbours.
const READS_ALONE = 3;
const IDS_A_READ = 250;

const isId = (text: string): boolean => check.id.safeParse(text).success;

const targetOf = (resource: Resource, link: string): Resource =>
  fieldsOf(resource)[link]?.link?.to as Resource;

/**
 * An account's stored records, each read once. When one kind of read keeps coming, it is also made
 * for the other ids that have been mentioned, so a thousand writes need only a few queries.
 */
export class ReadCache {
  private readonly mentioned = new Map<Resource, Set<string>>();
  /** By kind of read, then by id. */
  private readonly answers = new Map<string, Map<string, AnyRecord[]>>();
  private readonly wholes = new Map<Resource, AnyRecord[]>();

  constructor(private readonly stored: AccountRecords) {}

  /** Notes that this record, and those that `values` link to, may be asked for. */
  mention(resource: Resource, id: string, values: Values): void {
    const add = (kind: Resource, each: unknown): void => {
      if (typeof each === 'string')
        getOrAdd(this.mentioned, kind, () => new Set()).add(each.toLowerCase());
    };
    add(resource, id);
    for (const link of LINKS[resource])
      add(targetOf(resource, link), values[link]);
  }

  async get(resource: Resource, id: string): Promise<AnyRecord | undefined> {
    return (await this.where(resource, 'id', id))[0];
  }

  /** The records whose `key` is `id`. */
  async where(
    resource: Resource,
    key: LinkOf<Resource> | 'id',
    id: string,
  ): Promise<AnyRecord[]> {
    const answers = this.answersOf(resource, key);
    if (!answers.has(id)) {
      const ids = new Set([id]);
      const mentioned = this.mentioned.get(
        key === 'id' ? resource : targetOf(resource, key),
      );
      if (answers.size >= READS_ALONE && mentioned?.has(id)) {
        for (const other of mentioned) {
          if (!answers.has(other) && ids.add(other).size >= IDS_A_READ) break;
        }
      }
      await this.read(resource, key, [...ids]);
    }
    return answers.get(id) ?? [];
  }

  async all(resource: Resource): Promise<AnyRecord[]> {
    const records =
      this.wholes.get(resource) ?? (await this.stored.all(resource));
    this.wholes.set(resource, records);
    return records;
  }

  some<R extends Resource>(
    resource: R,
    test: (record: RecordOf[R]) => boolean,
  ): Promise<boolean> {
    return this.stored.some(resource, test);
  }

  private answersOf(resource: Resource, key: string): Map<string, AnyRecord[]> {
    return getOrAdd(this.answers, `${resource}/${key}`, () => new Map());
  }

  private async read(
    resource: Resource,
    key: LinkOf<Resource> | 'id',
    ids: string[],
  ): Promise<void> {
    const found = await this.stored.where(resource, key, ids.filter(isId));
    const answers = this.answersOf(resource, key);
    for (const id of ids) answers.set(id, []);
    for (const record of found) {
      answers.get(String((record as Values)[key]))?.push(record);
      this.answersOf(resource, 'id').set(record.id, [record]);
      this.mention(resource, record.id, record);
    }
  }
}
