import { shown } from './support/screens';
import { expect, test } from './support/test';

test('with Wi-Fi off, the app still follows a server on the same machine', async ({
  app,
  account,
}) => {
  await app.addInitScript(() =>
    Object.defineProperty(navigator, 'onLine', { value: false }),
  );
  await app.clock.install();
  await account.create('customers', { name: 'Bo Lind' });
  await app.goto('/app/customers');
  await expect(shown(app, 'Bo Lind')).toBeVisible();
  await expect(shown(app, /offline/i)).toHaveCount(0);

  await account.create('customers', { name: 'Mira Shah' });
  await app.clock.fastForward(30_000);
  await expect(shown(app, 'Mira Shah')).toBeVisible();
});
