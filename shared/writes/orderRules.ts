import { utcDay } from '../dates/day';
import { invalid, Refusal } from '../errors/Refusal';
import { orderLinesCost } from '../orders/orderFigures';
import { moveStatus } from '../orders/orderStatus';
import type { Order } from '../records/types';
import type { PatchInput } from '../schemas/bodies';
import { checkPricing, checkTotal } from './checkAmounts';
import { billToOf } from './customerRules';
import { removeOrderAlone } from './orderRemoval';
import type { ResourceRules } from './ResourceRules';
import type { WritePlan } from './WritePlan';

type OrderDraft = Omit<Order, 'lines' | 'events'> &
  Pick<PatchInput<'orders'>, 'lines' | 'events'>;

function withIds<T extends { id?: string }>(
  plan: WritePlan,
  field: string,
  items: readonly T[] = [],
): (T & { id: string })[] {
  const named = items.map((item) => ({
    ...item,
    id: item.id ?? plan.context.newId(),
  }));
  if (new Set(named.map(({ id }) => id)).size < named.length) {
    throw invalid(field, `Two ${field} have the same id.`);
  }
  return named;
}

function putOrder(plan: WritePlan, draft: OrderDraft): void {
  const lines = withIds(plan, 'lines', draft.lines);
  const lineIds = new Set(lines.map(({ id }) => id));
  // Lines and events can come from two phones, so a line may have gone.
  const events = withIds(plan, 'events', draft.events).map((event) => ({
    ...event,
    assignedLineIds: event.assignedLineIds.filter((id) => lineIds.has(id)),
  }));
  const order = { ...draft, lines, events };
  checkPricing(order);
  checkTotal(orderLinesCost(order));
  plan.put('orders', order);
}

async function moveToCustomer(
  plan: WritePlan,
  order: OrderDraft,
): Promise<void> {
  const { id, customerId, title: orderTitle } = order;
  const customer = await plan.require('customers', customerId, 'customerId');
  for (const each of await plan.source.list('documents', 'orderId', id)) {
    if (each.kind === 'invoice') {
      const rows = await plan.source.list('payments', 'documentId', each.id);
      if (each.sentAt || rows.length > 0) {
        throw new Refusal('order_billed', { field: 'customerId' });
      }
    }
    const moved = { ...each, customerId, orderTitle };
    if (!each.sentAt) {
      // A correction that was meant for the former customer goes with their name.
      moved.billTo = billToOf(customer);
      moved.billToFixed = each.status === 'void';
    }
    plan.put('documents', moved);
  }
  for (const each of await plan.source.list('notes', 'orderId', id)) {
    plan.put('notes', { ...each, customerId });
  }
}

export const orderRules: ResourceRules<'orders'> = {
  async create(plan, input) {
    await plan.require('customers', input.customerId, 'customerId');
    putOrder(plan, {
      status: 'enquiry',
      date: utcDay(plan.at),
      discount: 0,
      notes: '',
      ...input,
    });
  },

  async update(plan, current, { status, ...patch }) {
    const order = { ...current, ...patch };
    if (status) order.status = moveStatus(current.status, status);
    putOrder(plan, order);

    if (order.customerId !== current.customerId) {
      await moveToCustomer(plan, order);
    } else if (order.title !== current.title) {
      for (const each of await plan.source.list(
        'documents',
        'orderId',
        order.id,
      )) {
        plan.put('documents', { ...each, orderTitle: order.title });
      }
    }
  },

  async remove(plan, { id }) {
    for (const each of await plan.source.list('documents', 'orderId', id)) {
      plan.put('documents', { ...each, orderId: null });
    }
    for (const each of await plan.source.list('notes', 'orderId', id)) {
      plan.put('notes', { ...each, orderId: null });
    }
    await removeOrderAlone(plan, id);
  },
};
