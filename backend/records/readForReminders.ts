import { dayIn } from '@pbm/shared/rules/orders/shootTimes';
import type { Instant } from '@pbm/shared/helpers/dates/day';
import { rowsByInvoice } from '@pbm/shared/rules/standing/customerFigures';
import type { ReminderSources } from '@pbm/shared/views/calendar/deriveReminders';
import { sql } from 'drizzle-orm';
import type { AccountRecords } from './AccountRecords';

const eachOnce = <T extends { id: string }>(records: T[]): T[] => [
  ...new Map(records.map((record) => [record.id, record])).values(),
];

/** No reminder comes after its shoot or its due day, so only records with a date ahead are read, and what bears on them. */
export async function readForReminders(
  stored: AccountRecords,
  now: Instant,
  timeZone: string,
): Promise<ReminderSources> {
  const withShoots = await stored.all(
    'orders',
    sql`jsonb_path_exists(events, '$[*] ? (@.startsAt >= $now)', ${JSON.stringify({ now })}::text::jsonb)`,
  );
  const due = await stored.all(
    'documents',
    sql`"dueDate" >= ${dayIn(now, timeZone)}`,
  );
  // A quotation's order, and that order's invoices, tell whether it is still open.
  const quoted = due
    .filter(({ kind }) => kind === 'quotation')
    .flatMap(({ orderId }) => orderId ?? []);
  const orders = await stored.where('orders', 'id', quoted);
  const siblings = await stored.where('documents', 'orderId', quoted);
  const rows = rowsByInvoice(
    await stored.where(
      'payments',
      'documentId',
      due.map(({ id }) => id),
    ),
  );
  return {
    user: stored.user,
    orders: eachOnce([...withShoots, ...orders]),
    documents: eachOnce([...due, ...siblings]),
    rowsOf: (id) => rows.get(id) ?? [],
    now,
    timeZone,
  };
}
