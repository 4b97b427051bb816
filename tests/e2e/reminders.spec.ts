import { addDays, toInstant, utcDay } from '@pbm/shared/helpers/dates/day';
import { formatDay } from '@pbm/shared/helpers/dates/formatDate';
import { saveSheet } from './support/saveSheet';
import { button, fill, openTab, tap } from './support/screens';
import { expect, test } from './support/test';

// Near the real day, so that the sign-in stays valid on the moved clock.
const today = addDays(utcDay(toInstant(Date.now())), 1);
const tomorrow = addDays(today, 1);

const dayBefore = `${today}T10:00:00.000Z`;
const twoHoursBefore = `${tomorrow}T08:00:00.000Z`;

for (const [time, expected] of [
  ['08:00', [dayBefore, twoHoursBefore]],
  ['15:00', [twoHoursBefore]],
] as const) {
  test(`check 3: an event tomorrow at 10:00, saved at ${time}, has ${expected.length} reminder(s) and a dot`, async ({
    page,
    account,
    clock,
    signIn,
  }) => {
    const now = Date.parse(`${today}T${time}Z`);
    clock.advance(now - clock.now());
    await page.clock.setSystemTime(now);
    const customer = await account.customer();
    await signIn(page);

    await openTab(page, 'Orders');
    await button(page, 'New order').first().click();
    await page.getByRole('radio', { name: 'Existing customer' }).click();
    await tap(page, 'Customer: Choose');
    await tap(page, customer.name);
    await tap(page, 'Add event');
    await fill(page, { Title: 'Shoot', Date: tomorrow, 'Start time': '10:00' });
    await tap(page, 'Save');
    await expect(button(page, /^Advance to/)).toBeVisible();
    await expect
      .poll(
        async () => (await account.ok('GET', '/reminders?timeZone=UTC')).items,
      )
      .toMatchObject(expected.map((fireAt) => ({ fireAt })));

    await page.goBack();
    await openTab(page, 'Calendar');
    if (tomorrow.endsWith('-01')) await tap(page, 'Next month');
    const day = button(page, new RegExp(`^${formatDay(tomorrow)}, 1 event`));
    await expect(day.getByTestId('event-dot')).toBeVisible();
  });
}

test('lead times are changed in Settings, which says that reminders come on the phone', async ({
  app,
  account,
}) => {
  await openTab(app, 'Settings');
  await expect(app.getByText(/^A browser shows no reminders/)).toBeVisible();
  await tap(app, /^Before an event 1 day before · 2 hours before/);
  await tap(app, 'Remove reminder 1');
  await tap(app, 'Add a reminder');
  await fill(app, { 'Reminder 2': '400' });
  await tap(app, 'Save');
  await expect(app.getByText('Use at most a year.')).toBeVisible();

  await fill(app, { 'Reminder 2': '45' });
  await tap(app, 'Unit: Days');
  await tap(app, 'Minutes');
  await saveSheet(app);
  await expect(button(app, /2 hours before · 45 minutes before/)).toBeVisible();
  await expect
    .poll(account.me)
    .toMatchObject({ reminderLeads: [120, 45], dueReminderLeads: [4320] });
});
