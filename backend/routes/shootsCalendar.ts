import type { Instant } from '@pbm/shared/helpers/dates/day';
import { joinDetails } from '@pbm/shared/helpers/joinDetails';
import { sql } from 'drizzle-orm';
import ICAL from 'ical.js';
import type { AccountRecords } from '../records/AccountRecords';

// A line may have 75 bytes, and the library does not count the space that starts a folded one.
ICAL.foldLength = 74;

function component(
  name: string,
  properties: Record<string, string | object | null>,
  parts: ICAL.Component[] = [],
): ICAL.Component {
  const made = new ICAL.Component(name);
  for (const [property, value] of Object.entries(properties)) {
    if (value) made.addPropertyWithValue(property, value);
  }
  for (const part of parts) made.addSubcomponent(part);
  return made;
}

// The format allows no control character.
const oneLine = (text: string): string => text.replace(/\p{Cc}+/gu, ' ');

const inUtc = (instant: Instant): ICAL.Time =>
  ICAL.Time.fromJSDate(new Date(instant), true);

/** Every shoot that is not cancelled. Calendar services keep a copy, so it says nothing of money or notes. */
export async function shootsCalendar(
  records: AccountRecords,
): Promise<ICAL.Component> {
  const { businessName, reminderLeads } = records.user;
  const orders = await records.all(
    'orders',
    sql`status <> 'cancelled' and events <> '[]'`,
  );
  const customers = await records.all('customers');
  const names = new Map(customers.map(({ id, name }) => [id, name]));

  const shoots = orders.flatMap((order) =>
    order.events.map((event) => {
      const summary = oneLine(
        joinDetails(order.title, event.type, names.get(order.customerId)),
      );
      const alarms = reminderLeads.map((minutes) =>
        component('valarm', {
          action: 'DISPLAY',
          description: summary,
          trigger: ICAL.Duration.fromSeconds(-minutes * 60),
        }),
      );
      const shoot = {
        // An event's id is unique only within its order.
        uid: `${order.id}.${event.id}`,
        dtstamp: inUtc(order.updatedAt),
        dtstart: inUtc(event.startsAt),
        dtend: event.endsAt && inUtc(event.endsAt),
        summary,
        location: oneLine(event.location),
        status: order.status === 'enquiry' ? 'TENTATIVE' : 'CONFIRMED',
      };
      return component('vevent', shoot, alarms);
    }),
  );
  const calendar = {
    version: '2.0',
    prodid: '-//Photographer Business Manager//Shoots//EN',
    'x-wr-calname': oneLine(joinDetails('Shoots', businessName)),
    'x-published-ttl': 'PT1H',
  };
  return component('vcalendar', calendar, shoots);
}
