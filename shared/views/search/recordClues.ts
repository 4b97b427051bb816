import type { MoneyRecords } from '../../rules/standing/customerFigures';

/** Something in a customer's records that a bank line or a message may quote. */
export type Clue = [label: string, text: string];

const NUMBER_LABELS = { invoice: 'Invoice', quotation: 'Quotation' };

/** Each text once, under the first label that it has. */
export function recordClues({
  orders,
  documents,
  payments,
}: MoneyRecords): Clue[] {
  const clues = new Map<string, Clue>();
  const add = (label: string, text: string | null): void => {
    if (text && !clues.has(text)) clues.set(text, [label, text]);
  };
  for (const { kind, number } of documents) add(NUMBER_LABELS[kind], number);
  for (const { reference, paidBy } of payments) {
    add('Reference', reference);
    add('Paid by', paidBy);
  }
  for (const { billTo } of documents) add('Billed to', billTo.name);
  for (const { events } of orders) {
    for (const { location } of events) add('Venue', location);
  }
  return [...clues.values()];
}
