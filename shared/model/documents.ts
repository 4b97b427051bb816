import { LIMITS } from '../helpers/limits';
import { DOCUMENT_KINDS, DOCUMENT_STATUSES } from './records/kinds';
import * as check from '../helpers/input/fields';
import type { Model } from './Field';
import * as field from './fieldTypes';
import { lineFields } from './lineFields';

const billTo = field.objectOf({
  name: field.name('Name'),
  address: field.textOrNull(field.longText),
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

const shoots = field.listOf(
  {
    type: field.shortText,
    startsAt: field.instant,
    timeZone: field.orNull(field.timeZone),
    location: field.longText,
  },
  { max: LIMITS.events, noun: 'events' },
);

/** How an invoice that bills only some of its order stands to the whole. */
const part = field.objectOf({
  bought: field.longText,
  agreed: field.amount,
  earlier: field.listOf(
    {
      number: field.orNull(field.shortText),
      issueDate: field.day,
      total: field.amount,
    },
    { max: LIMITS.lines, noun: 'invoices' },
  ),
});

/** What a paper takes from the settings and from its order. */
const paperDetails = field.objectOf({
  businessName: field.shortText,
  businessAddress: field.longText,
  taxId: field.shortText,
  taxName: field.shortText,
  shoots,
  part: field.orNull(part),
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
    orderId: {
      ...field.orNull(field.linkTo('orders', 'unlink')),
      setBy: 'create',
    },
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
    sentAt: { ...field.orNull(field.instant), setBy: 'rules' },
    billTo: { ...billTo, optional: true },
    /** True once `billTo` no longer follows the customer. */
    billToFixed: { ...field.flag, setBy: 'rules' },
    /** The details as they were when the document was sent. From then on `orderTitle` stays too. */
    issued: { ...field.orNull(paperDetails), setBy: 'rules' },
    /** Setting this takes `issued` and `orderTitle` afresh. */
    refreshedAt: { ...field.orNull(field.instant), setBy: 'update' },
    /** What voiding moved from this invoice to held money, so that earlier books still have it as paid. */
    paidBeforeVoid: { ...paidBeforeVoid, default: [], setBy: 'update' },
    /** An opening balance. It counts as billed, and never as sales. */
    broughtForward: { ...field.flag, default: false, setBy: 'rules' },
    importId: field.importId,
  },
} as const satisfies Model;
