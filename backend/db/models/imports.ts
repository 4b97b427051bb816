import type {
  ImportSummary,
  PastImport,
} from '@pbm/shared/model/imports/ImportReport';
import { jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import type { ImportedLists } from '../../imports/Imported';
import type { ImportMemory } from '../../imports/ImportMemory';
import { instant } from '../columns';
import { ownerColumns } from '../ownerColumns';

/** Each import that stands. The records that it added name it in `importId`. */
export const imports = pgTable(
  'imports',
  {
    ...ownerColumns,
    id: uuid().notNull(),
    createdAt: instant().notNull(),
    fileName: text().notNull(),
    summary: jsonb()
      .$type<ImportSummary & Partial<Pick<PastImport, 'undo'>>>()
      .notNull(),
    memory: jsonb().$type<ImportMemory>().notNull(),
    /** The records that it changed or removed, as they were, for an undo. */
    replaced: jsonb().$type<Partial<ImportedLists>>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.id] })],
);
