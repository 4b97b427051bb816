import { daysBetween, type Day } from '@pbm/shared/dates/day';
import {
  documentStatusLabel,
  isOverdue,
  type InvoiceBalance,
} from '@pbm/shared/documents/invoiceBalance';
import type { DocumentStatus } from '@pbm/shared/records/kinds';
import type { BillingDocument } from '@pbm/shared/records/types';
import { countOf } from '@pbm/shared/text/countOf';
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

export const documentBadges = (
  document: BillingDocument,
  balance: InvoiceBalance,
  today: Day,
): Badges => [
  {
    label: documentStatusLabel(document, balance),
    tone: TONES[document.status],
  },
  isOverdue(document, today) && {
    label: `${daysLate(document.dueDate, today)} overdue`,
    tone: 'danger',
  },
];
