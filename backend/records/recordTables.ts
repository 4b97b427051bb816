import type { RecordOf, Resource } from '@pbm/shared/records/resources';
import { getTableColumns } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { albums } from '../db/models/albums';
import { catalogItems } from '../db/models/catalogItems';
import { customers } from '../db/models/customers';
import { documents } from '../db/models/documents';
import { expenses } from '../db/models/expenses';
import { notes } from '../db/models/notes';
import { orders } from '../db/models/orders';
import { packages } from '../db/models/packages';
import { payments } from '../db/models/payments';
import { shareLinks } from '../db/models/shareLinks';

// A link's `url` is not stored: it follows PUBLIC_URL.
type RecordTable<R extends Resource> = PgTable &
  Record<'ownerId' | 'id', PgColumn> & {
    $inferSelect: Omit<RecordOf[R], 'url'>;
  };

export const RECORD_TABLES: { [R in Resource]: RecordTable<R> } = {
  customers,
  catalog: catalogItems,
  packages,
  orders,
  notes,
  expenses,
  documents,
  payments,
  albums,
  'share-links': shareLinks,
};

const NOT_IN_RECORD = ['ownerId', 'pages', 'renderClaim', 'renderLeaseUntil'];

/** The columns that make up a resource's record. */
export const fieldColumns = (resource: Resource): Record<string, PgColumn> =>
  Object.fromEntries(
    Object.entries(getTableColumns<PgTable>(RECORD_TABLES[resource])).filter(
      ([name]) => !NOT_IN_RECORD.includes(name),
    ),
  );
