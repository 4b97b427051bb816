// Any other field reads well enough by its name.
const LABELS: Partial<Record<string, string>> = {
  customerId: 'Customer',
  orderId: 'Order',
  documentId: 'Invoice',
  qty: 'Quantity',
  unitPrice: 'Price',
  unitCost: 'Cost',
  startsAt: 'Starts',
  endsAt: 'Ends',
  email: 'E-mail',
  deletedAt: 'Hidden',
  assignedLineIds: 'Lines covered',
};

/** `bank_transfer` or `dueDate` as it is written in a sentence's first place. */
export function asWords(name: string): string {
  const words = name.replace(/_|(?=[A-Z])/g, ' ').toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

export const fieldLabel = (name: string): string =>
  LABELS[name] ?? asWords(name);
