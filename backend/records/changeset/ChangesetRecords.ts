import { getOrAdd } from '@pbm/shared/helpers/getOrAdd';
import type { Values } from '@pbm/shared/writes/merge/Spot';
import {
  LINKS,
  type AnyRecord,
  type LinkOf,
  type RecordOf,
  type Resource,
} from '@pbm/shared/model/records/resources';
import type { User } from '@pbm/shared/model/records/types';
import type { Change, RecordSource } from '@pbm/shared/model/requests/write';
import type { Owner } from '../../db/models/users';
import { keyOf } from '../storeChanges';
import { userOf } from '../userOf';
import type { ReadCache } from './ReadCache';
import type { UndoLog } from './UndoLog';

/** An account's records as they will stand: the stored ones, with changes laid over them. */
export class ChangesetRecords implements RecordSource {
  private readonly changed = new Map<string, Change & { place: number }>();
  /** The changed records that have had a link's value at any time. Reads check that they still do. */
  private readonly linking = new Map<string, Set<string>>();
  private places = 0;

  constructor(
    private readonly owner: Owner,
    private readonly stored: ReadCache,
    private readonly undo: UndoLog,
  ) {}

  get user(): User {
    return userOf(this.owner);
  }

  async get<R extends Resource>(
    resource: R,
    given: string,
  ): Promise<RecordOf[R] | undefined> {
    const id = given.toLowerCase();
    const change = this.changed.get(keyOf({ resource, id }));
    const record = change ? change.record : await this.stored.get(resource, id);
    return (record ?? undefined) as RecordOf[R] | undefined;
  }

  async list<R extends Resource>(
    resource: R,
    link: LinkOf<R>,
    id: string,
  ): Promise<RecordOf[R][]> {
    const stored = await this.stored.where(resource, link, id);
    const keys = this.linking.get(`${resource}/${link}/${id}`) ?? [];
    const changed = Array.from(keys)
      .flatMap((key) => this.changed.get(key)?.record ?? [])
      .filter((record) => (record as Values)[link] === id);
    return this.overlay(resource, stored, changed);
  }

  async all<R extends Resource>(resource: R): Promise<RecordOf[R][]> {
    return this.overlay(
      resource,
      await this.stored.all(resource),
      this.changedOf(resource),
    );
  }

  async some<R extends Resource>(
    resource: R,
    test: (record: RecordOf[R]) => boolean,
  ): Promise<boolean> {
    return (
      this.changedOf(resource).some(test) ||
      this.stored.some(
        resource,
        (record) =>
          !this.changed.has(keyOf({ resource, id: record.id })) && test(record),
      )
    );
  }

  apply(change: Change): void {
    const { resource, record } = change;
    const key = keyOf(change);
    this.undo.set(this.changed, key, { ...change, place: this.places++ });
    if (!record) return;
    for (const link of LINKS[resource]) {
      const value = `${resource}/${link}/${String((record as Values)[link])}`;
      getOrAdd(this.linking, value, () => new Set()).add(key);
    }
  }

  /** Each changed record once, in the order of its last change. */
  changes(): Change[] {
    return [...this.changed.values()]
      .sort((a, b) => a.place - b.place)
      .map(({ place, ...change }) => change);
  }

  private changedOf<R extends Resource>(resource: R): RecordOf[R][] {
    return this.changes().flatMap((change) =>
      change.resource === resource ? (change.record ?? []) : [],
    ) as RecordOf[R][];
  }

  private overlay<R extends Resource>(
    resource: R,
    stored: AnyRecord[],
    changed: AnyRecord[],
  ): RecordOf[R][] {
    return stored
      .filter(({ id }) => !this.changed.has(keyOf({ resource, id })))
      .concat(changed) as RecordOf[R][];
  }
}
