import { daysBetween, type Day } from '@pbm/shared/helpers/dates/day';
import {
  documentStatusLabel,
  invoiceBalance,
} from '@pbm/shared/rules/documents/invoiceBalance';
import { overdueOf } from '@pbm/shared/rules/documents/invoiceDues';
import { isExpired } from '@pbm/shared/rules/documents/quotations';
import type { DocumentStatus } from '@pbm/shared/model/records/kinds';
import type { BillingDocument, Payment } from '@pbm/shared/model/records/types';
import { countOf } from '@pbm/shared/helpers/countOf';
import type { Tone } from '@/theme/palettes';
import type { Badges } from '../ui/Badge';

const TONES: Record<DocumentStatus, Tone> = {
  draft: 'muted',
  sent: 'brand',
  accepted: 'success',
  declined: 'muted',
  partially_paid: 'warning',
  paid: 'success',
  void: 'muted',
};

export const daysLate = (dueDate: Day, today: Day): string =>
  countOf(daysBetween(dueDate, today), 'day');

/** `rows` are the document's own. */
export function documentBadges(
  document: BillingDocument,
  rows: readonly Payment[],
  today: Day,
): Badges {
  const overdue = overdueOf(document, rows, today);
  const expired = isExpired(document, today);
  return [
    !(expired && document.status === 'sent') && {
      label: documentStatusLabel(document, invoiceBalance(document, rows)),
      tone: TONES[document.status],
    },
    expired && { label: 'Expired', tone: 'warning' },
    overdue !== null && {
      label: `${daysLate(overdue.since, today)} overdue`,
      tone: 'danger',
    },
  ];
}
