import type { AnyRecord } from '@pbm/shared/model/records/resources';
import { survivorIdOf } from '@pbm/shared/rules/people/survivorOf';
import {
  finalLineId,
  isDeletedDocument,
  withoutCustomer,
  type ChangeLine,
} from '@pbm/shared/writes/activity/ChangeLine';
import {
  lastStatusIn,
  furthestOf,
  lastStatusOf,
} from '@pbm/shared/writes/activity/lastStatus';
import type { EndState } from './EndState';
import type { Uploads } from './readUpload';

/**
 * A deleted order or document may come back from an older copy. It then takes the furthest status that
 * either history knows. While it stays deleted, the line of its deletion keeps that status for it.
 */
export function keepLastStatuses(state: EndState, uploads: Uploads): void {
  for (const line of state.all('activity')) {
    const { id, kind, subject, recordId } = line;
    if (
      !isDeletedDocument(line) &&
      !(kind === 'deleted' && subject === 'order')
    )
      continue;
    const resource = subject === 'order' ? 'orders' : 'documents';
    const record = state.get(resource, recordId);
    const noted = [
      ...[record, uploads(resource, recordId)].map(
        (each) => each && lastStatusOf(each),
      ),
      ...[state.stored('activity', id), uploads('activity', id)].map(
        (each) => each?.differences,
      ),
    ];
    const differences = furthestOf(
      resource,
      noted.flatMap((each) => each ?? []),
    );
    state.set('activity', id, { ...line, differences });
    if (!record) continue;
    const last = lastStatusIn(differences);
    state.set(resource, recordId, { ...record, ...last } as AnyRecord);
    // The line of its voiding went with its customer.
    const voided = finalLineId('voided', recordId);
    if (last.status === 'void' && !state.get('activity', voided))
      state.set('activity', voided, {
        ...line,
        id: voided,
        kind: 'voided',
        customerId: record.customerId,
      });
  }
}

/** Whether the end state has undone what a line tells of. */
function isUndone(
  state: EndState,
  { id, kind, recordId }: ChangeLine,
): boolean {
  if (kind === 'deleted') {
    const resources = ['documents', 'payments', 'orders', 'expenses'] as const;
    return resources.some((resource) => state.get(resource, recordId));
  }
  if (kind === 'merged') return !state.get('customers', recordId)?.mergedInto;
  if (state.stored('activity', id)) return false;
  if (kind === 'voided') return state.isLeftOut(recordId, 'status');
  return kind === 'edited' && state.isLeftOut(recordId, 'lines');
}

/** Lines keep no record alive. Once the rest is settled, each follows its order and its customer. */
export function settleChangeLines(state: EndState): void {
  for (const line of state.all('activity')) {
    const order = line.orderId ? state.get('orders', line.orderId) : undefined;
    const customer = state.get(
      'customers',
      order?.customerId ?? line.customerId ?? '',
    );
    const settled = customer
      ? { ...line, customerId: survivorIdOf(customer) }
      : withoutCustomer(line);
    const stands = isUndone(state, line) ? null : settled;
    // One that was never stored needs no removal.
    state.set(
      'activity',
      line.id,
      stands ?? (state.stored('activity', line.id) && null),
    );
  }
}
