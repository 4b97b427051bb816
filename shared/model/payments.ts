import { PAYMENT_KINDS, PAYMENT_METHODS } from '../records/kinds';
import * as check from '../schemas/fields';
import type { Model } from './Field';
import * as field from './fieldTypes';

/** Payments, refunds and credits. */
export const payments = {
  noun: 'payment',
  fields: {
    ...field.baseFields,
    customerId: { ...field.linkTo('customers', 'remove'), setBy: 'rules' },
    documentId: { ...field.linkTo('documents', 'remove'), setBy: 'create' },
    kind: { ...field.oneOf(PAYMENT_KINDS), default: 'payment' },
    amount: field.fieldOf(
      'amount',
      check.amount.refine((value) => value > 0, 'This must be above 0.'),
    ),
    date: field.day,
    method: { ...field.oneOf(PAYMENT_METHODS), optional: true },
    reference: field.textOrNull(field.shortText),
    /** On a refund: the amount is no longer owed either. */
    credited: { ...field.flag, default: false },
  },
} as const satisfies Model;
