import { expectAccessible } from './support/expectAccessible';
import { button, openTab, tap } from './support/screens';
import { expect, test } from './support/test';

test.use({ timezoneId: 'America/Los_Angeles' });

test('the month’s events are listed until a day is picked, a night event is on both of its days, and cancelled orders can be hidden', async ({
  page,
  account,
  signIn,
}) => {
  await page.clock.setSystemTime('2027-03-15T09:00-07:00');
  const gala = await account.order({
    title: 'Gala',
    events: [
      {
        startsAt: '2027-03-31T20:00:00-07:00',
        endsAt: '2027-04-01T01:00:00-07:00',
        location: 'Pier 9',
      },
    ],
  });
  const off = await account.order({
    title: 'Elopement',
    events: [{ startsAt: '2027-03-31T10:00:00-07:00' }],
  });
  await account.edit('orders', off.id, { status: 'cancelled' });
  await signIn(page);
  await openTab(page, 'Calendar');

  await expect(page.getByTestId('event-dot')).toHaveCount(2);
  await expect(button(page, /31 Mar, /)).toHaveText([/Elopement/, /Gala/]);
  await tap(page, '30 Mar 2027');
  await expect(button(page, /Gala/)).toBeHidden();
  await tap(page, 'Whole month');
  await expect(button(page, /Gala/)).toBeVisible();
  await tap(page, '31 Mar 2027, 2 events');
  await expect(button(page, /Elopement.*Cancelled/)).toBeVisible();
  await expect(
    button(page, /Gala 8:00\sPM – 1 Apr, 1:00\sAM.*Pier 9/),
  ).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('checkbox', { name: 'Hide cancelled orders' }).click();
  await expect(page.getByTestId('event-dot')).toHaveCount(1);
  await expect(button(page, /Elopement/)).toBeHidden();

  await tap(page, 'Next month');
  await expect(button(page, '1 Apr 2027, 1 event')).toBeVisible();
  await tap(page, /Gala 31 Mar, 8:00\sPM/);
  await expect(page).toHaveURL(new RegExp(`/orders/${gala.id}`));

  await page.goBack();
  await tap(page, 'Today');
  await expect(button(page, 'Today, 15 Mar 2027')).toBeVisible();

  await page.reload();
  await expect(page.getByRole('checkbox')).toBeChecked();
  await tap(page, 'Go to a month');
  await tap(page, 'Next year');
  await expectAccessible(page);
  await tap(page, 'July 2028');
  await expect(button(page, '1 Jul 2028')).toBeVisible();
});
