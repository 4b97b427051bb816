import type {
  BillingDocument,
  Customer,
  Payment,
} from '@pbm/shared/model/records/types';

/** The records that an import reads and writes. */
export interface Imported {
  customers: Customer;
  documents: BillingDocument;
  payments: Payment;
}

export type ImportedResource = keyof Imported;

export const IMPORTED_RESOURCES = [
  'customers',
  'documents',
  'payments',
] as const;

export type ImportedLists = { [R in ImportedResource]: Imported[R][] };

export const isImportable = (resource: string): resource is ImportedResource =>
  IMPORTED_RESOURCES.some((each) => each === resource);
