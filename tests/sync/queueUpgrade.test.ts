import { linesTotal } from '@pbm/shared/rules/documents/documentTotal';
import { toInstant } from '@pbm/shared/helpers/dates/day';
import { recordToWire } from '@pbm/shared/model/records/wire';
import type { Write } from '@pbm/shared/model/requests/write';
import { expect, test } from 'vitest';
import { oneLine, paymentOn, update } from './support/edits';
import type { TestPhone } from './support/TestPhone';
import { twoPhones } from './support/twoPhones';
import { useBackend } from './support/useBackend';

const backend = useBackend();

/** Puts one save into a phone's storage as release 0.1 did. */
function storeInFormat1(phone: TestPhone, edits: object[]) {
  const { values } = phone.storage;
  const prefix = [...values.keys()]
    .find((key) => key.endsWith('/manifest'))
    ?.replace(/manifest$/, 'queue/');
  const place = phone.clock.now();
  const changes = edits.map((edit, at) => ({
    key: `old.${at}`,
    item: 'old',
    place: place + at,
    write: { ...edit, updatedAt: toInstant(place + at) } as Write,
  }));
  values.set(`${prefix}old`, JSON.stringify({ format: 1, changes }));
}

test.each(['before', 'after'])(
  'a waiting whole list keeps another device’s line, which this phone pulled %s the upgrade',
  async (pulled) => {
    const { a, b, order } = await twoPhones(await backend.newAccount());
    await a.save(update(order, { lines: oneLine(600) }));
    await b.connect();
    const stored = a.studio.get('orders', order.id)?.lines ?? [];
    const [line] = recordToWire('orders', { lines: stored }, 2).lines;
    const film = { description: 'Film', qty: 1, unitPrice: 800 };
    await b.save(update(order, { lines: [line, film] }));
    a.clock.advance(60_000);
    storeInFormat1(a, [
      update(order, { lines: [{ ...line, delivered: true }] }),
    ]);
    a.clock.advance(60_000);
    if (pulled === 'before') await a.connect();

    await a.restart();
    await a.connect();
    const lines = a.studio.get('orders', order.id)?.lines ?? [];
    expect(linesTotal(lines)).toBe(1_400_000);
    expect(lines[0].delivered).toBe(true);
    expect(a.status).toMatchObject({ pendingCount: 0, notSaved: [] });
  },
);

test('a format 1 save arrives once, wherever its upgrade crashes', async () => {
  for (let writes = 0; writes < 3; writes++) {
    const { a, invoice, customer } = await twoPhones(
      await backend.newAccount(),
    );
    a.clock.advance(60_000);
    // Release 0.1 gave an invoice's lines no ids.
    const edits = [
      update(invoice, { lines: oneLine(1500) }),
      paymentOn(invoice, 1500),
    ];
    storeInFormat1(a, edits);
    const before = new Map(a.storage.values);
    await a.restart();
    const { values } = a.storage;
    // The upgrade writes the new key and then removes the old one.
    if (writes === 0) values.clear();
    if (writes < 2) for (const [key, text] of before) values.set(key, text);

    await a.restart();
    expect(a.status.pendingCount).toBe(2);
    await a.connect();
    expect(a.header(customer.id)).toEqual([1500, 1500, 0]);
    expect(a.status).toMatchObject({
      pendingCount: 0,
      notSaved: [],
      clashCount: 0,
    });
  }
});
