import { lastReminded } from '@pbm/shared/views/history/reminder';
import { daysBetween, localDay, type Day } from '@pbm/shared/helpers/dates/day';
import { countOf } from '@pbm/shared/helpers/countOf';
import type { Studio } from '@/sync/Studio';

/** When a customer was last reminded, of one invoice or of any. */
export function remindedWords(
  studio: Studio,
  today: Day,
  customerId: string,
  invoiceId?: string,
): string {
  const at = lastReminded(
    studio.list('activity', 'customerId', customerId),
    invoiceId,
  );
  if (!at) return 'Not reminded yet';
  const days = daysBetween(localDay(at), today);
  if (days <= 0) return 'Last reminded today';
  return `Last reminded ${days === 1 ? 'yesterday' : `${countOf(days, 'day')} ago`}`;
}
