import { LIMITS } from '../helpers/limits';
import type { Model } from './Field';
import * as field from './fieldTypes';

export const packages = {
  noun: 'package',
  fields: {
    ...field.baseFields,
    name: field.name('Name'),
    price: field.amount,
    items: field.listOf(
      { catalogItemId: field.id, qty: field.quantity },
      { max: LIMITS.lines, noun: 'items', ifEmpty: 'Add at least one item.' },
    ),
    archived: { ...field.flag, default: false },
  },
} as const satisfies Model;
