import type { Fields } from './Field';
import * as field from './fieldTypes';

/** What the lines of an order and of a document have in common. */
export const lineFields = {
  id: field.itemId,
  description: field.requiredText('Description'),
  qty: field.quantity,
  unitPrice: field.amount,
} as const satisfies Fields;
