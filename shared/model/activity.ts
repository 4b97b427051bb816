import { z } from 'zod';
import { DOCUMENT_KINDS, PAYMENT_KINDS } from './records/kinds';
import * as check from '../helpers/input/fields';
import { LIMITS } from '../helpers/limits';
import type { Model } from './Field';
import * as field from './fieldTypes';

/** What a user does outside the records, so that only a client can report it. */
const REPORTED_KINDS = ['shared', 'reminded'] as const;
const PAPERS = [...DOCUMENT_KINDS, 'receipt', 'statement'] as const;

const ACTIVITY_KINDS = [
  ...REPORTED_KINDS,
  'edited',
  'voided',
  'deleted',
  'moved',
  'merged',
  'lost',
] as const;
const SUBJECTS = [
  ...PAPERS,
  ...PAYMENT_KINDS,
  'order',
  'shoot',
  'customer',
  'note',
  'expense',
] as const;

const byRules = { setBy: 'rules' } as const;
const idOrNull = { ...field.orNull(field.id), ...byRules } as const;
// It can join several of a record's texts.
const anyText = field.orNull(
  field.fieldOf('text', z.string().max(LIMITS.bodyBytes)),
);

// Not an amount field, which would be rounded and relabelled when the account changes its currency.
const decimalText = field.fieldOf(
  'text',
  z
    .string('Give the amount as text, such as "120.50".')
    .regex(/^\d{1,12}(\.\d{1,3})?$/, 'Give an amount such as "120.50".'),
);

const differences = field.listOf(
  {
    label: field.shortText,
    /** The line or contact that the value belongs to. */
    item: anyText,
    /** How `from` and `to` read. Null stands for no value. */
    form: field.oneOf(['text', 'words', 'amount', 'day', 'instant']),
    from: anyText,
    to: anyText,
    /** The zones in which two instants read, where they have any. */
    fromZone: anyText,
    toZone: anyText,
  },
  { max: 10_000, noun: 'differences' },
);

/** The same in the lines of all the rows that one save changed. `amount` is what had been sent before it. */
const transfer = field.objectOf({
  id: field.id,
  amount: decimalText,
  changedAt: field.instant,
});

/**
 * The change lines of a customer's history. Each holds all that it needs to be read,
 * since the records that it names may change or go. `createdAt` is when it happened.
 */
export const activity = {
  noun: 'change line',
  isTrace: true,
  fields: {
    ...field.baseFields,
    kind: {
      ...field.oneOf(ACTIVITY_KINDS),
      atCreation: check.oneOf(REPORTED_KINDS),
      setBy: 'create',
    },
    subject: {
      ...field.oneOf(SUBJECTS),
      atCreation: check.oneOf(PAPERS),
      setBy: 'create',
    },
    /** A receipt's is its money row, a statement's its customer or order, and a shoot's its order. */
    recordId: { ...field.id, setBy: 'create' },
    /** Null for an expense, and where the line only accounts for the number of a deleted customer's document. */
    customerId: {
      ...field.orNull(field.linkTo('customers', 'remove')),
      ...byRules,
    },
    orderId: idOrNull,
    documentId: idOrNull,
    /** The invoice that a money row has left. */
    formerDocumentId: idOrNull,
    /** The document's, or that of the money row's invoice. */
    number: { ...anyText, ...byRules },
    /** An order's title, a customer's name, an expense's category or a credit note's number. */
    name: { ...anyText, ...byRules },
    /** A document's issue date, or a money row's date. */
    date: { ...field.orNull(field.day), ...byRules },
    /** A total, a money row's amount, or what a reminder asked for. */
    amount: { ...field.orNull(decimalText), setBy: 'create' },
    /** The transfer that a money row was part of. */
    transfer: { ...field.orNull(transfer), ...byRules },
    currency: { ...field.shortText, ...byRules },
    differences: { ...differences, default: [], ...byRules },
  },
} as const satisfies Model;
