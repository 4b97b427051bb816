import { linesOf } from '../support/ApiClient';
import { expectAccessible } from './support/expectAccessible';
import {
  button,
  dialog,
  field,
  fill,
  openRecord,
  openTab,
  shown,
  tap,
} from './support/screens';
import { expect, test } from './support/test';

test.use({ timezoneId: 'America/New_York' });

test('a wedding in Rome is at 3 PM in New York and in Rome', async ({
  page,
  account,
  signIn,
  newPhone,
}) => {
  await account.order({
    title: 'Tuscan portraits',
    events: [{ startsAt: '2099-06-12T13:30:00Z', timeZone: 'Europe/Rome' }],
  });
  const { id } = await account.order();
  await signIn(page);
  await openRecord(page, 'orders', id);
  await tap(page, 'Edit');
  await tap(page, 'Add event');
  await fill(page, { Date: '2099-03-08', 'Start time': '02:30' });
  await tap(page, 'Save');
  await expect(shown(page, /^The clocks go forward/)).toBeVisible();

  await fill(page, { Date: '2099-06-12', 'Start time': '15:00' });
  await tap(page, /^Type, end/);
  await tap(page, 'Time zone: New York');
  await fill(page, { Search: 'tuscany' });
  await tap(page, /^Rome/);
  await expect(
    shown(page, /^This overlaps Tuscan portraits .*3:30.PM Rome time/),
  ).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Save');
  await expect(shown(page, /12 Jun 2099, 3:00.PM Rome time$/)).toBeVisible();
  await expect
    .poll(async () => (await account.ok('GET', '/reminders')).items)
    .toContainEqual(
      expect.objectContaining({
        orderId: id,
        fireAt: '2099-06-12T11:00:00.000Z',
      }),
    );

  await tap(page, 'Edit');
  await expect(shown(page, /^This overlaps .*Rome time\)\.$/)).toBeVisible();

  const inRome = await newPhone({ timezoneId: 'Europe/Rome' });
  await signIn(inRome);
  await openRecord(inRome, 'orders', id);
  await expect(shown(inRome, /12 Jun 2099, 3:00.PM$/)).toBeVisible();
});

test('Advance can be undone, and orders are found by status and by venue', async ({
  page,
  account,
  signIn,
}) => {
  const { id } = await account.order({
    title: 'Gala',
    events: [{ startsAt: '2099-06-12T13:30:00Z', location: 'Pier 9' }],
  });
  await account.order({ title: 'Elopement', status: 'booked' });
  await page.clock.install();
  await signIn(page);
  await openTab(page, 'Orders');
  await fill(page, { 'Search orders': 'pier' });
  await expect(button(page, /^Elopement/)).toBeHidden();
  await tap(page, /^Gala/);

  const status = (name: string) =>
    page.getByRole('img', { name: `Status: ${name}` });
  await status('Enquiry').waitFor();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await button(page, 'Advance to Booked').press('Enter');
  await expect(status('Booked')).toBeVisible();
  await button(page, 'Undo').press('Enter');
  await page.clock.runFor(10_000);
  await page.clock.resume();
  await expect(status('Enquiry')).toBeVisible();
  expect((await account.read('orders', id)).status).toBe('enquiry');

  await page.goBack();
  await fill(page, { 'Search orders': '' });
  await expect(button(page, /^Elopement/)).toBeVisible();
  await tap(page, 'Status: All');
  await tap(dialog(page, 'Status'), 'Enquiry');
  await expect(button(page, /^Elopement/)).toBeHidden();
  await expect(button(page, /^Gala/)).toBeVisible();
});

test('with large text, a line’s labels stay whole', async ({
  page,
  account,
  signIn,
}) => {
  const { id } = await account.order({ lines: linesOf(500) });
  await signIn(page);
  await openRecord(page, 'orders', id);
  await tap(page, 'Edit');
  await expect(field(page, 'Quantity')).toBeVisible();
  await page.addStyleTag({
    content: '* { font-size: 28px !important; line-height: 30px !important }',
  });
  expect((await shown(page, /^Quantity$/).boundingBox())?.height).toBe(30);
});
