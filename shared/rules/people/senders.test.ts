import { beforeEach, expect, test } from 'vitest';
import { fileOf } from '../../testing/fileOf';
import { PaperReader } from '../../testing/PaperReader';
import { TestStudio, TODAY } from '../../testing/TestStudio';
import { EDIT_CONTEXT, receive } from '../../testing/transferSteps';
import { refundHeld, voidIntoHeld } from '../payments/heldEdits';
import { HELD } from '../payments/splitTransfer';
import { rowsWithSenders, withSendersKept } from './senders';

let studio: TestStudio;
let ofParent;
beforeEach(async () => {
  studio = new TestStudio();
  ofParent = await studio.sent(900, { billTo: { name: 'Tom Quinn' } });
});

const receipt = () => new PaperReader(studio).receipt();

async function makeVoid({ id }) {
  const rows = await studio.list('payments', 'documentId', id);
  const edits = voidIntoHeld(id, rows, EDIT_CONTEXT);
  await studio.save(withSendersKept(edits, fileOf(studio)));
}

test('what a payer sent too much is refunded to them', async () => {
  await receive(studio, 1000, { excessTo: HELD });
  await studio.save(
    refundHeld(rowsWithSenders(fileOf(studio)), TODAY, EDIT_CONTEXT),
  );
  expect(receipt()).toMatch(/Refunded to Tom Quinn .*\$100\.00/);
});

test('a payment stays its sender’s when its invoice is voided', async () => {
  await receive(studio, 1000, { excessTo: HELD });
  await makeVoid(ofParent);
  expect(receipt()).toContain('Received from Tom Quinn');

  const ofCustomer = await studio.sent(200);
  await studio.pay(ofCustomer, 200);
  await makeVoid(ofCustomer);
  expect(studio.rows('payments')).toMatchObject([
    { documentId: null, paidBy: 'Tom Quinn' },
    { documentId: null, paidBy: 'Tom Quinn' },
    { documentId: null, paidBy: null },
  ]);
});

test('a statement or a receipt asks its reader to pay only what is billed to them', async () => {
  const asked = new PaperReader(studio, ({ pay }) => `${pay.amount / 1000}`);
  const ofCustomer = await studio.sent(200);
  await studio.pay(ofParent, 100);
  expect([asked.receipt(), asked.statement()]).toEqual(['800', '200']);
  await studio.pay(ofCustomer, 50, { paidBy: 'Aunt May' });
  expect([asked.receipt(), asked.statement()]).toEqual(['0', '150']);
});
