import type {
  LinkOf,
  RecordOf,
  Resource,
} from '@pbm/shared/model/records/resources';
import type { User } from '@pbm/shared/model/records/types';
import type { RecordSource } from '@pbm/shared/model/requests/write';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Database } from '../db/Database';
import type { Owner } from '../db/models/users';
import { rowsAsJson } from '../db/rowsAsJson';
import { fieldColumns, RECORD_TABLES } from './recordTables';
import { userOf } from './userOf';

const FIRST_LOOK_ROWS = 1000;

/** One account's records in the database. Every read here is scoped to that owner. */
export class AccountRecords implements RecordSource {
  constructor(
    private readonly db: Database,
    private readonly owner: Owner,
  ) {}

  /** It follows the owner's row, which an earlier write of the same transaction may have changed. */
  get user(): User {
    return userOf(this.owner);
  }

  async get<R extends Resource>(
    resource: R,
    id: string,
  ): Promise<RecordOf[R] | undefined> {
    const [record] = await this.all(
      resource,
      eq(RECORD_TABLES[resource].id, id),
    );
    return record;
  }

  /** The records with these ids, in the same order. */
  async getMany<R extends Resource>(
    resource: R,
    ids: string[],
  ): Promise<RecordOf[R][]> {
    const found = await this.where(resource, 'id', ids);
    const byId = new Map<string, RecordOf[R]>(
      found.map((record) => [record.id, record]),
    );
    return ids.flatMap((id) => byId.get(id) ?? []);
  }

  list<R extends Resource>(
    resource: R,
    link: LinkOf<R>,
    id: string,
  ): Promise<RecordOf[R][]> {
    return this.all(resource, sql`${sql.identifier(link)} = ${id}`);
  }

  /** The records whose `key` is one of `ids`. */
  async where<R extends Resource>(
    resource: R,
    key: LinkOf<R> | 'id',
    ids: string[],
  ): Promise<RecordOf[R][]> {
    if (ids.length === 0) return [];
    return this.all(
      resource,
      sql`${sql.identifier(key)} = any(${sql.param(ids)}::uuid[])`,
    );
  }

  async some<R extends Resource>(
    resource: R,
    test: (record: RecordOf[R]) => boolean,
  ): Promise<boolean> {
    // A match is nearly always among the first rows, which spares reading a large account.
    const first = await this.all(resource, undefined, FIRST_LOOK_ROWS);
    return first.some(test) || (await this.all(resource)).some(test);
  }

  async all<R extends Resource>(
    resource: R,
    filter?: SQL,
    limit?: number,
  ): Promise<RecordOf[R][]> {
    const table: PgTable = RECORD_TABLES[resource];
    const query = this.db
      .select(fieldColumns(resource))
      .from(table)
      .where(and(eq(RECORD_TABLES[resource].ownerId, this.owner.id), filter));
    const rows: object[] = await rowsAsJson(
      this.db,
      limit ? query.limit(limit) : query,
    );
    return rows as RecordOf[R][];
  }
}
