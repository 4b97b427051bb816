import type { LinkOf, RecordOf, Resource } from '@pbm/shared/records/resources';
import type { User } from '@pbm/shared/records/types';
import type { RecordSource } from '@pbm/shared/writes/write';
import { and, eq, gt, sql, type SQL } from 'drizzle-orm';
import type { PgSelect, PgTable } from 'drizzle-orm/pg-core';
import type { Database } from '../db/Database';
import type { Owner } from '../db/models/users';
import { readInPages } from '../db/readInPages';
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

  all<R extends Resource>(resource: R): Promise<RecordOf[R][]> {
    const { id } = RECORD_TABLES[resource];
    return readInPages<RecordOf[R]>(this.db, async (tx, count, last) => {
      const rows: object[] = await this.query(
        tx,
        resource,
        last && gt(id, last.id),
      )
        .orderBy(id)
        .limit(count);
      return rows as RecordOf[R][];
    });
  }

  private async select<R extends Resource>(
    resource: R,
    filter?: SQL,
  ): Promise<RecordOf[R][]> {
    const rows: object[] = await this.query(this.db, resource, filter);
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
