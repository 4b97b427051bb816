import { z } from 'zod';
import { LIMITS } from '../helpers/limits';
import { isCurrency } from '../helpers/money/currency';
import { THEMES } from './records/kinds';
import * as check from '../helpers/input/fields';
import * as pay from '../helpers/input/payDetails';
import type { Model } from './Field';
import * as field from './fieldTypes';

const LEAD_RANGE = 'A lead time is whole minutes, up to a year.';
const leads = field.fieldOf(
  'json',
  check
    .listOf(
      z.int(LEAD_RANGE).min(0, LEAD_RANGE).max(LIMITS.leadMinutes, LEAD_RANGE),
      LIMITS.reminderLeads,
      'lead times',
    )
    .transform((minutes) => [...new Set(minutes)]),
);

const currency = field.fieldOf(
  'text',
  check.shortText
    .toUpperCase()
    .refine(isCurrency, 'Use an ISO 4217 code, such as USD.'),
);

const restores = field.listOf(
  {
    id: field.id,
    /** The account's last write in the backup. */
    backupSequence: { ...field.count, kind: 'wideInteger' },
    /** The owner wants the backup as it was, so devices put nothing back. */
    rollsBack: field.flag,
  },
  { max: 1000, noun: 'restores' },
);

export const account = {
  noun: 'settings',
  fields: {
    ...field.baseFields,
    email: { ...field.email, setBy: 'rules' },
    businessName: { ...field.shortText, default: '' },
    businessAddress: { ...field.longText, default: '' },
    businessPhone: { ...field.shortText, default: '' },
    businessEmail: { ...field.email, default: '' },
    taxId: { ...field.shortText, default: '' },
    /** Such as Tax invoice. While it is empty, an invoice is headed Invoice. */
    invoiceHeading: { ...field.shortText, default: '' },
    /** A new document takes these as its own terms. */
    invoiceTerms: { ...field.longText, default: '' },
    quotationTerms: { ...field.longText, default: '' },
    /** `{amount}` and `{number}` in it are filled in for each invoice. */
    payLink: { ...field.fieldOf('text', pay.payLink), default: '' },
    iban: { ...field.fieldOf('text', pay.iban), default: '' },
    bic: { ...field.fieldOf('text', pay.bic), default: '' },
    upiId: { ...field.fieldOf('text', pay.upiId), default: '' },
    paymentInstructions: { ...field.longText, default: '' },
    currency: { ...currency, default: 'USD' },
    currencyConfirmed: { ...field.flag, default: false, setBy: 'rules' },
    defaultTaxRate: { ...field.taxRate, default: 0 },
    /** What a new order takes as its `taxIncluded`. */
    pricesIncludeTax: { ...field.flag, default: false },
    /** What papers call the tax, such as VAT or GST. */
    taxName: { ...field.name('The name of the tax'), default: 'Tax' },
    /** Minutes before an event. */
    reminderLeads: { ...leads, default: [1440, 120] },
    /** Minutes before 09:00 on a due or valid-until date. */
    dueReminderLeads: { ...leads, default: [4320] },
    theme: { ...field.oneOf(THEMES), default: 'system' },
    /** Every restore in this account's past, oldest first. It tells where a device's history and the backend's part. */
    restores: { ...restores, default: [], setBy: 'rules' },
  },
} as const satisfies Model;
