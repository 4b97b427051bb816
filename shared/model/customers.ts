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
    notes: { ...field.longText, default: '' },
    contacts: { ...contacts, default: [] },
    /** Set while the customer is hidden. */
    deletedAt: { ...field.orNull(field.instant), setBy: 'update' },
    importId: field.importId,
  },
} as const satisfies Model;
