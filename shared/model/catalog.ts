import { CATALOG_TYPES, DELIVERABLE_KINDS } from './records/kinds';
import type { Model } from './Field';
import * as field from './fieldTypes';

export const catalog = {
  noun: 'catalogue item',
  fields: {
    ...field.baseFields,
    type: field.oneOf(CATALOG_TYPES),
    kind: field.orNull(field.oneOf(DELIVERABLE_KINDS)),
    name: field.name('Name'),
    price: field.amount,
    cost: { ...field.amount, default: 0 },
    archived: { ...field.flag, default: false },
  },
} as const satisfies Model;
