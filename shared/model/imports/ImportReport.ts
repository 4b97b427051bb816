import type { Instant } from '../../helpers/dates/day';
import type { Milli } from '../../helpers/money/amount';
import type { Columns } from './columnMeanings';
import type { FileChoices, SheetLayout } from './FileChoices';

export const FILE_KINDS = [
  'customers',
  'bookings',
  'invoices',
  'payments',
  'balances',
] as const;
export type FileKind = (typeof FILE_KINDS)[number];

export const DEFAULT_SHOOT_TIME = '12:00';

/** What the user settles where the file does not, or corrects. */
export interface ImportChoices extends FileChoices {
  kind?: FileKind;
  columns?: Columns;
  /** An option's id for each question's id. */
  answers?: Record<string, string>;
  /** `HH:mm`, for the shoots that have no time. */
  shootTime?: string;
}

/** How a file's table was understood. */
export interface FileLayout extends SheetLayout {
  /** Null where its headings do not tell, or it lists what is not imported. */
  looksLike: FileKind | 'bank' | null;
  columns: Columns;
  /** The first value under each heading. */
  samples: Record<string, string>;
}

/** Something that only the user knows. Until it is answered, its rows are left out. */
export interface ImportQuestion {
  /** It starts with the sort of question, up to a colon. */
  id: string;
  rows: number[];
  /** The question, then a line for each side. */
  text: string;
  /** The likeliest is first. */
  options: { id: string; text: string }[];
}

/** What there is to say of a file's rows. They count as in a spreadsheet, from 1. */
export interface RowFindings {
  skipped: { row: number; reason: string }[];
  /** What was taken in, but not quite as the file has it. */
  notices: string[];
  /** Those that have no answer yet. */
  questions: ImportQuestion[];
}

export type ImportTotals<Amount = Milli> = Record<keyof typeof TOTALS, Amount>;

/** What an import adds. `Amount` is a decimal string on the wire. */
export interface ImportSummary<Amount = Milli> {
  kind: FileKind;
  created: Record<'customers' | 'orders' | 'invoices' | 'payments', number>;
  totals: ImportTotals<Amount>;
}

export interface CustomerChange<Amount = Milli> {
  name: string;
  /** Null for a customer who is new. */
  before: ImportTotals<Amount> | null;
  after: ImportTotals<Amount>;
}

export interface ImportReport<Amount = Milli>
  extends ImportSummary<Amount>, FileLayout, RowFindings {
  /** Null for a preview, and where there was nothing to store. */
  id: string | null;
  /** Customers who were here already, and gain a detail that they lacked. */
  completedCustomers: number;
  customers: CustomerChange<Amount>[];
  /** Whether the rows that could be read add up to the file's total row. Null without one. */
  matchesTotalRow: boolean | null;
}

export interface PastImport<Amount = Milli> extends ImportSummary<Amount> {
  id: string;
  fileName: string;
  createdAt: Instant;
  /** What an undo takes back. Of an import that came back after a restore, what it changed is no longer known. */
  undo: 'whole' | 'added' | 'none';
}

const TOTALS = {
  billed: 'amount',
  paid: 'amount',
  outstanding: 'amount',
  held: 'amount',
} as const;

export const REPORT_DECIMALS = {
  totals: TOTALS,
  customers: { before: TOTALS, after: TOTALS },
} as const;
