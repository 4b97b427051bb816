import {
  customerFigures,
  type CustomerFigures,
  type MoneyRecords,
} from '@pbm/shared/rules/standing/customerFigures';
import type { User } from '@pbm/shared/model/records/types';
import type { Studio } from '../Studio';

export type FigureSource = Pick<Studio, 'user' | 'list'>;

export const moneyRecordsOf = (
  source: FigureSource,
  customerId: string,
): MoneyRecords => ({
  orders: source.list('orders', 'customerId', customerId),
  documents: source.list('documents', 'customerId', customerId),
  payments: source.list('payments', 'customerId', customerId),
});

/** One customer's figures, for the cache and the screens alike. It may read only records that have their `customerId`. */
export const figuresOf = (
  source: FigureSource,
  customerId: string,
): CustomerFigures =>
  customerFigures(moneyRecordsOf(source, customerId), source.user);

const FIGURE_SETTINGS = [
  'currency',
  'defaultTaxRate',
  'pricesIncludeTax',
] as const;

/** Whether every customer's figures must be worked out again. */
export const changesFigures = (before: User, after: User): boolean =>
  FIGURE_SETTINGS.some((name) => before[name] !== after[name]);
