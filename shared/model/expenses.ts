import type { Model } from './Field';
import * as field from './fieldTypes';

export const expenses = {
  noun: 'expense',
  fields: {
    ...field.baseFields,
    orderId: field.orNull(field.linkTo('orders', 'unlink')),
    amount: field.amount,
    category: field.name('Category'),
    date: field.day,
    note: { ...field.longText, default: '' },
  },
} as const satisfies Model;
