import { screen, waitFor } from '@testing-library/react-native';
import { goTo, newAccount, signInAs, tap, type } from './support/actions';
import { pickDate } from './support/pickDate';

test('an order is copied to a new customer and a later hour, and is then left to pay', async () => {
  const at = (hour: number, minute: number) =>
    new Date(2099, 5, 12, hour, minute).toISOString();
  const account = await newAccount();
  const { id } = await account.order({
    status: 'booked',
    lines: [{ description: 'Mini shoot', qty: 1, unitPrice: 150 }],
    events: [{ startsAt: at(10, 0), endsAt: at(10, 20) }],
  });
  await signInAs(account);
  await goTo(`/orders/${id}`);
  await tap('Copy order');
  await type('Name', 'Ben Cole');
  await pickDate('Start time', new Date(2001, 0, 15, 10, 30));
  await tap('Save');
  await waitFor(async () =>
    expect(
      (await account.sync()).changes.orders.items.find(
        (each) => each.id !== id,
      ),
    ).toMatchObject({
      events: [{ startsAt: at(10, 30), endsAt: at(10, 50) }],
    }),
  );

  await tap(/Ben Cole/);
  await tap(/Left to pay/);
  expect(await screen.findByTestId('figure-Left to pay')).toHaveTextContent(
    /\$150\.00/,
  );
});
