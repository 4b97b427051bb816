import type {
  LinkOf,
  RecordOf,
  Resource,
} from '@pbm/shared/model/records/resources';
import type { User } from '@pbm/shared/model/records/types';
import type { RecordSource } from '@pbm/shared/model/requests/write';
import { and, eq, gt, sql, type SQL } from 'drizzle-orm';
import type { PgSelect, PgTable } from 'drizzle-orm/pg-core';
import type { Database } from '../db/Database';
import type { Owner } from '../db/models/users';
import {
  pagesOf,
  readForIds,
  readInPages,
  type PageQuery,
} from '../db/readInPages';
import { rowsAsJson, type Select } from '../db/rowsAsJson';
import { fieldColumns, RECORD_TABLES } from './recordTables';
import { userOf } from './userOf';

/** One account's records in the database. Every read here is scoped to that owner. */
export class AccountRecords implements RecordSource {
  private readonly db: Database;
  private readonly owner: Owner;

  constructor(db: Database, owner: Owner) {
    this.db = db;
    this.owner = owner;
  }

  /** It follows the owner's row, which an earlier write of the same transaction may have changed. */
  get user(): User {
    return userOf(this.owner);
  }

  async get<R extends Resource>(
    resource: R,
    id: string,
  ): Promise<RecordOf[R] | undefined> {
    const [record] = await this.select(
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
    return this.select(resource, sql`${sql.identifier(link)} = ${id}`);
  }

  /** The records whose `key` is one of `ids`. */
  async where<R extends Resource>(
    resource: R,
    key: LinkOf<R> | 'id',
    ids: string[],
  ): Promise<RecordOf[R][]> {
    if (ids.length === 0) return [];
    return this.select(
      resource,
      sql`${sql.identifier(key)} = any(${sql.param(ids)}::uuid[])`,
    );
  }

  /** The same for any number of ids, read a few at a time. */
  allWhere<R extends Resource>(
    resource: R,
    key: LinkOf<R> | 'id',
    ids: Iterable<string | null>,
  ): Promise<RecordOf[R][]> {
    return readForIds(ids, (some) => this.where(resource, key, some));
  }

  all<R extends Resource>(resource: R, filter?: SQL): Promise<RecordOf[R][]> {
    return readInPages(this.db, this.byId(resource, filter));
  }

  async some<R extends Resource>(
    resource: R,
    test: (record: RecordOf[R]) => boolean,
  ): Promise<boolean> {
    for await (const page of pagesOf(this.db, this.byId(resource)))
      if (page.some(test)) return true;
    return false;
  }

  private byId<R extends Resource>(
    resource: R,
    filter?: SQL,
  ): PageQuery<RecordOf[R]> {
    const { id } = RECORD_TABLES[resource];
    return (tx, count, last) => {
      const page: Select<object> = this.query(
        tx,
        resource,
        and(filter, last && gt(id, last.id)),
      )
        .orderBy(id)
        .limit(count);
      return page as Select<RecordOf[R]>;
    };
  }

  private async select<R extends Resource>(
    resource: R,
    filter?: SQL,
  ): Promise<RecordOf[R][]> {
    const rows: object[] = await rowsAsJson(
      this.db,
      this.query(this.db, resource, filter),
    );
    return rows as RecordOf[R][];
  }

  private query(db: Database, resource: Resource, filter?: SQL): PgSelect {
    const table: PgTable = RECORD_TABLES[resource];
    return db
      .select(fieldColumns(resource))
      .from(table)
      .where(and(eq(RECORD_TABLES[resource].ownerId, this.owner.id), filter))
      .$dynamic();
  }
}
