import type { Model } from './Field';
import * as field from './fieldTypes';

const contacts = field.listOf(
  {
    id: field.itemId,
    name: field.name('Name'),
    role: field.textOrNull(field.shortText),
    phone: field.textOrNull(field.shortText),
    email: field.textOrNull(field.email),
  },
  { max: 100, noun: 'contacts' },
);

export const customers = {
  noun: 'customer',
  fields: {
    ...field.baseFields,
    name: field.name('Name'),
    phone: field.textOrNull(field.shortText),
    email: field.textOrNull(field.email),
    address: field.textOrNull(field.longText),
    /** A company's tax number, which its new invoices and quotations bear. */
    taxId: field.textOrNull(field.shortText),
    notes: { ...field.longText, default: '' },
    contacts: { ...contacts, default: [] },
    /** Set while the customer is hidden, and once they are merged. */
    deletedAt: { ...field.orNull(field.instant), setBy: 'update' },
    /** The customer who has taken over this one's records. Setting it is the merge, which is final. */
    mergedInto: {
      ...field.orNull(field.linkTo('customers', 'remove')),
      setBy: 'update',
      steps: true,
    },
    importId: field.importId,
  },
} as const satisfies Model;
