import { fieldLabel } from '@pbm/shared/model/records/fieldLabel';
import { placeOfZone } from '@pbm/shared/rules/orders/shootTimes';
import { describeLeads } from '../settings/leadTimes';
import { LEAD_SETTINGS } from '../settings/LeadTimesSheet';

// Each field and value as its form says it. A key is the end of a path such as `orders.events.type`.

/** Any other field goes by `fieldLabel`. Null is for what no form shows. */
const LABELS: Partial<Record<string, string | null>> = {
  'orders.date': 'Order taken',
  'events.type': 'Event type',
  'events.startsAt': 'Start time',
  'events.endsAt': 'End time',
  'packages.items': 'Item',
  'events.assignedLineIds': 'Services at this event',
  'lines.unitCost': 'Your cost',
  'lines.catalogItemId': null,
  'items.catalogItemId': 'Item',
  fromPackage: 'Package',
  'packages.price': 'Package price',
  'documents.reference': 'Their reference',
  'billTo.address': 'Billing address',
  'billTo.taxId': 'Their tax number',
  'instalments.dueDate': 'Due on',
  sourceQuotationId: 'Quotation',
  refreshedAt: 'Refresh details',
  taxIncluded: 'Tax',
  credited: 'After the refund, this amount is',
  fromHeld: 'Held money',
  mergedInto: 'Merged into',
  expiresAt: 'Valid until',
  revokedAt: 'Revoked',
  businessAddress: 'Address',
  businessPhone: 'Phone',
  businessEmail: 'E-mail',
  paymentInstructions: 'Other instructions',
  invoiceTerms: 'Terms for invoices',
  quotationTerms: 'Terms for quotations',
  iban: 'IBAN',
  bic: 'BIC',
  upiId: 'UPI ID',
  pricesIncludeTax: 'Your prices',
  taxName: 'Name of the tax',
  reminderLeads: LEAD_SETTINGS.reminderLeads.title,
  dueReminderLeads: LEAD_SETTINGS.dueReminderLeads.title,
  id: null,
  lineId: null,
  recordId: null,
  transferId: null,
  party: null,
  image: null,
  paidBeforeVoid: null,
  priceConfirmed: null,
};

const either =
  (yes: string, no: string) =>
  (value: boolean): string =>
    value ? yes : no;

const VALUES: Partial<Record<string, (value: never) => string>> = {
  reminderLeads: describeLeads,
  dueReminderLeads: describeLeads,
  timeZone: placeOfZone,
  taxIncluded: either('In the prices', 'On top'),
  pricesIncludeTax: either('Tax included', 'Tax on top'),
  credited: either('No longer owed', 'Owed again'),
};

/** The entry for the longest end of `path` that has one. */
const entryFor = <T>(
  table: Partial<Record<string, T>>,
  path: readonly string[],
): T | undefined =>
  path
    .map((_, at) => table[path.slice(at).join('.')])
    .find((each) => each !== undefined);

export function labelAt(path: readonly string[]): string | null {
  const label = entryFor(LABELS, path);
  return label === undefined ? fieldLabel(path.at(-1) ?? '') : label;
}

/** Undefined where a value reads as others of its kind do. */
export const ownWords = (
  path: readonly string[],
  value: unknown,
): string | undefined => entryFor(VALUES, path)?.(value as never);
