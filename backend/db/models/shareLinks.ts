import { MODELS } from '@pbm/shared/model/models';
import { pgTable, uniqueIndex } from 'drizzle-orm/pg-core';
import { columnsOf, keysOf } from '../modelTable';
import { ownerColumns } from '../ownerColumns';

const { url: _, ...fields } = MODELS['share-links'].fields;

export const shareLinks = pgTable(
  'shareLinks',
  { ...ownerColumns, ...columnsOf(fields) },
  (table) => [...keysOf(fields, table), uniqueIndex().on(table.token)],
);
