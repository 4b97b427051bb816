import { z } from 'zod';
import { LIMITS } from '../helpers/limits';
import { DOCUMENT_KINDS, DOCUMENT_STATUSES } from './records/kinds';
import * as check from '../helpers/input/fields';
import type { Model } from './Field';
import * as field from './fieldTypes';
import { lineFields } from './lineFields';

const party = field.fieldOf(
  'text',
  z.union(
    [z.enum(['customer', 'other']), check.id],
    "Give customer, other, or a contact's id.",
  ),
);

const billTo = field.objectOf({
  name: field.name('Name'),
  address: field.textOrNull(field.longText),
  taxId: field.textOrNull(field.shortText),
  /** Who that is, whatever they are called later. Older documents have none: read it with `partyOf`. */
  party: field.orNull(party),
});

const lines = field.listOf(
  {
    ...lineFields,
    /** Small print beneath the line, such as what a package holds. */
    contents: { ...field.longText, default: '' },
  },
  { max: LIMITS.lines, noun: 'lines', ifEmpty: 'Add at least one line.' },
);

const instalments = field.listOf(
  {
    id: field.itemId,
    dueDate: field.day,
    amount: field.fieldOf(
      'amount',
      check.amount.refine((value) => value > 0, 'This must be above 0.'),
    ),
  },
  { max: 60, noun: 'instalments' },
);

/** What a sent paper keeps of the settings. */
const letterhead = field.objectOf({
  businessName: field.shortText,
  businessAddress: field.longText,
  taxId: field.shortText,
  taxName: field.shortText,
  invoiceHeading: { ...field.shortText, default: '' },
});

const paidBeforeVoid = field.listOf(
  {
    date: field.day,
    amount: field.amount,
    undated: { ...field.flag, default: false },
  },
  { max: LIMITS.batchWrites, noun: 'payments' },
);

/** Quotations and invoices. */
export const documents = {
  noun: 'invoice or quotation',
  fields: {
    ...field.baseFields,
    kind: { ...field.oneOf(DOCUMENT_KINDS), setBy: 'create' },
    /** Null until the backend has stored the document. */
    number: { ...field.orNull(field.shortText), setBy: 'rules' },
    status: {
      ...field.oneOf(DOCUMENT_STATUSES),
      default: 'draft',
      setBy: 'update',
      steps: true,
    },
    customerId: { ...field.linkTo('customers', 'remove'), setBy: 'rules' },
    /** An update can only give one to an invoice that has none. */
    orderId: field.orNull(field.linkTo('orders', 'unlink')),
    orderTitle: { ...field.shortText, setBy: 'rules' },
    sourceQuotationId: { ...field.orNull(field.id), setBy: 'create' },
    issueDate: field.day,
    /** For a quotation, the day it is valid until. */
    dueDate: field.day,
    lines,
    discount: { ...field.amount, default: 0 },
    taxRate: { ...field.taxRate, optional: true },
    taxIncluded: { ...field.flag, optional: true, earlier: false },
    total: { ...field.amount, setBy: 'rules' },
    /** The part of `total` that is tax. */
    tax: { ...field.amount, setBy: 'rules', earlier: 0 },
    /** What falls due early, by date. The rest is due on `dueDate`. */
    instalments: { ...instalments, optional: true, earlier: [] },
    notes: { ...field.longText, optional: true, earlier: '' },
    /** Left out, it takes the account's terms for its kind. */
    terms: { ...field.longText, optional: true, earlier: '' },
    /** The client's own, such as a purchase order. */
    reference: {
      kind: 'text',
      schema: check.orNull(check.shortText),
      nullable: true,
      optional: true,
      earlier: null,
    },
    sentAt: { ...field.orNull(field.instant), setBy: 'rules' },
    billTo: { ...billTo, optional: true },
    /** True once `billTo` no longer follows the customer. */
    billToFixed: { ...field.flag, setBy: 'rules' },
    /** The details as they were when the document was sent. From then on `orderTitle` stays too. */
    issued: { ...field.orNull(letterhead), setBy: 'rules' },
    /** Setting this takes `issued` and `orderTitle` afresh. */
    refreshedAt: { ...field.orNull(field.instant), setBy: 'update' },
    /** What voiding moved from this invoice to held money, so that earlier books still have it as paid. */
    paidBeforeVoid: { ...paidBeforeVoid, default: [], setBy: 'update' },
    /** An opening balance. It counts as billed, and never as sales. */
    broughtForward: { ...field.flag, default: false, setBy: 'rules' },
    importId: field.importId,
  },
} as const satisfies Model;
