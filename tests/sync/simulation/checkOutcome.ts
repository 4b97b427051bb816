import assert from 'node:assert/strict';
import { ORDER_STATUSES } from '@pbm/shared/model/records/kinds';
import type { AnyRecord } from '@pbm/shared/model/records/resources';
import type { Write } from '@pbm/shared/model/requests/write';
import type { Snapshot } from '../support/readBackend';
import { checkChangeLines } from './checkChangeLines';
import { checkNumbers } from './checkNumbers';
import { checkMerges } from './checkMerges';
import { checkValues } from './checkValues';
import type { Journal } from './Journal';
import type { SimulatedUser } from './SimulatedUser';

const show = (value: unknown): string => JSON.stringify(value);

function find(
  backend: Snapshot,
  { resource, id }: Pick<Write, 'resource' | 'id'>,
): AnyRecord | undefined {
  const records: AnyRecord[] = resource === 'me' ? [] : backend[resource];
  return records.find((record) => record.id === id);
}

/** No record stands whose save was refused, by the app at once or by the backend later. */
function checkRefused(journal: Journal, listed: Write[], backend: Snapshot) {
  for (const write of [...journal.failed, ...listed]) {
    if (write.op !== 'create') continue;
    assert(!find(backend, write), `Refused, yet stands: ${show(write)}`);
  }
}

/** One phone's writes to one record are accepted in the order of saving, unless the user retried them. */
function checkOrder(
  { saved, accepted, retried }: Journal,
  { phone }: SimulatedUser,
) {
  const keys = new Set<string>();
  const lastPlace = new Map<string, number>();
  for (const { key, writes, phone: from } of accepted) {
    if (from !== phone || keys.has(key)) continue;
    keys.add(key);
    const place = saved.findIndex((save) => save.key === key);
    for (const { id } of writes) {
      if (retried.some((write) => write.id === id)) continue;
      assert(
        place >= (lastPlace.get(id) ?? -1),
        `Out of order: ${show(writes)}`,
      );
      lastPlace.set(id, place);
    }
  }
}

/** No step of a status is undone. After a restore, money recorded since may rule out a voiding, which is then under Not saved. */
function checkSteps(
  journal: Journal,
  listed: Write[],
  backend: Snapshot,
): void {
  for (const write of journal.accepted.flatMap(({ writes }) => writes)) {
    const record = find(backend, write);
    const { status } = write.body;
    if (!record || !status) continue;
    const isListed = [...listed, ...journal.discarded].some(
      ({ id, body }) => id === write.id && body.status === status,
    );
    if (journal.restores > 0 && status === 'void' && isListed) continue;
    if ('sentAt' in record) {
      const stands =
        status === 'sent' ? record.sentAt : record.status === status;
      assert(stands, `Undone: ${show(write)}`);
    } else if ('events' in record) {
      const wanted = ORDER_STATUSES.findIndex((each) => each === status);
      assert(
        ORDER_STATUSES.indexOf(record.status) >= wanted,
        `Undone: ${show(write)}`,
      );
    }
  }
}

function checkMoney({ documents, payments, customers }: Snapshot): void {
  const held = new Map<string, number>();
  for (const { documentId, customerId, kind, amount, fromHeld } of payments) {
    assert(customers.some(({ id }) => id === customerId));
    const leaves = fromHeld || (!documentId && kind === 'refund');
    const joins = !documentId && kind === 'payment';
    const change = leaves ? -amount : joins ? amount : 0;
    held.set(customerId, (held.get(customerId) ?? 0) + change);
    if (!documentId) continue;
    const invoice = documents.find(({ id }) => id === documentId);
    assert.deepEqual(
      [invoice?.kind, invoice?.customerId],
      ['invoice', customerId],
    );
  }
  for (const amount of held.values()) assert(amount >= 0, 'Held below 0');
  for (const { id, total, status, customerId, instalments } of documents) {
    const early = instalments.reduce((sum, { amount }) => sum + amount, 0);
    assert(early === 0 || early < total, 'Instalments reach the total');
    assert(customers.some((each) => each.id === customerId));
    let [paid, credited] = [0, 0];
    for (const row of payments.filter((each) => each.documentId === id)) {
      if (row.kind !== 'credit')
        paid += row.kind === 'refund' ? -row.amount : row.amount;
      if (row.kind === 'credit' || row.credited) credited += row.amount;
    }
    assert(
      paid >= 0 && (status === 'void' ? paid === 0 : paid + credited <= total),
    );
    if (paid > 0) {
      assert.equal(
        status,
        paid + credited === total ? 'paid' : 'partially_paid',
      );
    }
  }
}

export function checkOutcome(
  journal: Journal,
  users: SimulatedUser[],
  backend: Snapshot,
): void {
  const listed = users.flatMap((user) => user.listed);
  checkValues(journal, listed, backend);
  checkMerges(journal, listed, backend);
  checkRefused(journal, listed, backend);
  for (const user of users) checkOrder(journal, user);
  checkSteps(journal, listed, backend);
  checkNumbers(journal, backend);
  checkMoney(backend);
  checkChangeLines(journal, backend);
}
