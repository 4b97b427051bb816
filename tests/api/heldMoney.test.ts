import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { linesOf } from '../support/ApiClient';
import { outcome, useBackend } from './useBackend';

const world = useBackend();

test('a script holds, uses and tips money, and reads it in the history and the statement', async () => {
  const { api } = world;
  const { id: orderId, customerId } = await api.order({
    status: 'booked',
    lines: linesOf(3000),
  });
  const draft = await api.invoice(1000, { orderId });
  const { id: documentId } = await api.edit('documents', draft.id, {
    status: 'sent',
  });
  const other = await api.order({
    customerId,
    status: 'booked',
    lines: linesOf(50),
  });
  const row = (fields: object) =>
    api.post('/payments', { date: '2027-01-14', ...fields });
  const sent = {
    method: 'card',
    transferId: randomUUID(),
    paidBy: 'Vikram Rao',
  };

  await row({ ...sent, documentId, amount: 100 });
  await row({ ...sent, customerId, amount: 300 });
  await row({ ...sent, customerId, amount: 40, kind: 'tip' });
  expect(await outcome(row({ documentId, amount: 301, fromHeld: true }))).toBe(
    '409 held_too_low',
  );
  expect(await outcome(row({ documentId, amount: 250, fromHeld: true }))).toBe(
    '201',
  );

  const { totals, entries } = await api.history(customerId);
  expect(totals).toMatchObject({
    paid: '350.00',
    outstanding: '650.00',
    held: '50.00',
    toInvoice: '2050.00',
    leftToPay: '2650.00',
  });
  expect(
    entries.filter(({ kind }) => kind === 'payment' || kind === 'tip'),
  ).toMatchObject([
    { ...sent, documentId, amount: '100.00', change: '-100.00' },
    { ...sent, documentId: null, amount: '300.00', change: '-300.00' },
    { ...sent, kind: 'tip', amount: '40.00', change: '0.00' },
    { fromHeld: true, transferId: null, change: '0.00' },
  ]);

  const statement = (query = '') =>
    api.get(`/customers/${customerId}/statement?${query}`);
  expect((await statement()).body).toMatchObject({
    closing: '600.00',
    toInvoice: '2050.00',
  });
  expect((await statement(`orderId=${orderId}`)).body).toMatchObject({
    closing: '650.00',
    toInvoice: '2000.00',
  });
  expect((await statement(`orderId=${other.id}`)).body).toMatchObject({
    entries: [],
    toInvoice: '50.00',
  });
  expect(await outcome(statement(`orderId=${(await api.order()).id}`))).toBe(
    '404 not_found',
  );
});
