import type { ValuesOf } from '../Field';
import type { baseFields } from '../fieldTypes';
import type { FieldsOf } from '../models';
import type { RecordOf } from './resources';

// Short names for the types that follow from `shared/model/`, where each field is described.

export type BaseRecord = ValuesOf<typeof baseFields>;
export type User = ValuesOf<FieldsOf<'me'>>;

export type Customer = RecordOf['customers'];
export type Contact = Customer['contacts'][number];
export type Note = RecordOf['notes'];

export type CatalogItem = RecordOf['catalog'];
export type Package = RecordOf['packages'];
export type PackageItem = Package['items'][number];

export type Order = RecordOf['orders'];
export type OrderLine = Order['lines'][number];
export type OrderEvent = Order['events'][number];
export type Expense = RecordOf['expenses'];

/** A quotation or an invoice. */
export type BillingDocument = RecordOf['documents'];
export type DocumentLine = BillingDocument['lines'][number];
export type BillTo = BillingDocument['billTo'];
export type Payment = RecordOf['payments'];

export type Album = RecordOf['albums'];
export type ShareLink = RecordOf['share-links'];
