import { describe, expect, test } from 'vitest';
import { dependantsOf, LINKS, RESOURCES } from './records/resources';
import { recordFromWire, recordToWire, toWire } from './records/wire';
import { completeRecord } from './fillFields';
import { fieldsOf } from './models';

describe('the wire format', () => {
  test('converts the amounts that a model names, in lists too', () => {
    const order = { discount: 1500, lines: [{ qty: 2, unitPrice: 12_500 }] };
    const wire = recordToWire('orders', order, 2);
    expect(wire).toEqual({
      discount: '1.50',
      lines: [{ qty: 2, unitPrice: '12.50' }],
    });
    expect(recordFromWire('orders', wire)).toEqual(order);
  });

  test('does not go by a field’s name', () => {
    const reply = { paid: true, total: 3, owed: 1000 };
    expect(toWire(reply, { total: 'count', owed: 'amount' }, 2)).toEqual({
      paid: true,
      total: 3,
      owed: '1.00',
    });
  });
});

test('every link leads to its own resource or to one that is listed earlier', () => {
  for (const [place, resource] of RESOURCES.entries()) {
    for (const link of LINKS[resource]) {
      expect(RESOURCES.slice(0, place + 1)).toContain(
        fieldsOf(resource)[link].link.to,
      );
    }
  }
  expect(dependantsOf('orders')).toContainEqual({
    resource: 'expenses',
    link: 'orderId',
    onDelete: 'unlink',
  });
});

test('an older record gains the fields added since, and keeps its own', () => {
  const { lines, notes, discount } = completeRecord('documents', {
    notes: 'Kept',
    lines: [{ description: 'A' }, { description: 'B' }],
  });
  expect({ lines, notes, discount }).toMatchObject({
    notes: 'Kept',
    discount: 0,
    lines: [
      { description: 'A', id: '00000000-0000-4000-8000-000000000001' },
      { description: 'B', id: '00000000-0000-4000-8000-000000000002' },
    ],
  });
});
