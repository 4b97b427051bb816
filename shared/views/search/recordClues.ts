import type { MoneyRecords } from '../../rules/standing/customerFigures';

/** Something in a customer's records that a bank line or a message may quote. */
export type Clue = [label: string, text: string];

export const NUMBER_LABELS = {
  invoice: 'Invoice',
  quotation: 'Quotation',
  creditNote: 'Credit note',
};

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
  for (const { number, reference, paidBy } of payments) {
    add(NUMBER_LABELS.creditNote, number);
    add('Reference', reference);
    add('Paid by', paidBy);
  }
  for (const { billTo, reference, orderTitle } of documents) {
    add('Billed to', billTo.name);
    add('Tax number', billTo.taxId);
    add('Reference', reference);
    add('Order', orderTitle);
  }
  for (const { title, events } of orders) {
    add('Order', title);
    for (const { location } of events) add('Venue', location);
  }
  return [...clues.values()];
}
