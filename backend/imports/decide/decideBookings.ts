import { sumBy, type Milli } from '@pbm/shared/helpers/money/amount';
import type { BillingDocument, Order } from '@pbm/shared/model/records/types';
import { isLiveInvoice } from '@pbm/shared/rules/documents/invoiceBalance';
import { agreedTotal } from '@pbm/shared/rules/orders/orderBilling';
import { HERE_ALREADY, LeftOut } from '../Findings';
import type { BookingEntry } from '../read/entries';
import { heldBefore, sumOf } from './listedAmounts';
import { nameKey } from './personKeys';
import type { Plan } from './Plan';
import {
  askWhichJob,
  LESS_PAID,
  Pairs,
  wantsUpdate,
  type Candidate,
} from './sameRecord';
import {
  dayOf,
  invoicesOn,
  titleOf,
  writeBooking,
  type Job,
} from './writeBooking';
import {
  describeBill,
  describeInvoice,
  endedMonthWarning,
  invoicesFor,
} from './writeInvoice';

type Keyed = BookingEntry & { key: string };

function withKey(plan: Plan, entry: BookingEntry): Keyed {
  const { person, number, shoot, bookedOn, dueDate, price, paid, status } =
    entry;
  const key = plan.keyOf(
    'booking',
    nameKey(person.name),
    number,
    shoot?.day,
    bookedOn,
    dueDate,
    price,
    paid,
    status,
  );
  return { ...entry, key };
}

const priceOf = (plan: Plan, order: Order): Milli =>
  agreedTotal(order, plan.records.list('documents', order.id), plan.user) ?? 0;

const paidOn = (plan: Plan, order: Order): Milli =>
  sumBy(invoicesOn(plan, order), (each) => plan.balanceOf(each).paid);

const describe = (plan: Plan, entry: BookingEntry): string =>
  `${describeBill(plan, titleOf(entry), entry.shoot?.day, entry.price, sumOf(entry.paid))}, ${entry.status}`;

const describeOrder = (plan: Plan, order: Order): string =>
  `${describeBill(plan, order.title, order.events[0] && dayOf(plan, order.events[0]), priceOf(plan, order), paidOn(plan, order))}, ${order.status}`;

function compare(plan: Plan, entry: Keyed, order: Order): Job {
  const invoices = invoicesOn(plan, order);
  const open = sumBy(invoices, (each) => plan.balanceOf(each).outstanding);
  if (
    entry.price > 0 &&
    entry.price < sumBy(invoices, ({ total }) => total) - open
  )
    throw new LeftOut(`More was paid on ${order.title} than this row's price.`);
  const more = sumOf(entry.paid) - paidOn(plan, order);
  const hasMovedOn =
    entry.status === 'cancelled' ||
    (entry.status === 'booked' && order.status === 'enquiry');
  const hasChanged =
    hasMovedOn ||
    (entry.price > 0 && entry.price !== priceOf(plan, order)) ||
    more > (open > 0 ? 0 : heldBefore(plan, order.customerId)) ||
    (entry.shoot !== null &&
      !order.events.some((each) => dayOf(plan, each) === entry.shoot?.day));
  const billed = entry.status === 'cancelled' ? sumOf(entry.paid) : entry.price;
  const warning = endedMonthWarning(
    plan,
    invoices.find((each) => plan.memory.isStandIn(each)),
    billed,
  );
  if (hasChanged && order.status !== 'cancelled')
    return wantsUpdate(
      plan,
      entry,
      describe(plan, entry),
      describeOrder(plan, order) + warning,
    )
      ? { order }
      : {};
  if (more < 0) plan.findings.notice(entry.row, LESS_PAID);
  throw new LeftOut(HERE_ALREADY);
}

/** An open order on another day may be this job, and so may invoices that have no order. */
function chooseJob(
  plan: Plan,
  entry: Keyed,
  customerId: string,
  free: Set<Order>,
): Job {
  const named = plan.numbers.findOwn(entry.number, customerId);
  if (named?.orderId)
    throw new LeftOut(`Invoice ${named.number} belongs to another order.`);
  if (named) return { invoices: [named] };
  const loose = invoicesFor(plan, customerId).filter(
    (each) =>
      entry.status !== 'enquiry' &&
      !each.orderId &&
      isLiveInvoice(each) &&
      !each.broughtForward,
  );
  const offer = (
    id: string,
    text: string,
    invoices: BillingDocument[],
  ): Candidate & Job => ({
    id,
    text,
    invoices,
    isLikely:
      sumBy(invoices, ({ total }) => total) === entry.price ||
      invoices.length === loose.length,
  });
  const candidates = [
    ...[...free].map((order): Candidate & Job => ({
      id: order.id,
      text: describeOrder(plan, order),
      order,
      isLikely:
        order.events.length === 0 || priceOf(plan, order) === entry.price,
    })),
    ...loose.map((each) => offer(each.id, describeInvoice(plan, each), [each])),
  ];
  if (loose.length > 1)
    candidates.push(
      offer('all', `All ${loose.length} invoices that have no order`, loose),
    );
  const job = askWhichJob(plan, entry, () => describe(plan, entry), candidates);
  if (job?.order) free.delete(job.order);
  return job ?? {};
}

/** Adds each job of a sheet as an order with its shoot, invoice and payments, unless it is here. */
export async function decideBookings(
  plan: Plan,
  all: BookingEntry[],
): Promise<void> {
  const keyed = all.map((entry) => withKey(plan, entry));
  // Where a sheet comes again, a job that it has lost may be there under a corrected day.
  const comesAgain = keyed.some((entry) => plan.wasSeen(entry));
  const mayHaveMoved = ({ status, importId }: Order): boolean =>
    status === 'enquiry' ||
    status === 'booked' ||
    (comesAgain && importId !== null && status !== 'cancelled');
  for (const [customerId, entries] of plan.byCustomer(
    keyed,
    ({ person, row }) => plan.customers.idOf(person, row),
  )) {
    const orders = plan.records
      .list('orders', customerId)
      .sort((a, b) => a.id.localeCompare(b.id));
    const days = new Map(
      orders.map((order) => [
        order,
        order.events.map((each) => dayOf(plan, each)),
      ]),
    );
    const isOnItsDay = ({ shoot }: Keyed, order: Order): boolean =>
      shoot
        ? days.get(order)?.includes(shoot.day) === true
        : order.importId !== null && order.events.length === 0;
    const { found, free } = new Pairs(entries, orders)
      .by(
        ({ id }) => id,
        ({ number }) => [plan.numbers.find(number, customerId)?.orderId],
      )
      .by(
        (order) => priceOf(plan, order),
        ({ price }) => [price],
        isOnItsDay,
      )
      .by(
        () => customerId,
        () => [customerId],
        isOnItsDay,
      );

    const open = new Set([...free].filter(mayHaveMoved));
    for (const entry of entries) {
      await plan.take([entry], async () => {
        if (plan.wasSeen(entry)) throw new LeftOut(HERE_ALREADY);
        const same = found.get(entry);
        const job = same
          ? compare(plan, entry, same)
          : chooseJob(plan, entry, customerId, open);
        await writeBooking(plan, customerId, entry, job);
      });
    }
  }
}
