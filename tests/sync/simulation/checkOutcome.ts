import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { ORDER_STATUSES } from '@pbm/shared/records/kinds';
import type { AnyRecord } from '@pbm/shared/records/resources';
import { recordToWire } from '@pbm/shared/records/wire';
import type { Write } from '@pbm/shared/writes/write';
import type { Snapshot } from '../support/readBackend';
import { isFoldedAway } from './isFoldedAway';
import type { Journal } from './Journal';
import { sameEdit, type SimulatedUser } from './SimulatedUser';

// The fields that only a user's own edit sets.
const EDITED_FIELDS = ['name', 'notes', 'title', 'text', 'amount', 'lines'];

const show = (value: unknown): string => JSON.stringify(value);

function find(
  backend: Snapshot,
  { resource, id }: Pick<Write, 'resource' | 'id'>,
): AnyRecord | undefined {
  const records: AnyRecord[] = resource === 'me' ? [] : backend[resource];
  return records.find((record) => record.id === id);
}

/** A change that was said to be saved was taken or is listed. A record said to have failed is not there. */
function checkAnswers(
  journal: Journal,
  user: SimulatedUser,
  backend: Snapshot,
): void {
  const { phone, listed } = user;
  const taken = journal.accepted.filter((each) => each.phone === phone);
  const known = [
    ...taken.map(({ write }) => write),
    ...listed,
    ...journal.discarded,
  ];
  for (const told of journal.told) {
    const { edit, answer, phone: from } = told;
    if (from !== phone) continue;
    const isKnown = known.some((write) => sameEdit(edit, write));
    if (answer === 'saved') {
      assert(
        isKnown || isFoldedAway(journal, told, listed),
        `Lost: ${show(edit)}`,
      );
    }
    if (answer === 'failed' && edit.op === 'create') {
      assert(
        !isKnown && !find(backend, edit),
        `Failed, yet stands: ${show(edit)}`,
      );
    }
  }
  for (const write of listed.filter(({ op }) => op === 'create')) {
    assert(!find(backend, write), `Stands, yet is listed: ${show(write)}`);
  }
}

/** A phone sends in the order of saving, and only its latest write can go twice. */
function checkOrder(journal: Journal, { phone }: SimulatedUser): void {
  const saves = journal.told.filter((each) => each.phone === phone);
  const sent: Write[] = [];
  let position = -1;
  for (const { write, phone: from } of journal.deliveries) {
    if (from !== phone || isDeepStrictEqual(write, sent.at(-1))) continue;
    const isRepeat = sent.some((each) => isDeepStrictEqual(each, write));
    const isRetry = journal.retried.some(({ id }) => id === write.id);
    sent.push(write);
    if (isRetry) continue;
    // On a slow clock, a refused edit that is saved again gets the same stamp. It then has a save of its own.
    position = saves.findIndex(
      ({ edit }, at) => at > position && sameEdit(edit, write),
    );
    const fault = isRepeat ? 'again after a later write' : 'out of order';
    assert(position >= 0, `Sent ${fault}: ${show(write)}`);
  }
}

/** Each field holds the edit with the latest stamp, and a create counts once. */
function checkFields(journal: Journal, backend: Snapshot): void {
  const created = new Set<string>();
  const winners = new Map<string, { write: Write; field: string }>();
  for (const { write } of journal.accepted) {
    if (write.op === 'create' && created.has(write.id)) continue;
    created.add(write.id);
    const exists = find(backend, write) !== undefined;
    assert(exists || journal.mayBeRemoved(write), `Vanished: ${show(write)}`);
    for (const field of EDITED_FIELDS.filter((each) => each in write.body)) {
      const stamp = winners.get(write.id + field)?.write.updatedAt ?? '';
      if (write.updatedAt > stamp)
        winners.set(write.id + field, { write, field });
    }
  }
  const plain = (value: unknown): string =>
    show(value).replace(/"(\d+(?:\.\d+)?)"/g, (_, text) =>
      String(Number(text)),
    );
  for (const { write, field } of winners.values()) {
    const record = find(backend, write);
    if (!record) continue;
    const stored = Reflect.get(
      recordToWire(write.resource, record, 2),
      field,
    ) as unknown;
    assert.deepEqual(
      JSON.parse(plain(stored)),
      JSON.parse(plain(write.body[field])),
      `The latest ${field} does not stand: ${show(write)}`,
    );
  }
}

/** No step of a status is undone, and a record that was removed stays removed. */
function checkSteps(journal: Journal, backend: Snapshot): void {
  const { accepted } = journal;
  for (const { write } of accepted) {
    const record = find(backend, write);
    if (!record) continue;
    const { status } = write.body;
    if (write.op === 'delete' && write.resource !== 'customers') {
      assert(record.updatedAt > write.updatedAt, `Not deleted: ${show(write)}`);
    } else if (status && 'sentAt' in record) {
      const stands =
        status === 'sent' ? record.sentAt : record.status === status;
      assert(stands, `Undone: ${show(write)}`);
    } else if (status && 'events' in record) {
      const wanted = ORDER_STATUSES.findIndex((each) => each === status);
      assert(
        ORDER_STATUSES.indexOf(record.status) >= wanted,
        `Undone: ${show(write)}`,
      );
    }
  }
}

/** Each document was given one number, and no number was skipped or given twice. */
function checkNumbers(journal: Journal): void {
  const numbers = new Map<string, string>();
  for (const { write, reply } of journal.accepted) {
    const { number } = (reply.body || {}) as { number?: string };
    if (!number) continue;
    assert.equal(number, numbers.get(write.id) ?? number, 'Numbered twice');
    numbers.set(write.id, number);
  }
  for (const series of ['INV', 'QUO']) {
    const serials = [...numbers.values()]
      .filter((number) => number.startsWith(series))
      .map((number) => Number(number.slice(-4)));
    assert.deepEqual(
      serials,
      serials.map((_, index) => index + 1),
    );
  }
}

function checkMoney({ documents, payments, customers }: Snapshot): void {
  for (const { documentId, customerId } of payments) {
    const invoice = documents.find(({ id }) => id === documentId);
    assert.deepEqual(
      [invoice?.kind, invoice?.customerId],
      ['invoice', customerId],
    );
  }
  for (const { id, total, status, customerId } of documents) {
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
  for (const user of users) {
    checkAnswers(journal, user, backend);
    checkOrder(journal, user);
  }
  checkFields(journal, backend);
  checkSteps(journal, backend);
  checkNumbers(journal);
  checkMoney(backend);
}
