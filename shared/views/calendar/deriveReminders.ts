import { shootsAhead } from './eventsIn';
import {
  dayIn,
  formatTimeIn,
  withZoneNamed,
} from '../../rules/orders/shootTimes';
import {
  compareText,
  DAY_MS,
  toInstant,
  type Day,
  type Instant,
} from '../../helpers/dates/day';
import { formatDay } from '../../helpers/dates/formatDate';
import {
  isTimeZone,
  zoneClock,
  type ZoneClock,
} from '../../helpers/dates/zoneClock';
import { isAwaitingPayment } from '../../rules/documents/invoiceBalance';
import { openDueDates, type RowsOf } from '../../rules/documents/invoiceDues';
import { openQuotations } from '../../rules/documents/openQuotations';
import { KIND_LABELS } from '../../model/records/labels';
import type { BillingDocument, Order, User } from '../../model/records/types';
import { joinDetails } from '../../helpers/joinDetails';
import type { Reminder } from './Reminder';

export interface ReminderSources {
  user: User;
  orders: readonly Order[];
  documents: readonly BillingDocument[];
  rowsOf: RowsOf;
  now: Instant;
  /** The reader's zone, as an IANA name. An unknown one throws a RangeError. */
  timeZone: string;
  /** For the time of day in an event's reminder. */
  locale?: string;
}

const MINUTE_MS = 60_000;
const DUE_HOUR_MS = 9 * 60 * MINUTE_MS;

interface Firing {
  lead: number;
  fireAt: Instant;
}

function firings(
  clock: ZoneClock,
  target: number,
  leads: readonly number[],
): Firing[] {
  return leads.map((lead) => {
    const span = lead * MINUTE_MS;
    // Whole days keep their local hour when the clocks change in between.
    const moment =
      span > 0 && span % DAY_MS === 0
        ? clock.toMoment(clock.toWall(target) - span)
        : target - span;
    return { lead, fireAt: toInstant(moment) };
  });
}

function eventReminders(sources: ReminderSources): Reminder[] {
  const { user, orders, now, timeZone, locale = 'en-GB' } = sources;
  const reader = { locale, timeZone };
  return shootsAhead(orders, now).flatMap(({ order, event }) => {
    const { startsAt } = event;
    const zone =
      event.timeZone && isTimeZone(event.timeZone) ? event.timeZone : timeZone;
    const day = formatDay(dayIn(startsAt, zone));
    const time = formatTimeIn(startsAt, zone, reader);
    const when = withZoneNamed(`${day}, ${time}`, zone, reader);
    return firings(
      zoneClock(zone),
      Date.parse(startsAt),
      user.reminderLeads,
    ).map(({ lead, fireAt }): Reminder => ({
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
    }));
  });
}

/** A document that was made, sent or edited too late for every lead is reminded on the day itself. */
function dueFirings(
  clock: ZoneClock,
  { updatedAt }: BillingDocument,
  dueDate: Day,
  leads: readonly number[],
): Firing[] {
  const target = clock.toMoment(Date.parse(dueDate) + DUE_HOUR_MS);
  const planned = firings(clock, target, leads);
  const wasTooLate =
    leads.length > 0 && planned.every(({ fireAt }) => fireAt <= updatedAt);
  return wasTooLate ? firings(clock, target, [0]) : planned;
}

/** Drafts too, since their date passes all the same. */
const isUnpaidInvoice = (document: BillingDocument): boolean =>
  document.kind === 'invoice' &&
  (document.status === 'draft' || isAwaitingPayment(document));

function documentReminders(sources: ReminderSources): Reminder[] {
  const { user, orders, documents, rowsOf, now, timeZone } = sources;
  const clock = zoneClock(timeZone);
  const today = dayIn(now, timeZone);
  return documents
    .filter(isUnpaidInvoice)
    .concat(openQuotations(documents, orders))
    .filter(({ dueDate }) => dueDate >= today)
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
      return dueFirings(clock, document, dueDate, user.dueReminderLeads).map(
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
  return eventReminders(sources)
    .concat(documentReminders(sources))
    .filter(({ fireAt }) => fireAt > sources.now)
    .sort((a, b) => compareText(a.fireAt, b.fireAt) || compareText(a.id, b.id));
}
