import { expect, test } from 'vitest';
import { TestStudio, TODAY } from '../testing/TestStudio';
import { EDIT_CONTEXT, receive } from '../testing/transferSteps';
import { datedToday, refundBounced } from './endedMonth';
import { groupByTransfer } from './payments/transfers';

test.each([
  ['keeps its days to pay', '2027-01-24', '2027-03-29'],
  ['keeps a distant due date', '2027-06-01', '2027-06-01'],
  ['is due today if its distant due date has passed', '2027-03-01', TODAY],
])('an old draft that is dated today %s', (_, dueDate, expected) => {
  const instalments = [{ id: 'retainer', dueDate: '2027-01-10', amount: 1 }];
  expect(
    datedToday({ issueDate: '2027-01-10', dueDate, instalments }, TODAY),
  ).toMatchObject({
    issueDate: TODAY,
    dueDate: expected,
    instalments: [{ dueDate: TODAY }],
  });
});

async function paidInJanuary(excessTo: 'held' | 'tip') {
  const studio = new TestStudio();
  await studio.sent(100);
  await receive(
    studio,
    130,
    { excessTo },
    { date: '2027-01-20', paidBy: 'Ben', method: 'card' },
  );
  const [transfer] = groupByTransfer(studio.rows('payments'));
  const bounce = () =>
    refundBounced(transfer, studio.rows('payments'), TODAY, EDIT_CONTEXT);
  return { studio, bounce };
}

test('a bounced transfer is refunded today as one, and is outstanding again', async () => {
  const { studio, bounce } = await paidInJanuary('held');
  await studio.save(bounce() ?? []);
  const refund = {
    kind: 'refund',
    date: TODAY,
    credited: false,
    paidBy: 'Ben',
    method: 'card',
  };
  expect(groupByTransfer(studio.rows('payments'))[1]).toMatchObject([
    refund,
    refund,
  ]);
  expect(studio.totals()).toMatchObject({ outstanding: 100_000, held: 0 });
  expect(bounce()).toBeNull();
});

test('a transfer cannot bounce with a tip in it, or once its held part is used', async () => {
  expect((await paidInJanuary('tip')).bounce()).toBeNull();
  const { studio, bounce } = await paidInJanuary('held');
  await studio.pay(await studio.sent(10), 10, { fromHeld: true });
  expect(bounce()).toBeNull();
});
