import { writeFile } from 'node:fs/promises';
import { findProgram } from '../../scripts/testing/findProgram';
import { CORE_INVOICE, doCoreJob } from '../support/coreJob';
import { startWebKit } from './support/startWebKit';
import { expect } from './support/test';
import { webKitHands } from './support/webKitHands';
import { test as base } from './support/withProxy';

type IPhone = Awaited<ReturnType<typeof startWebKit>> &
  ReturnType<typeof webKitHands> & {
    /** Leaves the app, and opens it from nothing. */
    launch: (path?: string) => Promise<void>;
    signIn: () => Promise<void>;
    pay: (amount: string) => Promise<void>;
  };

/** Runs in the page, since WebKit's driver does not pass on the console. */
function collectErrors() {
  const { errors } = Object.assign(window, { errors: [] as string[] });
  console.error = (...parts) => errors.push(parts.join(' '));
  addEventListener('error', ({ message }) => errors.push(message));
  addEventListener('unhandledrejection', ({ reason }) =>
    errors.push(String(reason)),
  );
}

const test = base.extend<{ iPhone: IPhone }>({
  async iPhone({ reverseProxy, backend, account }, use, info) {
    const webKit = await startWebKit();
    const { driver } = webKit;
    const hands = webKitHands(driver);
    const expectNoErrors = async () =>
      expect(await driver.executeScript('return window.errors ?? []')).toEqual(
        [],
      );
    const launch = async (path = '') => {
      await expectNoErrors();
      await driver.get('about:blank');
      await driver.get(`${reverseProxy.url}/app/${path}`);
      await driver.executeScript(collectErrors);
    };
    await use({
      ...webKit,
      ...hands,
      launch,
      async signIn() {
        const { email } = await account.me();
        await launch();
        await hands.type('E-mail address', email);
        await hands.tap('Send code');
        await hands.see('Code');
        await hands.type('Code', backend.codeFor(email));
        await hands.tap('Sign in');
        await hands.see('Revenue collected');
      },
      async pay(amount) {
        await hands.tap('Record payment');
        await hands.type('Amount', amount);
        await hands.tap('Save payment');
      },
    });
    if (info.status !== 'passed')
      await writeFile(
        info.outputPath('webkit.png'),
        await driver.takeScreenshot(),
        'base64',
      );
    await expectNoErrors().finally(webKit.stop);
  },
});

test.skip(
  !findProgram('WebKitWebDriver') || !findProgram('Xvfb'),
  'Needs webkit2gtk-driver and xvfb',
);
test.slow();

test('WebKit does the core job, then reopens and saves with the server down', async ({
  iPhone,
  account,
  reverseProxy,
}) => {
  await account.ok('PATCH', '/me', { businessName: 'Lumen Studio' });
  await iPhone.signIn();
  expect(await doCoreJob(iPhone)).toMatch(CORE_INVOICE);
  const [{ id }] = (await account.ok('GET', '/customers')).items;
  await expect.poll(() => account.totals(id)).toBe('1100.00 / 400.00 / 700.00');
  await iPhone.driver.executeScript(
    'return navigator.serviceWorker.ready.then(() => true)',
  );

  reverseProxy.answer = () => ({ status: 502, body: 'Bad gateway' });
  await iPhone.launch(`customers/${id}`);
  await iPhone.pay('200');
  await iPhone.expectTotals('1,100 / 600 / 500');
  await iPhone.launch(`customers/${id}`);
  await iPhone.expectTotals('1,100 / 600 / 500');
  await iPhone.see('Pending sync');

  reverseProxy.answer = () => null;
  await iPhone.launch();
  await expect.poll(() => account.totals(id)).toBe('1100.00 / 600.00 / 500.00');
});

test('WebKit opens the stored studio in each of 30 cold launches', async ({
  iPhone,
  account,
}) => {
  await account.invoice(1234);
  await iPhone.signIn();
  for (let launch = 0; launch < 30; launch++) {
    await iPhone.launch();
    await iPhone.see('$1,234.00');
  }
});

test('WebKit sizes a date like any field, and saves after losing its storage process', async ({
  iPhone,
  account,
}) => {
  const { customerId } = await account.invoice(1000);
  await iPhone.signIn();
  await iPhone.launch(`customers/${customerId}`);
  await iPhone.tap('Record payment');
  await iPhone.type('Amount', '250');
  const boxOf = async (label: string) =>
    (await iPhone.find('input', label)).getRect();
  const { width, height } = await boxOf('Amount');
  expect(await boxOf('Date')).toMatchObject({ width, height });

  // Under a driver, ending that process ends the page too. So the connection is cut, with no event to say so.
  await iPhone.driver.executeScript(() => {
    const { transaction } = IDBDatabase.prototype;
    IDBDatabase.prototype.transaction = function (...args) {
      IDBDatabase.prototype.transaction = transaction;
      this.close();
      return this.transaction(...args);
    };
  });
  await iPhone.tap('Save payment');
  await iPhone.expectTotals('1,000 / 250 / 750');
  await expect
    .poll(() => account.totals(customerId))
    .toBe('1000.00 / 250.00 / 750.00');
});
