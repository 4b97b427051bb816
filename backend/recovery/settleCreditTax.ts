import { groupBy } from '@pbm/shared/helpers/groupBy';
import { currencyDigits } from '@pbm/shared/helpers/money/currency';
import type { Payment } from '@pbm/shared/model/records/types';
import { retaxed } from '@pbm/shared/rules/payments/creditNotes';
import type { EndState } from './EndState';
import type { Uploads } from './readUpload';

/** A credit's tax in one history, with the figures that it was worked out from. */
function taxBasis(find: Uploads, id: string): string {
  const row = find('payments', id);
  const invoice = find('documents', row?.documentId ?? '');
  return [row?.tax, row?.amount, invoice?.tax, invoice?.total].join();
}

/** Where one history corrected a credit or its invoice unknown to the other, works out the credits' tax again. */
export function settleCreditTax(
  state: EndState,
  uploads: Uploads,
  currency: string,
): void {
  const stored: Uploads = (resource, id) => state.stored(resource, id);
  const merged: Uploads = (resource, id) => state.get(resource, id);
  const onDevice: Uploads = (resource, id) =>
    uploads(resource, id) ?? stored(resource, id);
  const isMixed = ({ id }: Payment): boolean =>
    [stored, onDevice].every(
      (history) => taxBasis(history, id) !== taxBasis(merged, id),
    );

  const taxed = state.all('payments').filter(({ tax }) => tax !== null);
  for (const [id, rows] of groupBy(taxed, (row) => row.documentId)) {
    const invoice = state.get('documents', id ?? '');
    if (!invoice || !rows.some(isMixed)) continue;
    for (const row of retaxed(rows, invoice, currencyDigits(currency)))
      state.set('payments', row.id, row);
  }
}
