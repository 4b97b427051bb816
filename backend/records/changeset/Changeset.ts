import type { Instant } from '@pbm/shared/helpers/dates/day';
import { pacer } from '@pbm/shared/helpers/letOthersIn';
import type { EditTimes, Write } from '@pbm/shared/model/requests/write';
import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/Database';
import { changeLog } from '../../db/models/changeLog';
import type { Owner } from '../../db/models/users';
import { AccountRecords } from '../AccountRecords';
import { raiseCounters } from '../numbering';
import { keyOf, type LoggedChange } from '../storeChanges';
import type { LockedAccount } from '../withOwner';
import { ChangesetNumbers } from './ChangesetNumbers';
import { ChangesetRecords } from './ChangesetRecords';
import { ReadCache } from './ReadCache';
import { UndoLog } from './UndoLog';

type Named = Pick<Write, 'resource' | 'id'>;
export type StoreStep = (account: LockedAccount) => Promise<void>;

/** All that one request does to an account, held in memory until it is stored in one go. */
export class Changeset {
  /** For reading only. It does not show what the changeset holds. */
  readonly db: Database;
  /** The account's row as it will stand. */
  readonly owner: Owner;
  readonly records: ChangesetRecords;
  readonly numbers: ChangesetNumbers;
  /** A job awaits this between its steps. */
  readonly pace = pacer();
  private readonly undo = new UndoLog();
  private readonly cache: ReadCache;
  private readonly storedTimes = new Map<string, EditTimes>();
  /** Every changed record has an entry, which is empty unless it was edited itself. */
  private readonly editTimes = new Map<string, EditTimes>();
  private readonly ownerColumns = new Map<string, unknown>();
  private readonly steps: StoreStep[] = [];

  constructor(
    db: Database,
    owner: Owner,
    readonly now: Instant,
  ) {
    this.db = db;
    this.owner = { ...owner };
    this.cache = new ReadCache(new AccountRecords(db, owner));
    this.records = new ChangesetRecords(this.owner, this.cache, this.undo);
    this.numbers = new ChangesetNumbers(db, this.records, this.undo);
  }

  /** Reads what the change log knows of the records that these writes name. */
  async prepare(
    writes: readonly (Named & Pick<Write, 'body'>)[],
  ): Promise<void> {
    const ids: string[] = [];
    for (const { resource, id, body } of writes) {
      if (resource === 'me') continue;
      this.cache.mention(resource, id, body);
      ids.push(id);
    }
    if (ids.length === 0) return;
    const { resource, id, editTimes, ownerId } = changeLog;
    const entries = await this.db
      .select({ resource, id, editTimes })
      .from(changeLog)
      .where(
        and(
          sql`${id} = any(${sql.param(ids)}::uuid[])`,
          eq(ownerId, this.owner.id),
        ),
      );
    for (const entry of entries)
      this.storedTimes.set(keyOf(entry), entry.editTimes);
  }

  /** Of a record that a prepared write names. Undefined if the account never had it. */
  editTimesOf(named: Named): EditTimes | undefined {
    if (named.resource === 'me') return this.owner.editTimes;
    const stored = this.storedTimes.get(keyOf(named));
    const added = this.editTimes.get(keyOf(named));
    return (stored ?? added) && { ...stored, ...added };
  }

  apply(changes: LoggedChange[], owner: Partial<Owner> = {}): void {
    for (const change of changes) {
      const key = keyOf(change);
      this.records.apply(change);
      this.undo.set(this.editTimes, key, {
        ...this.editTimes.get(key),
        ...change.editTimes,
      });
    }
    this.undo.assign(this.owner, owner);
    for (const [column, value] of Object.entries(owner))
      this.undo.set(this.ownerColumns, column, value);
  }

  /** If `job` throws, nothing that it applied or numbered is kept. */
  allOrNothing<T>(job: () => Promise<T>): Promise<T> {
    return this.undo.allOrNothing(job);
  }

  /** Adds something other than records to the transaction that stores the changeset. */
  alsoStore(step: StoreStep): void {
    this.steps.push(step);
  }

  async store(account: LockedAccount): Promise<void> {
    const changes = this.records.changes().map((change) => ({
      ...change,
      editTimes: this.editTimes.get(keyOf(change)),
    }));
    if (changes.length > 0 || this.ownerColumns.size > 0)
      await account.commit(changes, {
        owner: Object.fromEntries(this.ownerColumns),
      });
    await raiseCounters(account.tx, this.owner.id, this.numbers.taken());
    for (const step of this.steps) await step(account);
  }
}
