import assert from 'node:assert/strict';
import type { ChangeLine } from '@pbm/shared/writes/activity/ChangeLine';
import { ORDER_STATUS_LABELS } from '@pbm/shared/model/records/labels';
import type { Snapshot } from '../support/readBackend';
import type { Journal } from './Journal';

const times = (lines: ChangeLine[], kind: string, id: string): number =>
  lines.filter((line) => line.kind === kind && line.recordId === id).length;

/** The steps lead from the first value to the last only if each is left as often as it is reached. */
function checkChain(
  lines: ChangeLine[],
  id: string,
  label: string,
  first: string,
  last: string,
): void {
  const steps = lines
    .filter(({ kind, recordId }) => kind === 'edited' && recordId === id)
    .flatMap(({ differences }) => differences)
    .filter((each) => each.label.startsWith(label));
  assert.deepEqual(
    [last, ...steps.map(({ from }) => from)].sort(),
    [first, ...steps.map(({ to }) => to)].sort(),
    `A line is doubled or lost: ${label} of ${id}`,
  );
}

/** What happens once to a record has one line, and has it only if it happened. */
function checkFinalLines({
  activity,
  documents,
  payments,
  orders,
  customers,
}: Snapshot): void {
  const expect = (kind: string, id: string, happened: unknown): void =>
    assert.equal(
      times(activity, kind, id),
      happened ? 1 : 0,
      `A line is doubled or lost: ${kind} ${id}`,
    );
  for (const { id, status } of documents)
    expect('voided', id, status === 'void');
  for (const { id, mergedInto } of customers) expect('merged', id, mergedInto);
  for (const { id } of [...documents, ...payments, ...orders])
    expect('deleted', id, false);
  for (const { customerId, orderId } of activity) {
    const customer = customers.find(({ id }) => id === customerId);
    assert(
      !customerId || (customer && !customer.mergedInto),
      'A line has no customer',
    );
    const order = orders.find(({ id }) => id === orderId);
    assert(
      !order || order.customerId === customerId,
      'A line is not with its order',
    );
  }
}

/** No change line is doubled or lost. It works from the writes that were accepted and the records that stand. */
export function checkChangeLines(journal: Journal, backend: Snapshot): void {
  checkFinalLines(backend);
  // Two histories can each lead away from one value, and a write that no device kept has gone with its line.
  if (journal.restores > 0) return;

  const { activity, documents, payments, orders, customers } = backend;
  for (const { numbers = {}, writes } of journal.accepted) {
    for (const [id, number] of Object.entries(numbers)) {
      const holders = [
        ...documents,
        ...payments,
        ...activity.filter(({ kind }) => kind === 'deleted'),
      ].filter(
        (each) =>
          // A money row's line has its invoice's number, and its own as its name.
          [each.number, 'name' in each && each.name].includes(number) &&
          ('recordId' in each ? each.recordId : each.id) === id,
      );
      assert.equal(holders.length, 1, `A line is doubled or lost: ${number}`);
    }
    for (const { op, resource, id, body } of writes) {
      if (op !== 'create') continue;
      const order = orders.find((each) => each.id === id);
      if (order) {
        const first =
          ORDER_STATUS_LABELS[body.status === 'booked' ? 'booked' : 'enquiry'];
        checkChain(
          activity,
          id,
          'status',
          first,
          ORDER_STATUS_LABELS[order.status],
        );
      }
      const row = payments.find((each) => each.id === id);
      if (row) {
        checkChain(
          activity,
          id,
          'amount',
          Number(body.amount).toFixed(2),
          (row.amount / 1000).toFixed(2),
        );
      }
      const isAbout = (each: { id: string }): boolean =>
        each.id === body.recordId;
      if (
        resource === 'activity' &&
        [...documents, ...customers].some(isAbout)
      ) {
        assert(
          activity.some((line) => line.id === id),
          `A line is doubled or lost: ${id}`,
        );
      }
    }
  }
}
