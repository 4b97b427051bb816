import { expect, test } from 'vitest';
import { create, oneLine, update } from './support/edits';
import { TestPhone, TODAY } from './support/TestPhone';
import { useBackend } from './support/useBackend';

const backend = useBackend();

test("what is still to invoice follows an order and the account's tax rate, on both devices and after a restart", async () => {
  const account = await backend.newAccount();
  const [here, there] = [
    await TestPhone.open(account, { online: false }),
    await TestPhone.open(account, { online: false }),
  ];
  const customer = create('customers', { name: 'Ada Quinn' });
  const order = create('orders', {
    customerId: customer.id,
    title: 'Wedding',
    status: 'booked',
    lines: oneLine(1000),
  });
  const settings = {
    op: 'update',
    resource: 'me',
    id: account.user.id,
  } as const;
  const shownOn = ({ studio }: TestPhone) => [
    studio.totalsOf(customer.id, TODAY).toInvoice,
    studio.customerRows({ today: TODAY })[0]?.totals.toInvoice,
  ];

  for (const [edits, amount] of [
    [[customer, order], 1_000_000],
    [[{ ...settings, body: { defaultTaxRate: 20 } }], 1_200_000],
    [[update(order, { discount: 100 })], 1_080_000],
    [[update(order, { status: 'cancelled' })], 0],
  ] as const) {
    here.sync.setOnline(false);
    await here.save(...edits);
    expect(shownOn(here)).toEqual([amount, amount]);
    for (const phone of [here, there]) {
      await phone.connect();
      expect(shownOn(phone)).toEqual([amount, amount]);
      await phone.restart();
      expect(shownOn(phone)).toEqual([amount, amount]);
    }
  }
});
