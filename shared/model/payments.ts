import { z } from 'zod';
import { parseDecimal } from '../helpers/money/amount';
import { PAYMENT_KINDS, PAYMENT_METHODS } from './records/kinds';
import * as check from '../helpers/input/fields';
import type { Model } from './Field';
import * as field from './fieldTypes';

// The last of several credits can take back a cent of tax that rounding gave the others.
const signedAmount = field.fieldOf(
  'amount',
  check.shortText.transform(parseDecimal).pipe(z.int()),
);

const business = field.objectOf({
  businessName: field.shortText,
  businessAddress: field.longText,
  taxId: field.shortText,
  taxName: field.shortText,
});

/** Money rows: payments, refunds, credits and tips. */
export const payments = {
  noun: 'payment',
  fields: {
    ...field.baseFields,
    /** Left out, it is the invoice's. */
    customerId: {
      ...field.linkTo('customers', 'remove'),
      optional: true,
      setBy: 'create',
    },
    /** Null on a tip, and on money that is held or given back from what is held. */
    documentId: field.orNull(field.linkTo('documents', 'remove')),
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
    /** On an invoice's payment: it uses held money, so no cash moves. */
    fromHeld: { ...field.flag, default: false },
    /** Shared by the rows that came from one transfer. */
    transferId: field.orNull(field.id),
    /** Who sent the money, where that was not the invoice's payer. */
    paidBy: field.textOrNull(field.shortText),
    /** Imported without a date of its own. `date` only places it in the history, so it counts in no period. */
    undated: { ...field.flag, default: false, setBy: 'rules' },
    /** The number of its credit note. Null on other rows, on imported ones, and until the backend has stored it. */
    number: { ...field.orNull(field.shortText), setBy: 'rules' },
    /** On a credit note: the part of `amount` that is tax. */
    tax: { ...field.orNull(signedAmount), setBy: 'rules' },
    /** On a credit note: the business details of the day that it was made. */
    issued: { ...field.orNull(business), setBy: 'rules' },
    importId: field.importId,
  },
} as const satisfies Model;
