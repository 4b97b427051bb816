import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { TestStudio } from '../../testing/TestStudio';
import { copyOrder } from './copyOrder';
import { isDelivered, orderItems } from './orderItems';

const print = (qty: number, unitPrice: string, lineId?: string) => ({
  id: randomUUID(),
  description: 'Print',
  qty,
  unitPrice,
  delivered: qty > 25,
  fromPackage: lineId ? { lineId, name: 'Classic' } : null,
});

function weddingWithPrints() {
  const [first, second] = [randomUUID(), randomUUID()];
  const lines = [
    print(28, '6.66', first),
    print(22, '6.67', first),
    print(50, '6', second),
    print(5, '7'),
  ];
  return new TestStudio().order({
    notes: 'The gate code is 1234',
    lines,
    events: [
      { startsAt: '2027-06-01T12:00:00Z', assignedLineIds: [lines[2].id] },
    ],
  });
}

test('prints that a package splits are one item, apart from another package’s and from extra ones', async () => {
  const items = orderItems((await weddingWithPrints()).lines);
  expect(items.map((item) => item.map(({ qty }) => qty))).toEqual([
    [28, 22],
    [50],
    [5],
  ]);
  expect(items.map(isDelivered)).toEqual([false, true, false]);
});

test('a copy has the same work and packages, with no id, note or delivery of the original', async () => {
  const order = await weddingWithPrints();
  const copy = copyOrder({ ...order, status: 'completed' }, randomUUID);
  const ids = JSON.stringify(order).match(/[\da-f-]{36}/g) ?? [];
  expect(ids).toContain(order.lines[0].id);
  for (const trace of [...ids, 'gate code', '"delivered":true'])
    expect(JSON.stringify(copy)).not.toContain(trace);
  expect(copy.status).toBe('booked');
  expect(orderItems(copy.lines)).toHaveLength(3);
  expect(copy.events[0].assignedLineIds).toEqual([copy.lines[2].id]);
});
