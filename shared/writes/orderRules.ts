import { utcDay } from '../helpers/dates/day';
import { netAmount } from '../rules/documents/documentTotal';
import { Refusal } from '../helpers/errors/Refusal';
import { orderLinesCost } from '../rules/orders/orderFigures';
import { moveStatus } from '../rules/orders/orderStatus';
import { billToOf, CUSTOMER } from '../rules/people/payers';
import type { BillTo, Order } from '../model/records/types';
import { checkPricing, checkTotal } from '../rules/checkAmounts';
import { takeOrderFor } from './customerRules';
import { isPriceBeyondDoubt } from './confirmPrice';
import type { ResourceRules } from './ResourceRules';
import type { WritePlan } from './WritePlan';

function putOrder(plan: WritePlan, draft: Order): void {
  const lineIds = new Set(draft.lines.map(({ id }) => id));
  // Lines and events can come from two phones, so a line may have gone.
  const events = draft.events.map((event) => ({
    ...event,
    assignedLineIds: event.assignedLineIds.filter((id) => lineIds.has(id)),
  }));
  const order = { ...draft, events };
  checkPricing(order);
  checkTotal(orderLinesCost(order));
  plan.put('orders', order);
}

async function moveToCustomer(plan: WritePlan, order: Order): Promise<void> {
  const { id, customerId, title: orderTitle } = order;
  const customer = await takeOrderFor(plan, customerId);
  for (const each of await plan.source.list('documents', 'orderId', id)) {
    if (each.kind === 'invoice') {
      const rows = await plan.source.list('payments', 'documentId', each.id);
      if (rows.length > 0 || (each.sentAt && each.status !== 'void')) {
        throw new Refusal('order_billed', { field: 'customerId' });
      }
    }
    // What was sent keeps its name, but the invoices that follow from it go to the new customer.
    const billTo: BillTo = { ...each.billTo, party: CUSTOMER };
    const moved = { ...each, customerId, billTo };
    if (!each.sentAt) {
      moved.orderTitle = orderTitle;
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
    await takeOrderFor(plan, input.customerId);
    putOrder(plan, {
      date: utcDay(plan.at),
      taxIncluded: plan.source.user.pricesIncludeTax,
      ...input,
    });
  },

  async update(plan, current, { status, ...patch }) {
    const order = { ...current, ...patch };
    if (status) order.status = moveStatus(current.status, status);
    if (netAmount(order) !== netAmount(current)) {
      order.priceConfirmed ||= await isPriceBeyondDoubt(plan, current);
    }
    putOrder(plan, order);

    if (order.customerId !== current.customerId) {
      await moveToCustomer(plan, order);
    } else if (order.title !== current.title) {
      for (const each of await plan.source.list(
        'documents',
        'orderId',
        order.id,
      )) {
        if (each.sentAt) continue;
        plan.put('documents', { ...each, orderTitle: order.title });
      }
    }
  },
};
