import { addDays, toInstant, type Day } from '@pbm/shared/helpers/dates/day';
import { zoneClock } from '@pbm/shared/helpers/dates/zoneClock';
import { LIMITS } from '@pbm/shared/helpers/limits';
import { DEFAULT_SHOOT_TIME } from '@pbm/shared/model/imports/ImportReport';
import type { OrderStatus } from '@pbm/shared/model/records/kinds';
import type { BillingDocument, Order } from '@pbm/shared/model/records/types';
import { withTax } from '@pbm/shared/rules/documents/documentTotal';
import { trimInstalments } from '@pbm/shared/rules/documents/instalments';
import {
  lowerPrice,
  raisePrice,
  replacePrice,
} from '@pbm/shared/rules/orders/changePrice';
import {
  agreedTotal,
  invoicesOf,
  taxTermsOf,
} from '@pbm/shared/rules/orders/orderBilling';
import { dayIn } from '@pbm/shared/rules/orders/shootTimes';
import type { BookingEntry } from '../read/entries';
import {
  addRow,
  awaitingInvoices,
  claimHeld,
  heldBefore,
  payAsShown,
  sumOf,
} from './listedAmounts';
import type { Plan } from './Plan';
import { writeInvoice } from './writeInvoice';

/** What is here of a job: its order, or invoices that have none. */
export interface Job {
  order?: Order;
  invoices?: BillingDocument[];
}

type Shoot = Order['events'][number];

const DAYS_IN_PRODUCTION = 90;

export const dayOf = (plan: Plan, { startsAt, timeZone }: Shoot): Day =>
  dayIn(startsAt, timeZone ?? plan.occasion.timeZone ?? 'UTC');

export const invoicesOn = (plan: Plan, order: Order): BillingDocument[] =>
  invoicesOf(order, plan.records.list('documents', order.id));

export const titleOf = ({ title, item }: BookingEntry): string =>
  title || (item.length <= LIMITS.nameLength && item) || 'Booking';

function statusOf(
  { status, shoot, price, paid }: BookingEntry,
  today: Day,
): OrderStatus {
  if (status !== 'booked' || !shoot || shoot.day >= today) return status;
  if (addDays(shoot.day, DAYS_IN_PRODUCTION) >= today) return 'shot';
  return sumOf(paid) >= price ? 'completed' : 'delivered';
}

/** The order's shoots, with the row's in place of the one on its day, or of the only one. */
function shootsOf(
  plan: Plan,
  { row, shoot, venue }: BookingEntry,
  shoots: Shoot[],
): Shoot[] {
  if (!shoot) return shoots;
  const { shootTime = DEFAULT_SHOOT_TIME } = plan.occasion;
  const onTheDay = shoots.find((each) => dayOf(plan, each) === shoot.day);
  const old = onTheDay ?? (shoots.length === 1 ? shoots[0] : undefined);
  const timeZone = old?.timeZone ?? plan.occasion.timeZone ?? null;
  const wall = Date.parse(`${shoot.day}T${shoot.time ?? shootTime}Z`);
  const startsAt =
    onTheDay && !shoot.time
      ? onTheDay.startsAt
      : toInstant(zoneClock(timeZone ?? 'UTC').toMoment(wall));
  if (!onTheDay && !shoot.time)
    plan.findings.notice(
      row,
      `the shoot has no time, so it starts at ${shootTime}.`,
    );
  const written = {
    ...(old ?? { id: plan.newId(), type: '', assignedLineIds: [] }),
    startsAt,
    endsAt: old?.startsAt === startsAt ? old.endsAt : null,
    timeZone,
    location: venue || (old?.location ?? ''),
  };
  return [...shoots.filter((each) => each !== old), written];
}

/** The order at the row's price. Several lines are kept, and a discount or one more makes up the difference. */
function atPrice(plan: Plan, order: Order, entry: BookingEntry): Order {
  const documents = plan.records.list('documents', order.id);
  const change = entry.price - (agreedTotal(order, documents, plan.user) ?? 0);
  const rated = { ...order, ...taxTermsOf(order, documents, plan.user) };
  if (entry.price === 0 || change === 0) return order;
  if (order.lines.length > 1)
    return change > 0
      ? raisePrice(rated, 'Other charges', change, plan)
      : lowerPrice(rated, -change, plan.digits);
  const { id = plan.newId(), description = titleOf(entry) } =
    order.lines[0] ?? {};
  const line = {
    id,
    description: entry.item || description,
    contents: '',
    qty: 1,
    unitPrice: entry.price,
  };
  return replacePrice(
    rated,
    {
      lines: [line],
      discount: 0,
      taxRate: entry.taxRate ?? rated.taxRate,
      taxIncluded: true,
    },
    plan,
  );
}

/** One sent invoice for the price. Invoices that did not come from a booking stay as they were issued. */
async function bill(
  plan: Plan,
  order: Order,
  entry: BookingEntry,
): Promise<void> {
  const [current, ...others] = invoicesOn(plan, order);
  if (others.length > 0 || (current && !plan.memory.isStandIn(current))) return;
  const settled = current
    ? current.total - plan.balanceOf(current).outstanding
    : 0;
  const isCancelled = order.status === 'cancelled';
  const total = isCancelled
    ? Math.max(settled, sumOf(entry.paid))
    : entry.price;
  if (current && isCancelled && total === 0)
    await plan.update('documents', current.id, { status: 'void' });
  if (total === 0 || order.status === 'enquiry') return;

  const { row, number, shoot } = entry;
  const issueDate = current?.issueDate ?? firstDayOf(plan, entry);
  const dueDate =
    entry.dueDate ?? shoot?.day ?? addDays(plan.occasion.today, 365);
  const taxRate = entry.taxRate ?? order.taxRate ?? plan.user.defaultTaxRate;
  const instalments = entry.instalments.flatMap((each) =>
    each.amount > 0 ? { ...each, id: plan.newId() } : [],
  );
  const facts = {
    ...withTax(total, { taxRate, taxIncluded: true }, plan.digits),
    row,
    number,
    issueDate,
    dueDate,
    taxRate,
    title: order.title,
    orderId: order.id,
    lines: [{ description: entry.item, qty: 1, unitPrice: total }],
    instalments:
      instalments.length > 0
        ? trimInstalments({ kind: 'invoice', dueDate, total, instalments })
        : undefined,
  };
  const { id } = await writeInvoice(plan, order.customerId, facts, current);
  plan.memory.add('provisional', id);
}

function firstDayOf(
  { occasion }: Plan,
  { bookedOn, shoot, paid }: BookingEntry,
): Day {
  const days = [shoot, ...paid].flatMap((each) => each?.day ?? []);
  return bookedOn ?? days.reduce((a, b) => (a < b ? a : b), occasion.today);
}

/** A deposit that was typed in and held is the one that the row shows. */
async function payFromHeld(
  plan: Plan,
  invoice: BillingDocument,
  shown: number,
): Promise<void> {
  const { customerId, id: documentId } = invoice;
  await claimHeld(
    plan,
    invoice,
    awaitingInvoices(plan, customerId),
    shown - plan.balanceOf(invoice).paid,
  );
  const { paid, outstanding } = plan.balanceOf(invoice);
  const amount = Math.min(
    shown - paid,
    outstanding,
    heldBefore(plan, customerId),
  );
  await addRow(plan, {
    customerId,
    documentId,
    amount,
    date: plan.occasion.today,
    fromHeld: true,
  });
}

/** Makes a row's order, or brings the one that is here up to it, and then bills and pays it. */
export async function writeBooking(
  plan: Plan,
  customerId: string,
  entry: BookingEntry,
  job: Job,
): Promise<void> {
  const day = firstDayOf(plan, entry);
  const wanted = statusOf(entry, plan.occasion.today);
  const start =
    job.order ??
    (await plan.create('orders', {
      customerId,
      title: titleOf(entry),
      date: day,
    }));
  const status =
    start.status === 'enquiry' || wanted === 'cancelled'
      ? wanted
      : start.status;
  const isDelivered =
    status !== start.status &&
    (status === 'delivered' || status === 'completed');
  const { lines, discount, taxRate, taxIncluded } = atPrice(plan, start, entry);
  const values = {
    discount,
    taxRate,
    taxIncluded,
    lines: lines.map((line) => ({
      ...line,
      delivered: line.delivered || isDelivered,
    })),
    events: shootsOf(plan, entry, start.events),
  };
  const order = await plan.update('orders', start.id, values, { status });
  for (const { id } of job.invoices ?? [])
    await plan.update('documents', id, { orderId: order.id });
  await bill(plan, order, entry);
  const invoices = invoicesOn(plan, order);
  if (job.order && invoices.length === 1 && invoices[0])
    await payFromHeld(plan, invoices[0], sumOf(entry.paid));
  await payAsShown(plan, invoices, {
    ...entry,
    customerId,
    day,
    awaiting: awaitingInvoices(plan, customerId),
  });
}
