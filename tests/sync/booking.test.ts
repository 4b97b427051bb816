import { withBookings } from '@pbm/shared/rules/orders/bookEnquiries';
import { expect, test } from 'vitest';
import { newJob, paymentOn, remove, update } from './support/edits';
import { TestPhone } from './support/TestPhone';
import { useBackend } from './support/useBackend';

const backend = useBackend();

test.each(['cancelled', 'deleted'])(
  'a payment that books an enquiry is kept when another device has %s the order',
  async (fate) => {
    const account = await backend.newAccount();
    const { customer, order, invoice, edits } = newJob(1000);
    const a = await TestPhone.open(account);
    await a.save(...edits);
    const b = await TestPhone.open(account);

    await a.save(
      fate === 'deleted'
        ? remove(order)
        : update(order, { status: 'cancelled' }),
    );
    const save = withBookings(
      [paymentOn(invoice, 400)],
      b.studio.recordsOf(customer.id),
    );
    expect(save).toHaveLength(2);
    await b.save(...save);
    await a.connect();

    expect(b.status.notSaved).toEqual([]);
    expect(a.header(customer.id)).toEqual([1000, 400, 600]);
    expect(b.studio.get('orders', order.id)?.status ?? 'deleted').toBe(fate);
  },
);
