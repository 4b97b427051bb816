import type {
  DateOrder,
  DecimalMark,
} from '@pbm/shared/model/imports/FileChoices';
import type {
  FileKind,
  ImportReport,
  ImportSummary,
} from '@pbm/shared/model/imports/ImportReport';
import { countOf } from '@pbm/shared/helpers/countOf';
import { parseDecimal, type Milli } from '@pbm/shared/helpers/money/amount';
import { optionsOf, type Option } from '../ui/Segments';

export type Report = ImportReport<string>;

export const amountOf = (text = ''): Milli => parseDecimal(text) ?? 0;

export const KIND_LABELS: Record<FileKind | 'bank', string> = {
  customers: 'Customers',
  bookings: 'Bookings',
  invoices: 'Invoices',
  payments: 'Payments',
  balances: 'Opening balances',
  bank: 'Bank statement',
};

export type Question = 'dateOrder' | 'decimalMark';

/** The choices that the backend may ask for, each with its answers. */
export const QUESTIONS: Record<
  Question,
  { title: string; options: Option<string>[] }
> = {
  dateOrder: {
    title: 'Dates',
    options: optionsOf<DateOrder>({
      dmy: 'Day first: 31/01',
      mdy: 'Month first: 01/31',
    }),
  },
  decimalMark: {
    title: 'Decimals',
    options: optionsOf<DecimalMark>({
      '.': 'After a point: 1,250.50',
      ',': 'After a comma: 1.250,50',
    }),
  },
};

export const isQuestion = (field = ''): field is Question => field in QUESTIONS;

/** Such as "12 customers, 40 invoices". Empty if nothing is added. */
export const describeCreated = ({ created }: ImportSummary<string>): string =>
  [
    created.customers && countOf(created.customers, 'customer'),
    created.orders && countOf(created.orders, 'order'),
    created.invoices && countOf(created.invoices, 'invoice'),
    created.payments && countOf(created.payments, 'payment'),
  ]
    .filter(Boolean)
    .join(', ');
