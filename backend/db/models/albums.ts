import { MODELS } from '@pbm/shared/model/models';
import { jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { columnsOf, keysOf } from '../modelTable';
import { ownerColumns } from '../ownerColumns';

export interface PageSize {
  width: number;
  height: number;
}

const { fields } = MODELS.albums;

export const albums = pgTable(
  'albums',
  {
    ...ownerColumns,
    ...columnsOf(fields),

    // The renderer's own. They are not part of the record, and record writes leave them alone.
    pages: jsonb().$type<PageSize[]>(),
    renderClaim: text(),
    renderLeaseUntil: instant(),
  },
  (table) => keysOf(fields, table),
);
