import { joinDetails } from '@pbm/shared/helpers/joinDetails';
import { sql } from 'drizzle-orm';
import { ICalCalendar, ICalEventStatus } from 'ical-generator';
import type { AccountRecords } from '../records/AccountRecords';

const REFRESH_SECONDS = 60 * 60;

// The format allows no control character, and the library does not escape a calendar's name.
const oneLine = (text: string): string => text.replace(/\p{Cc}+/gu, ' ');

/** Every shoot that is not cancelled. Calendar services keep a copy, so it says nothing of money or notes. */
export async function shootsCalendar(
  records: AccountRecords,
): Promise<ICalCalendar> {
  const { businessName, reminderLeads } = records.user;
  const orders = await records.all(
    'orders',
    sql`status <> 'cancelled' and events <> '[]'`,
  );
  const customers = await records.all('customers');
  const names = new Map(customers.map(({ id, name }) => [id, name]));
  return new ICalCalendar({
    name: oneLine(joinDetails('Shoots', businessName)),
    prodId: '//Photographer Business Manager//Shoots//EN',
    ttl: REFRESH_SECONDS,
    events: orders.flatMap((order) =>
      order.events.map((event) => ({
        // An event's id is unique only within its order.
        id: `${order.id}.${event.id}`,
        stamp: order.updatedAt,
        start: event.startsAt,
        end: event.endsAt,
        summary: oneLine(
          joinDetails(order.title, event.type, names.get(order.customerId)),
        ),
        location: oneLine(event.location) || null,
        status:
          order.status === 'enquiry'
            ? ICalEventStatus.TENTATIVE
            : ICalEventStatus.CONFIRMED,
        alarms: reminderLeads.map((minutes) => ({ trigger: minutes * 60 })),
      })),
    ),
  });
}
