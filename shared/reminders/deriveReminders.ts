import {
  compareText,
  DAY_MS,
  toInstant,
  utcDay,
  type Instant,
} from '../dates/day';
import { formatDay } from '../dates/formatDate';
import { zoneClock, type ZoneClock } from '../dates/zoneClock';
import { isAwaitingPayment } from '../documents/invoiceBalance';
import { openDueDates, type RowsOf } from '../documents/invoiceDues';
import { KIND_LABELS } from '../records/labels';
import type { BillingDocument, Order, User } from '../records/types';
import { joinDetails } from '../text/joinDetails';
import type { Reminder } from './Reminder';

export interface ReminderSources {
  user: User;
  orders: readonly Order[];
  documents: readonly BillingDocument[];
  rowsOf: RowsOf;
  now: Instant;
  /** An IANA name. An unknown one throws a RangeError. */
  timeZone: string;
  /** For the time of day in an event's reminder. */
  locale?: string;
}

const MINUTE_MS = 60_000;
const DUE_HOUR_MS = 9 * 60 * MINUTE_MS;

/** The leads that are still to come, each with its moment. */
function firings(
  { now }: ReminderSources,
  clock: ZoneClock,
  target: number,
  leads: readonly number[],
): { lead: number; fireAt: Instant }[] {
  return leads
    .map((lead) => {
      const span = lead * MINUTE_MS;
      // Whole days keep their local hour when the clocks change in between.
      const moment =
        span > 0 && span % DAY_MS === 0
          ? clock.toMoment(clock.toWall(target) - span)
          : target - span;
      return { lead, fireAt: toInstant(moment) };
    })
    .filter(({ fireAt }) => fireAt > now);
}

function eventReminders(
  sources: ReminderSources,
  clock: ZoneClock,
): Reminder[] {
  const { user, orders, now, timeZone, locale = 'en-GB' } = sources;
  const time = new Intl.DateTimeFormat(locale, {
    timeZone,
    hour: 'numeric',
    minute: '2-digit',
  });
  const reminders: Reminder[] = [];
  for (const order of orders) {
    if (order.status === 'cancelled') continue;
    for (const event of order.events) {
      if (event.startsAt <= now) continue;
      const start = Date.parse(event.startsAt);
      const day = formatDay(utcDay(toInstant(clock.toWall(start))));
      const when = `${day}, ${time.format(start)}`;
      const due = firings(sources, clock, start, user.reminderLeads);
      for (const { lead, fireAt } of due) {
        reminders.push({
          // An event's id is unique only within its order.
          id: `event:${order.id}:${event.id}:${lead}`,
          ownerId: user.id,
          targetType: 'event',
          targetId: event.id,
          fireAt,
          sent: false,
          title: order.title,
          body: joinDetails(event.type, when, event.location),
          orderId: order.id,
          documentId: null,
        });
      }
    }
  }
  return reminders;
}

/** Drafts too, since their date passes all the same. Money is still owed on a cancelled order, but no reply is. */
function isOpen(document: BillingDocument, cancelled: Set<unknown>): boolean {
  const { kind, status, orderId } = document;
  return kind === 'invoice'
    ? status === 'draft' || isAwaitingPayment(document)
    : (status === 'draft' || status === 'sent') && !cancelled.has(orderId);
}

function documentReminders(
  sources: ReminderSources,
  clock: ZoneClock,
): Reminder[] {
  const { user, orders, documents, rowsOf, now } = sources;
  const today = utcDay(toInstant(clock.toWall(Date.parse(now))));
  const cancelled = new Set(
    orders.filter(({ status }) => status === 'cancelled').map(({ id }) => id),
  );
  return documents
    .filter((each) => each.dueDate >= today && isOpen(each, cancelled))
    .flatMap((document) =>
      (document.kind === 'invoice'
        ? openDueDates(document, rowsOf)
        : [document.dueDate]
      ).map((dueDate) => ({ document, dueDate })),
    )
    .flatMap(({ document, dueDate }) => {
      const { id, kind, number, status } = document;
      const isEarly = dueDate !== document.dueDate;
      const [targetType, verb] =
        kind === 'invoice'
          ? ([
              'invoice_due',
              isEarly ? 'has an instalment due on' : 'is due on',
            ] as const)
          : (['quotation_expiry', 'is valid until'] as const);
      const name = [KIND_LABELS[kind], number].filter(Boolean).join(' ');
      const target = clock.toMoment(Date.parse(dueDate) + DUE_HOUR_MS);
      return firings(sources, clock, target, user.dueReminderLeads).map(
        ({ lead, fireAt }): Reminder => ({
          id: `${targetType}:${id}:${lead}${isEarly ? `:${dueDate}` : ''}`,
          ownerId: user.id,
          targetType,
          targetId: id,
          fireAt,
          sent: false,
          title: `${name} ${verb} ${formatDay(dueDate)}`,
          body: joinDetails(
            status === 'draft' ? 'Not sent' : null,
            document.billTo.name,
            document.orderTitle,
          ),
          orderId: null,
          documentId: id,
        }),
      );
    });
}

/** Every reminder that is still to come, soonest first. */
export function deriveReminders(sources: ReminderSources): Reminder[] {
  const clock = zoneClock(sources.timeZone);
  return eventReminders(sources, clock)
    .concat(documentReminders(sources, clock))
    .sort((a, b) => compareText(a.fireAt, b.fireAt) || compareText(a.id, b.id));
}
