import type { Day, Instant } from '../dates/day';
import type { Milli, MilliPercent } from '../money/amount';
import type {
  AlbumStatus,
  CatalogType,
  DeliverableKind,
  DocumentKind,
  DocumentStatus,
  OrderStatus,
  PaymentKind,
  PaymentMethod,
  ThemeChoice,
} from './kinds';

export interface BaseRecord {
  id: string;
  createdAt: Instant;
  /** The latest edit by a user. Changes that follow from other records leave it alone. */
  updatedAt: Instant;
}

export interface User extends BaseRecord {
  email: string;
  businessName: string;
  businessAddress: string;
  businessPhone: string;
  businessEmail: string;
  taxId: string;
  paymentInstructions: string;
  currency: string;
  currencyConfirmed: boolean;
  defaultTaxRate: MilliPercent;
  /** Minutes before an event. */
  reminderLeads: number[];
  /** Minutes before 09:00 on a due or valid-until date. */
  dueReminderLeads: number[];
  theme: ThemeChoice;
}

export interface Customer extends BaseRecord {
  name: string;
  phone: string | null;
  email: string | null;
  address: string | null;
  notes: string;
  deletedAt: Instant | null;
}

export interface Note extends BaseRecord {
  customerId: string;
  orderId: string | null;
  date: Day;
  text: string;
}

export interface CatalogItem extends BaseRecord {
  type: CatalogType;
  kind: DeliverableKind | null;
  name: string;
  price: Milli;
  cost: Milli;
  archived: boolean;
}

export interface PackageItem {
  catalogItemId: string;
  qty: number;
}

export interface Package extends BaseRecord {
  name: string;
  price: Milli;
  items: PackageItem[];
  archived: boolean;
}

export interface DocumentLine {
  description: string;
  qty: number;
  unitPrice: Milli;
}

export interface OrderLine extends DocumentLine {
  id: string;
  catalogItemId: string | null;
  unitCost: Milli;
  delivered: boolean;
}

export interface OrderEvent {
  id: string;
  type: string;
  startsAt: Instant;
  endsAt: Instant | null;
  location: string;
  assignedLineIds: string[];
}

export interface Order extends BaseRecord {
  customerId: string;
  title: string;
  status: OrderStatus;
  date: Day;
  discount: Milli;
  notes: string;
  lines: OrderLine[];
  events: OrderEvent[];
}

export interface Expense extends BaseRecord {
  orderId: string | null;
  amount: Milli;
  category: string;
  date: Day;
  note: string;
}

export interface BillTo {
  name: string;
  address: string | null;
}

/** A quotation or an invoice. */
export interface BillingDocument extends BaseRecord {
  kind: DocumentKind;
  /** Null until the backend has stored the document. */
  number: string | null;
  status: DocumentStatus;
  customerId: string;
  orderId: string | null;
  orderTitle: string;
  sourceQuotationId: string | null;
  issueDate: Day;
  /** For a quotation, the day it is valid until. */
  dueDate: Day;
  lines: DocumentLine[];
  discount: Milli;
  taxRate: MilliPercent;
  total: Milli;
  notes: string;
  sentAt: Instant | null;
  billTo: BillTo;
  /** True once `billTo` no longer follows the customer. */
  billToFixed: boolean;
}

/** A payment, refund or credit on one invoice. */
export interface Payment extends BaseRecord {
  documentId: string;
  customerId: string;
  kind: PaymentKind;
  amount: Milli;
  date: Day;
  method: PaymentMethod;
  reference: string | null;
  /** On a refund: the amount is no longer owed either. */
  credited: boolean;
}

export interface Album extends BaseRecord {
  orderId: string;
  title: string;
  status: AlbumStatus;
  pageCount: number | null;
  sizeBytes: number;
  error: string | null;
}

export interface ShareLink extends BaseRecord {
  albumId: string;
  token: string;
  url: string;
  expiresAt: Instant;
  revokedAt: Instant | null;
  views: number;
  lastViewedAt: Instant | null;
}
