import { LIMITS } from '../limits';
import { DOCUMENT_KINDS, DOCUMENT_STATUSES } from '../records/kinds';
import type { Model } from './Field';
import * as field from './fieldTypes';
import { lineFields } from './lineFields';

const billTo = field.objectOf({
  name: field.name('Name'),
  address: field.textOrNull(field.longText),
});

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
    lines: field.listOf(lineFields, {
      max: LIMITS.lines,
      noun: 'lines',
      ifEmpty: 'Add at least one line.',
    }),
    discount: { ...field.amount, default: 0 },
    taxRate: { ...field.taxRate, optional: true },
    total: { ...field.amount, setBy: 'rules' },
    notes: { ...field.longText, default: '' },
    sentAt: { ...field.orNull(field.instant), setBy: 'rules' },
    billTo: { ...billTo, optional: true },
    /** True once `billTo` no longer follows the customer. */
    billToFixed: { ...field.flag, setBy: 'rules' },
  },
} as const satisfies Model;
