import {
  withoutCustomer,
  type ChangeLine,
} from '@pbm/shared/writes/activity/ChangeLine';
import type { EndState } from './EndState';

/** A line that a device has and the backend lacks is added, and none is ever merged or taken away by itself. */
export function takeChangeLine(state: EndState, line: ChangeLine | null): void {
  if (line && !state.get('activity', line.id)?.customerId)
    state.set('activity', line.id, line);
}

/** Whether the end state has undone what a line tells of. */
function isUndone(
  state: EndState,
  { id, kind, recordId }: ChangeLine,
): boolean {
  if (kind === 'deleted') {
    const resources = ['documents', 'payments', 'orders'] as const;
    return resources.some((resource) => state.get(resource, recordId));
  }
  if (kind === 'merged') return !state.get('customers', recordId)?.mergedInto;
  if (state.stored.activity.has(id)) return false;
  if (kind === 'voided') return state.isLeftOut(recordId, 'status');
  return kind === 'edited' && state.isLeftOut(recordId, 'lines');
}

/** Lines keep no record alive. Once the rest is settled, each follows its order and its customer. */
export function settleChangeLines(state: EndState): void {
  for (const line of state.all('activity')) {
    const order = line.orderId ? state.get('orders', line.orderId) : undefined;
    const customerId = order?.customerId ?? line.customerId;
    const settled =
      customerId && state.get('customers', customerId)
        ? { ...line, customerId }
        : withoutCustomer(line);
    const stands = isUndone(state, line) ? null : settled;
    if (stands || state.stored.activity.has(line.id))
      state.set('activity', line.id, stands);
    else state.changed.activity.delete(line.id);
  }
}
