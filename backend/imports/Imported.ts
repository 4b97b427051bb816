import type { RecordOf } from '@pbm/shared/model/records/resources';

/** The records that an import reads and writes. */
export const IMPORTED_RESOURCES = [
  'customers',
  'orders',
  'documents',
  'payments',
] as const;
export type ImportedResource = (typeof IMPORTED_RESOURCES)[number];
export type ImportedRecord = RecordOf[ImportedResource];
export type ImportedLists = { [R in ImportedResource]: RecordOf[R][] };

export const isImportable = (resource: string): resource is ImportedResource =>
  IMPORTED_RESOURCES.some((each) => each === resource);

export const listsOf = (
  listOf: (resource: ImportedResource) => ImportedRecord[],
): ImportedLists =>
  Object.fromEntries(
    IMPORTED_RESOURCES.map((each) => [each, listOf(each)]),
  ) as ImportedLists;
