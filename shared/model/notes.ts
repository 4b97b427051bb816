import type { Model } from './Field';
import * as field from './fieldTypes';

export const notes = {
  noun: 'note',
  fields: {
    ...field.baseFields,
    customerId: { ...field.linkTo('customers', 'remove'), setBy: 'create' },
    orderId: field.orNull(field.linkTo('orders', 'unlink')),
    date: field.day,
    text: field.requiredText('Text'),
  },
} as const satisfies Model;
