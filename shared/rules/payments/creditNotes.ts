import { sumBy, type Milli } from '../../helpers/money/amount';
import { currencyDigits } from '../../helpers/money/currency';
import { byCreation } from '../../helpers/recordOrder';
import type { BillingDocument, Payment, User } from '../../model/records/types';
import { taxShare } from '../documents/documentTotal';
import { amountCredited } from './rowFigures';

/** True for a credit, and for a refund that is no longer owed either. */
export const isCredit = (row: Payment): boolean => amountCredited(row) > 0;

/** An imported credit was numbered by the books that it came from, and gets no number here. */
export const awaitsNumber = (row: Payment): boolean =>
  isCredit(row) && !row.number && !row.importId;

export const creditNoteLabel = (row: Payment): string | null =>
  awaitsNumber(row) ? 'Number pending' : row.number;

/** A credit that an earlier release imported has no tax of its own, and takes its share of the invoice's. */
export const creditTax = (
  row: Payment,
  invoice: BillingDocument,
  digits: number,
): Milli => row.tax ?? taxShare(invoice, amountCredited(row), digits);

/** The invoice's tax on all these credits less the tax of the `others`, so that credits which add up to it add up to its tax. */
export const taxBeside = (
  row: Payment,
  others: readonly Payment[],
  invoice: BillingDocument,
  digits: number,
): Milli =>
  taxShare(invoice, sumBy([row, ...others], amountCredited), digits) -
  sumBy(others, (other) => creditTax(other, invoice, digits));

/** Works out the tax of a corrected invoice's credits again, oldest first. Returns those whose tax changes. */
export function retaxed(
  rows: readonly Payment[],
  invoice: BillingDocument,
  digits: number,
): Payment[] {
  const earlier: Payment[] = [];
  return rows
    .filter(isCredit)
    .sort(byCreation)
    .flatMap((row) => {
      const next = { ...row, tax: taxBeside(row, earlier, invoice, digits) };
      earlier.push(next);
      return next.tax === row.tax ? [] : next;
    });
}

type Business = NonNullable<Payment['issued']>;

export const businessOf = (details: Business): Business => {
  const { businessName, businessAddress, taxId, taxName } = details;
  return { businessName, businessAddress, taxId, taxName };
};

/** A credit from before credit notes, as the database's upgrade leaves it: with the tax that it showed, and its invoice's business details. */
export const upgradeCredit = (
  row: Payment,
  invoice: BillingDocument,
  user: User,
): Payment => ({
  ...row,
  tax: creditTax(row, invoice, currencyDigits(user.currency)),
  issued: row.issued ?? businessOf(invoice.issued ?? user),
});
