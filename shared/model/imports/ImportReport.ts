import type { Instant } from '../../helpers/dates/day';
import type { Milli } from '../../helpers/money/amount';
import type { Columns } from './columnMeanings';
import type { FileChoices, SheetLayout } from './FileChoices';

export const FILE_KINDS = [
  'customers',
  'invoices',
  'payments',
  'balances',
] as const;
export type FileKind = (typeof FILE_KINDS)[number];

/** What the user settles where the file does not, or corrects. */
export interface ImportChoices extends FileChoices {
  kind?: FileKind;
  columns?: Columns;
}

/** How a file's table was understood. */
export interface FileLayout extends SheetLayout {
  columns: Columns;
  /** The first value under each heading. */
  samples: Record<string, string>;
}

/** `row` counts as a spreadsheet does, from 1. */
export interface SkippedRow {
  row: number;
  reason: string;
}

/** What an import adds. `Amount` is a decimal string on the wire. */
export interface ImportSummary<Amount = Milli> {
  kind: FileKind;
  created: { customers: number; invoices: number; payments: number };
  totals: Record<'billed' | 'paid' | 'outstanding' | 'held', Amount>;
}

export interface ImportReport<Amount = Milli>
  extends ImportSummary<Amount>, FileLayout {
  /** Null for a preview, and where there was nothing to add. */
  id: string | null;
  /** Customers who were here already, and gain a detail that they lacked. */
  completedCustomers: number;
  skipped: SkippedRow[];
  /** What was taken in, but not quite as the file has it. */
  notices: string[];
}

export interface PastImport<Amount = Milli> extends ImportSummary<Amount> {
  id: string;
  fileName: string;
  createdAt: Instant;
  /** What an undo takes back. Of an import that came back after a restore, what it changed is no longer known. */
  undo: 'whole' | 'added' | 'none';
}

export interface ImportList<Amount = Milli> {
  items: PastImport<Amount>[];
  /** While a large import or its undoing is being stored, how much is done, from 0 to 1. */
  progress: number | null;
}

export const SUMMARY_DECIMALS = {
  created: { customers: 'count', invoices: 'count', payments: 'count' },
  totals: {
    billed: 'amount',
    paid: 'amount',
    outstanding: 'amount',
    held: 'amount',
  },
} as const;
