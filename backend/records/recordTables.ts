import { fieldsOf } from '@pbm/shared/model/models';
import type { Resource } from '@pbm/shared/model/records/resources';
import { getTableColumns } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { albums } from '../db/models/albums';
import * as plainTables from '../db/models/records';
import { shareLinks } from '../db/models/shareLinks';

export const RECORD_TABLES: Record<Resource, plainTables.RecordTable> = {
  ...plainTables,
  albums,
  'share-links': shareLinks,
};

/** The columns that make up a resource's record. */
export const fieldColumns = (resource: Resource): Record<string, PgColumn> =>
  Object.fromEntries(
    Object.entries(getTableColumns<PgTable>(RECORD_TABLES[resource])).filter(
      ([name]) => name in fieldsOf(resource),
    ),
  );
