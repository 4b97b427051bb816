import type { BillingDocument } from '../../model/records/types';

// So many fit in the 50 characters of a UPI note, and keep a link's QR code easy to scan.
const MOST_NUMBERS = 3;

/** What a client quotes when paying these invoices: the first few numbers, and how many more there are. */
export function payReference(
  invoices: readonly Pick<BillingDocument, 'number'>[],
): string {
  const numbers = [...new Set(invoices.flatMap(({ number }) => number ?? []))];
  const named = numbers.sort().slice(0, MOST_NUMBERS).join(' ');
  const more = numbers.length - MOST_NUMBERS;
  return more > 0 ? `${named} +${more}` : named;
}
