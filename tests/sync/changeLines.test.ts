import { oldestFirst } from '@pbm/shared/helpers/recordOrder';
import { lineText } from '@pbm/shared/views/history/lineText';
import { numberGaps } from '@pbm/shared/views/books/numberGaps';
import { describe, expect, test } from 'vitest';
import { callApi } from '../../app/src/sync/callApi';
import {
  create,
  invoiceFor,
  newJob,
  oneLine,
  paymentOn,
  remove,
  update,
} from './support/edits';
import { readBackend } from './support/readBackend';
import { TestPhone } from './support/TestPhone';
import { useBackend } from './support/useBackend';

const backend = useBackend();
const READER = { locale: 'en-US', timeZone: 'UTC' };

const linesOn = ({ studio }: TestPhone) => oldestFirst(studio.all('activity'));
const textsOn = (phone: TestPhone) =>
  linesOn(phone).map((line) => lineText(line, READER));
const kindsOn = (phone: TestPhone) =>
  linesOn(phone).map(({ subject, kind }) => `${subject} ${kind}`);

/** A phone whose clock moves with each save, so that its lines have an order. */
async function setUp() {
  const account = await backend.newAccount();
  const phone = await TestPhone.open(account);
  const save: TestPhone['save'] = (...edits) => {
    phone.clock.advance(1000);
    return phone.save(...edits);
  };
  const job = newJob(900);
  await save(...job.edits);
  const other = () => TestPhone.open(account, { now: Date.now() + 60_000 });
  return { ...job, account, phone, save, other };
}

test('the lines that a phone shows offline are the backend’s, and explain the gap in the books', async () => {
  const { account, phone, save, customer, order, invoice } = await setUp();
  const [payment, draft, last] = [
    paymentOn(invoice, 200),
    invoiceFor(order, 50),
    invoiceFor(order, 60),
  ];
  await save(update(invoice, { status: 'sent' }), payment, draft, last);
  phone.sync.setOnline(false);
  await save(update(invoice, { lines: oneLine(700) }));
  await save(remove(payment));
  await save(remove(draft));
  const offline = linesOn(phone);
  const texts = textsOn(phone);
  expect(texts).toEqual([
    expect.stringContaining('total from $900.00 to $700.00'),
    expect.stringMatching(/^Payment of \$200\.00 .* deleted$/),
    expect.stringMatching(/^Invoice INV-\d{4}-0002 for \$50\.00 deleted$/),
  ]);

  await phone.connect();
  const stored = await readBackend(account.transport);
  expect(oldestFirst(stored.activity)).toEqual(offline);
  expect(
    await callApi(
      account.transport,
      'GET',
      `/customers/${customer.id}/activity`,
    ),
  ).toEqual({
    items: offline.map(({ createdAt: at, kind, recordId }, place) => ({
      at,
      kind,
      recordId,
      text: texts[place],
    })),
  });
  expect(
    numberGaps('invoice', [], stored.activity, { from: '', to: '2999-12-31' }),
  ).toMatchObject([
    {
      number: offline[2]?.number,
      reason: expect.stringMatching(/^A draft that was deleted on/),
    },
  ]);
});

test('a draft that is made and deleted offline is accounted for once it has taken a number', async () => {
  const { phone, save, order } = await setUp();
  phone.sync.setOnline(false);
  const draft = invoiceFor(order, 50);
  await save(draft);
  await save(remove(draft));
  await phone.connect();
  expect(textsOn(phone)).toEqual([
    expect.stringMatching(/0002 for \$50\.00 deleted$/),
  ]);
});

describe('after a restore', () => {
  test('the lines come back once, from two phones, and one that both histories made is one', async () => {
    const { account, phone, save, order, invoice, other } = await setUp();
    const restore = await backend.backUp();
    await save(update(order, { status: 'cancelled' }));
    await save(update(invoice, { status: 'void' }));
    const second = await other();
    await restore();

    await (await other()).save(update(invoice, { status: 'void' }));
    await phone.connect();
    await second.connect();
    expect(kindsOn(second)).toEqual(['order edited', 'invoice voided']);
    expect((await readBackend(account.transport)).activity).toHaveLength(2);
    expect(second.status.notSaved).toEqual([]);
  });

  test('a line keeps no deleted customer alive, and their numbers stay', async () => {
    const { phone, save, customer, invoice, other } = await setUp();
    await save(remove(invoice));
    const restore = await backend.backUp();
    await save(
      create('activity', {
        kind: 'shared',
        subject: 'statement',
        recordId: customer.id,
      }),
    );
    await restore();

    await (await other()).save(remove(customer));
    await phone.connect();
    expect(phone.studio.all('customers')).toEqual([]);
    expect(linesOn(phone)).toMatchObject([
      { kind: 'deleted', customerId: null },
    ]);
    expect(phone.status.notSaved).toEqual([]);
  });

  test('a deletion that is not put back leaves no line that says it happened', async () => {
    const { phone, save, invoice, other } = await setUp();
    const restore = await backend.backUp();
    await save(remove(invoice));
    await restore();

    await (await other()).save(paymentOn(invoice, 100));
    await phone.connect();
    expect(phone.studio.get('documents', invoice.id)).toBeDefined();
    expect(linesOn(phone)).toEqual([]);
  });

  test('lines follow an order that the other history gave to someone else', async () => {
    const { phone, save, order, other } = await setUp();
    const restore = await backend.backUp();
    await save(update(order, { status: 'cancelled' }));
    await restore();

    const bo = create('customers', { name: 'Bo' });
    await (await other()).save(bo, update(order, { customerId: bo.id }));
    await phone.connect();
    const own = oldestFirst(phone.studio.list('activity', 'customerId', bo.id));
    expect(own.map(({ kind }) => kind)).toEqual(['edited', 'moved']);
  });
});
