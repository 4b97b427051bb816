import { Refusal } from '../helpers/errors/Refusal';
import type { Note } from '../model/records/types';
import type { ResourceRules } from './ResourceRules';
import type { WritePlan } from './WritePlan';

async function putNote(plan: WritePlan, note: Note): Promise<void> {
  if (note.orderId) {
    const order = await plan.require('orders', note.orderId, 'orderId');
    if (order.customerId !== note.customerId) {
      throw new Refusal('order_of_other_customer', { field: 'orderId' });
    }
  }
  plan.put('notes', note);
}

export const noteRules: ResourceRules<'notes'> = {
  async create(plan, input) {
    await plan.require('customers', input.customerId, 'customerId');
    await putNote(plan, input);
  },

  update: (plan, current, patch) => putNote(plan, { ...current, ...patch }),
};
