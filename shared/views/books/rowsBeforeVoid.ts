import { later } from '../../helpers/dates/day';
import { DEFAULTS } from '../../model/fillFields';
import type { BillingDocument, Payment } from '../../model/records/types';
import { voidedOn, type BookTerms } from './BookRecords';

/**
 * Voiding makes an invoice's payments into held money, with their dates. These rows, which only the
 * books have, use that money on the invoice as it came and hand it back on the day of the voiding.
 * They move no cash, and keep the tax and the debts of earlier periods as they were.
 */
export function rowsBeforeVoid(
  invoice: BillingDocument,
  terms: BookTerms,
): Payment[] {
  const { id, customerId, updatedAt, paidBeforeVoid } = invoice;
  const voided = paidBeforeVoid.length > 0 && voidedOn(invoice, terms);
  if (!voided) return [];
  return paidBeforeVoid.flatMap((paid, place) => {
    const used: Payment = {
      ...DEFAULTS.payments,
      ...paid,
      id: `${id} ${place}`,
      createdAt: updatedAt,
      updatedAt,
      customerId,
      documentId: id,
      fromHeld: true,
      method: 'other',
    };
    const date = later(paid.date, voided);
    return [
      used,
      { ...used, id: `${used.id} back`, date, amount: -paid.amount },
    ];
  });
}

export const isHandedBack = ({ amount }: Payment): boolean => amount < 0;
