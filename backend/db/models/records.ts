import { baseFields } from '@pbm/shared/model/fieldTypes';
import { fieldsOf, MODELS } from '@pbm/shared/model/models';
import type { Resource } from '@pbm/shared/model/records/resources';
import {
  pgTable,
  text,
  index,
  type PgColumn,
  type PgTable,
} from 'drizzle-orm/pg-core';
import { columnsOf, keysOf } from '../modelTable';
import { ownerColumns } from '../ownerColumns';

export type RecordTable = PgTable & Record<'ownerId' | 'id', PgColumn>;

/** The table of a resource that needs nothing beyond its model. */
function tableOf(resource: Resource, name: string = resource): RecordTable {
  const fields = { ...baseFields, ...fieldsOf(resource) };
  return pgTable(name, { ...ownerColumns, ...columnsOf(fields) }, (table) =>
    keysOf(fields, table),
  );
}

// drizzle-kit finds tables only as exports of their own.
export const customers = tableOf('customers');
export const catalog = tableOf('catalog', 'catalogItems');
export const packages = tableOf('packages');
export const orders = tableOf('orders');
export const notes = tableOf('notes');
export const expenses = tableOf('expenses');
export const payments = tableOf('payments');
export const logos = tableOf('logos');
export const clashes = tableOf('clashes');
export const activity = tableOf('activity');

export const documents = pgTable(
  'documents',
  {
    ...ownerColumns,
    ...columnsOf(MODELS.documents.fields),
    // Only a phone holds a document without one.
    number: text().notNull(),
  },
  (table) => [
    ...keysOf(MODELS.documents.fields, table),
    // Not unique: a restore can leave two documents that clients hold with one number.
    index().on(table.number, table.ownerId),
  ],
);
