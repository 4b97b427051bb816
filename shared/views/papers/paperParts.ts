import type { Day } from '../../helpers/dates/day';
import { formatDay } from '../../helpers/dates/formatDate';
import { numberLabel } from '../../model/records/labels';
import type { BillingDocument } from '../../model/records/types';
import type { Labelled, Sum, PaperPanel } from './PaperContent';

export const invoiceFacts = (invoice: BillingDocument): Labelled[] => [
  { label: 'For', value: invoice.orderTitle },
  {
    label: 'Invoice',
    value: `${numberLabel(invoice)} of ${formatDay(invoice.issueDate)}`,
  },
];

export const withdrawnRemark = (
  invoices: readonly BillingDocument[],
): Labelled => ({
  label: 'Void',
  value: invoices
    .filter(({ status }) => status === 'void')
    .map((each) => `Invoice ${numberLabel(each)} has since been withdrawn.`)
    .join('\n'),
});

/** How things stand today, where there is anything to say. */
export const panelsAsOf = (today: Day, sums: Sum[]): PaperPanel[] =>
  sums.length > 0 ? [{ heading: `As of ${formatDay(today)}`, sums }] : [];
