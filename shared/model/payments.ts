import { PAYMENT_KINDS, PAYMENT_METHODS } from './records/kinds';
import * as check from '../helpers/input/fields';
import type { Model } from './Field';
import * as field from './fieldTypes';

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
    importId: field.importId,
  },
} as const satisfies Model;
