import type { Day } from '../../helpers/dates/day';
import type { Milli } from '../../helpers/money/amount';
import type { FileChoices, SheetLayout } from './FileChoices';

/** `amount` holds money in and out, which its signs or a `mark` tell apart. */
export const BANK_MEANINGS = [
  'date',
  'amount',
  'moneyIn',
  'moneyOut',
  'mark',
  'currency',
  'balance',
  'text',
] as const;
export type BankMeaning = (typeof BANK_MEANINGS)[number];

/** By heading. Null is a column that is not used. */
export type BankColumns = Record<string, BankMeaning | null>;

export interface BankChoices extends FileChoices {
  columns?: BankColumns;
  /** The id of one of a `MoneyInQuestion`'s options. */
  moneyIn?: string;
}

/** Sent beside a `choice_needed`, where a file does not say which of its amounts came in. */
export interface MoneyInQuestion {
  columns: BankColumns;
  /** Three rows, as their cells. */
  examples: string[][];
  options: { id: string; text: string }[];
}

export interface BankRow<Amount = Milli> {
  row: number;
  date: Day;
  amount: Amount;
  text: string;
}

export interface Suggestion {
  customerId: string;
  /** The invoices that the money would go to, in order. */
  documentIds: string[];
  /** Who sent it, where that is not the customer. */
  paidBy?: string;
  sure: boolean;
  why: string;
}

export interface MatchedRow<Amount = Milli> extends BankRow<Amount> {
  /** A payment's id. */
  recordedAs: string | null;
  suggestion: Suggestion | null;
}

export interface BankStatement<Amount = Milli> extends SheetLayout {
  columns: BankColumns;
  received: MatchedRow<Amount>[];
  /** Rows that may be money in, and cannot be taken. */
  skipped: { row: number; reason: string }[];
}
