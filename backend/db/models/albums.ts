import { MODELS } from '@pbm/shared/model/models';
import { jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { columnsOf, keysOf } from '../modelTable';
import { ownerColumns } from '../ownerColumns';

export interface PageSize {
  width: number;
  height: number;
}

interface StoredPage extends PageSize {
  /** Of its image. Noted when the quota is next checked. */
  bytes?: number;
}

const { fields } = MODELS.albums;

export const albums = pgTable(
  'albums',
  {
    ...ownerColumns,
    ...columnsOf(fields),

    // The renderer's own. They are not part of the record, and record writes leave them alone.
    pages: jsonb().$type<StoredPage[]>(),
    renderClaim: text(),
    renderLeaseUntil: instant(),
  },
  (table) => keysOf(fields, table),
);
