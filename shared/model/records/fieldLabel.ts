import { asWords } from '../../helpers/asWords';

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
  taxId: 'Tax number',
  deletedAt: 'Hidden',
  assignedLineIds: 'Lines covered',
};

export const fieldLabel = (name: string): string =>
  LABELS[name] ?? asWords(name);
