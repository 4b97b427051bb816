import { expectAccessible } from './support/expectAccessible';
import { saveSheet } from './support/saveSheet';
import { button, fill, openTab, tap } from './support/screens';
import { expect, test } from './support/test';

test('services, deliverables and packages are added, edited and archived', async ({
  app,
  account,
}) => {
  await openTab(app, 'Settings');
  await tap(app, /^Catalogue/);

  await tap(app, 'Add a service');
  await tap(app, 'Save');
  await expect(app.getByText('Name is required.')).toBeVisible();
  await fill(app, { Name: 'Coverage', Price: '450', Cost: '100' });
  await saveSheet(app);
  await tap(app, /^Coverage/);
  await fill(app, { Price: '500' });
  await saveSheet(app);

  await openTab(app, 'Deliverables');
  await tap(app, 'New deliverable');
  await app.getByRole('radio', { name: 'Print' }).click();
  await fill(app, { Name: 'Canvas', Price: '100' });
  await expectAccessible(app);
  await saveSheet(app);

  await openTab(app, 'Packages');
  await tap(app, 'New package');
  await fill(app, { Name: 'Gold', 'Package price': '700' });
  await tap(app, 'Save');
  await expect(app.getByText(/^Add at least one item/)).toBeVisible();
  for (const item of [/^Coverage/, /^Canvas/]) {
    await tap(app, 'Add an item');
    await tap(app, item);
  }
  await tap(app, 'Add an item');
  await expect(app.getByText(/^Everything on offer is in/)).toBeVisible();
  await tap(app, 'Close');
  await tap(app, 'Item 2: Canvas');
  await expect(button(app, /^Coverage/)).toBeHidden();
  await tap(app, /^Canvas/);
  await app.getByLabel('Quantity').last().fill('3');
  await expect(app.getByTestId('figure-Sold separately')).toContainText(
    '$800.00',
  );
  await expectAccessible(app);
  await tap(app, 'Save');
  await tap(app, /^Gold Coverage · 3 × Canvas.*\$700\.00/);
  await fill(app, { 'Package price': '750' });
  await tap(app, 'Save');
  await tap(app, /^Gold.*\$750\.00/);
  await tap(app, 'Archive');
  await tap(app, /^Gold.*Archived/);
  await tap(app, 'Restore');

  await openTab(app, 'Services');
  await tap(app, /^Coverage/);
  await tap(app, 'Archive');
  await expect(button(app, /^Coverage.*Archived/)).toBeVisible();
  await openTab(app, 'Packages');
  await tap(app, 'New package');
  await tap(app, 'Add an item');
  await expect(button(app, /^Canvas/)).toBeVisible();
  await expect(button(app, /^Coverage/)).toBeHidden();

  const stored = async (resource: string) =>
    (await account.ok('GET', `/${resource}`)).items;
  await expect
    .poll(() => stored('catalog'))
    .toMatchObject([
      { name: 'Canvas', type: 'deliverable', kind: 'print', cost: '0.00' },
      { name: 'Coverage', price: '500.00', cost: '100.00', archived: true },
    ]);
  expect(await stored('packages')).toMatchObject([
    { price: '750.00', archived: false, items: [{ qty: 1 }, { qty: 3 }] },
  ]);
});
