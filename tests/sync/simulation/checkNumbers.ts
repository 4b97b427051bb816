import assert from 'node:assert/strict';
import type { Snapshot } from '../support/readBackend';
import type { Journal } from './Journal';

type Numbered = readonly [number: string, id: string];

export const numberedIn = ({ documents, payments }: Snapshot) => [
  ...documents,
  ...payments.filter(({ kind, credited }) => kind === 'credit' || credited),
];

/** Each number went to one document, each document got one, and none was skipped. */
function checkSeries(given: Numbered[]): void {
  const idOf = new Map(given);
  for (const [number, id] of given)
    assert.equal(idOf.get(number), id, `${number} names two`);
  assert.equal(new Set(idOf.values()).size, idOf.size, 'Numbered twice');
  for (const series of ['INV', 'QUO', 'CN']) {
    const serials = [...idOf.keys()]
      .filter((number) => number.startsWith(series))
      .map((number) => Number(number.slice(-4)))
      .sort((a, b) => a - b);
    assert.deepEqual(
      serials,
      serials.map((_, index) => index + 1),
    );
  }
}

/** Every number that a device has seen still names the same document or credit note. Where a restore made that impossible, the user is told. */
export function checkNumbers(journal: Journal, backend: Snapshot): void {
  const documents = numberedIn(backend);
  for (const { id, number } of documents) assert(number, `No number: ${id}`);
  const stored = documents.map(({ number, id }): Numbered => [
    number ?? '',
    id,
  ]);
  if (journal.restores === 0) {
    const answered = journal.accepted.flatMap(({ numbers = {} }) =>
      Object.entries(numbers).map(([id, number]): Numbered => [number, id]),
    );
    return checkSeries([...journal.numbers.values(), ...answered, ...stored]);
  }

  const told = [...backend.clashes, ...journal.dismissed].filter(
    ({ field }) => field === 'number',
  );
  for (const [number, id] of journal.numbers.values()) {
    const now = documents.find((each) => each.id === id)?.number ?? number;
    const isTold = told.some(
      ({ recordId, values }) => recordId === id && values?.lost === number,
    );
    assert(now === number || isTold, `${number} became ${now} unseen: ${id}`);
  }
  for (const [number, id] of stored) {
    const isShared = stored.some(
      (other) => other[0] === number && other[1] !== id,
    );
    const isTold = told.some(
      ({ recordId, otherId }) => otherId && [recordId, otherId].includes(id),
    );
    assert(!isShared || isTold, `${number} names two unseen: ${id}`);
  }
}
