import type { Day } from '@pbm/shared/helpers/dates/day';
import type {
  FileKind,
  RowFindings,
} from '@pbm/shared/model/imports/ImportReport';
import type { Milli, MilliPercent } from '@pbm/shared/helpers/money/amount';
import type { PaymentMethod } from '@pbm/shared/model/records/kinds';

/** Work that a file lists as a customer of its own, under its real customer. */
export interface Job {
  parent: string;
  title: string;
  /** False where the name may only happen to have a colon. */
  isSure: boolean;
}

/** A customer as a row gives them. A detail that it lacks is empty. */
export interface Person {
  /** The first row that gives them so. */
  row: number;
  name: string;
  email: string;
  phone: string;
  address: string;
  notes: string;
  /** Their id in the product that wrote the file. */
  sourceId: string;
  isHidden: boolean;
  job: Job | null;
}

export interface LineEntry {
  description: string;
  qty: number;
  /** Below 0 for a discount. */
  unitPrice: Milli;
}

export interface InvoiceEntry {
  row: number;
  person: Person;
  number: string;
  title: string;
  notes: string;
  issueDate: Day;
  dueDate: Day | null;
  stage: 'draft' | 'sent' | 'void';
  broughtForward: boolean;
  lines: LineEntry[];
  total: Milli;
  tax: Milli;
  taxRate: MilliPercent | null;
  /** Before any refund. It may be above the total. */
  paid: Milli;
  /** False where the list has no column that could say what was paid. */
  isPaidStated: boolean;
  refunded: Milli;
  credited: Milli;
  tip: Milli;
  /** Null where the list does not say when the money came. */
  paidOn: Day | null;
  method: PaymentMethod;
}

/** A payment, refund, credit or tip. */
export interface MoneyEntry {
  row: number;
  /** Null where only the invoice number tells whose it is. */
  person: Person | null;
  invoiceNumber: string;
  kind: 'payment' | 'refund' | 'credit' | 'tip';
  amount: Milli;
  date: Day | null;
  undated: boolean;
  method: PaymentMethod;
  reference: string;
  /** Entries that share this came as one sum. */
  transfer: string;
  /** The file says that it belongs to no invoice. */
  held: boolean;
  fromHeld: boolean;
  /** On a refund, whether the amount is no longer owed either. Null where the file does not say. */
  credited: boolean | null;
  /** The balance of some invoice already counts it. */
  counted: boolean;
  /** These two describe an invoice that is known only from its payments. */
  tax: Milli;
  title: string;
}

export interface BalanceEntry {
  row: number;
  person: Person;
  /** Below 0 where the customer is in credit. */
  amount: Milli;
  /** What they have paid so far, where the file gives that too. */
  paid: Milli;
  date: Day;
}

/** An amount that a row shows as paid. A list of payments may bring it again. */
export interface ListedAmount {
  amount: Milli;
  day: Day | null;
}

export interface BookingEntry {
  row: number;
  person: Person;
  status: 'enquiry' | 'booked' | 'cancelled';
  /** Its invoice's. */
  number: string;
  title: string;
  item: string;
  venue: string;
  shoot: { day: Day; time: string | null } | null;
  /** With tax. 0 where there is none yet. */
  price: Milli;
  taxRate: MilliPercent | null;
  bookedOn: Day | null;
  dueDate: Day | null;
  /** An unpaid deposit that has a due date. */
  instalments: { dueDate: Day; amount: Milli }[];
  paid: ListedAmount[];
  method: PaymentMethod;
}

/** What a file says, before it is compared with the account. */
export interface FileContents extends RowFindings {
  kind: FileKind;
  /** Those who are added even if no money of theirs is. */
  people: Person[];
  invoices: InvoiceEntry[];
  money: MoneyEntry[];
  balances: BalanceEntry[];
  bookings: BookingEntry[];
  /** Our own export lists the very payments that its invoices show as paid. */
  isOwnExport: boolean;
  matchesTotalRow: boolean | null;
}
