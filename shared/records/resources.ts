import type {
  Album,
  BillingDocument,
  CatalogItem,
  Customer,
  Expense,
  Note,
  Order,
  Package,
  Payment,
  ShareLink,
} from './types';

export interface RecordOf {
  customers: Customer;
  catalog: CatalogItem;
  packages: Package;
  orders: Order;
  notes: Note;
  expenses: Expense;
  documents: BillingDocument;
  payments: Payment;
  albums: Album;
  'share-links': ShareLink;
}

export type Resource = keyof RecordOf;
export type AnyRecord = RecordOf[Resource];

/** The fields by which each resource's records are looked up. Parents come before their children. */
export const LINKS = {
  customers: [],
  catalog: [],
  packages: [],
  orders: ['customerId'],
  notes: ['customerId', 'orderId'],
  expenses: ['orderId'],
  documents: ['customerId', 'orderId'],
  payments: ['customerId', 'documentId'],
  albums: ['orderId'],
  'share-links': ['albumId'],
} as const satisfies { [R in Resource]: readonly (keyof RecordOf[R])[] };

export type LinkOf<R extends Resource> = (typeof LINKS)[R][number];

export const RESOURCES = Object.keys(LINKS) as Resource[];
