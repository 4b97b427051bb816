import type { Save } from '@pbm/shared/model/requests/saves';
import { describe, expect, test } from 'vitest';
import type { Tabs } from '../../app/src/sync/KeyValueStorage';
import { create, newJob, paymentOn, update } from './support/edits';
import { readBackend, readPhone } from './support/readBackend';
import { goodNetwork, TestPhone } from './support/TestPhone';
import { useBackend } from './support/useBackend';

const backend = useBackend();
const newCustomer = (name = 'Bo Lind') => create('customers', { name });
const apiError = (code: string) => ({ error: { code, message: code } });

describe('a failure', () => {
  test.each([
    [500, apiError('server_error'), apiError('server_error').error.message],
    [429, apiError('too_often'), apiError('too_often').error.message],
    [408, apiError('invalid'), apiError('invalid').error.message],
    [500, '<html>Error</html>', 'The server had a problem (500)'],
    [502, '<html>Bad gateway</html>', 'down or restarting (502)'],
    [504, '<html>Time-out</html>', 'took too long'],
    [413, '<html>Too large</html>', 'too large (413)'],
    [404, '<html>Not found</html>', 'Check the server address'],
    [403, { message: 'Blocked by the proxy' }, 'proxy or firewall'],
    [200, '<html>Welcome to the hotel</html>', 'wants you to log in'],
    [200, { portal: true }, 'wants you to log in'],
  ])(
    'with %i %j keeps the change, says why once, and backs off',
    async (status, body, cause) => {
      const reason = expect.stringContaining(cause);
      const account = await backend.newAccount();
      const phone = await TestPhone.open(account);
      let attempts = 0;
      phone.network = async ({ method }) => {
        if (method === 'POST') attempts++;
        return { status, body };
      };
      await phone.save(newCustomer());
      for (let second = 0; second < 15; second++) {
        phone.clock.advance(1000);
        await phone.idle();
      }
      // At 0, 2, 6 and 14 seconds.
      expect(attempts).toBe(4);
      expect(phone.status).toMatchObject({
        pendingCount: 1,
        failing: true,
        problem: reason,
        notSaved: [],
      });
      expect(phone.notices).toEqual([{ type: 'unsent', reason }]);

      phone.network = goodNetwork;
      phone.clock.advance(15_000);
      await phone.idle();
      expect(phone.status).toMatchObject({
        pendingCount: 0,
        failing: false,
        problem: null,
      });
      expect((await readBackend(account.transport)).customers).toHaveLength(1);
    },
  );

  test('at a proxy’s size limit is got round with smaller requests', async () => {
    const account = await backend.newAccount();
    const phone = await TestPhone.open(account, { online: false });
    for (let count = 0; count < 8; count++) await phone.save(newCustomer());
    phone.network = async (request, ...rest) =>
      request.body?.saves?.length > 2
        ? { status: 413, body: '<html>Too large</html>' }
        : goodNetwork(request, ...rest);

    await phone.connect();

    expect(phone.status).toMatchObject({ pendingCount: 0, problem: null });
    expect((await readBackend(account.transport)).customers).toHaveLength(8);
  });

  test('of the sign-in keeps the queue for the next one', async () => {
    const account = await backend.newAccount();
    const phone = await TestPhone.open(account);
    await account.transport({ method: 'POST', path: '/auth/sign-out' });
    await phone.save(newCustomer());
    expect(phone.status).toMatchObject({
      signInEnded: true,
      problem: 'Your sign-in has ended. Sign in again.',
      pendingCount: 1,
      notSaved: [],
    });

    phone.account = await backend.signIn(account.user.email);
    await phone.restart();
    await phone.connect();
    expect(phone.status).toMatchObject({ signInEnded: false, pendingCount: 0 });
    expect((await readBackend(phone.account.transport)).customers).toHaveLength(
      1,
    );
  });

  test('of storage refuses a save, holds back a pull, and loses nothing', async () => {
    const account = await backend.newAccount();
    const [phone, other] = [
      await TestPhone.open(account),
      await TestPhone.open(account),
    ];
    await other.save(...newJob(1000).edits);
    phone.sync.setOnline(false);
    await phone.save(newCustomer('Kept'));
    phone.storage.capacity = phone.storage.size + 100;
    await expect(phone.save(newCustomer('No room'))).rejects.toThrow('full');
    await phone.connect();
    expect(phone.notices).toEqual([{ type: 'storage_failed' }]);
    expect(phone.studio.all('customers')).toMatchObject([{ name: 'Kept' }]);

    await phone.restart();
    await phone.connect();
    expect(phone.studio.all('customers')).toHaveLength(2);
    expect(readPhone(phone.studio)).toEqual(
      await readBackend(account.transport),
    );
  });

  test.each([
    ['manifest', () => '{'],
    ['bucket', () => ''],
    ['bucket', (text: string) => text.slice(0, -20)],
  ])('to read the %s pulls again and keeps the queue', async (part, spoil) => {
    const account = await backend.newAccount();
    const phone = await TestPhone.open(account);
    const { customer, invoice, edits } = newJob(1000);
    await phone.save(...edits);
    phone.sync.setOnline(false);
    await phone.save(paymentOn(invoice, 400));
    const { values } = phone.storage;
    for (const [key, text] of values) {
      if (key.includes(`/${part}`)) values.set(key, spoil(text));
    }
    await phone.restart();
    expect(phone.status).toMatchObject({
      pendingCount: 1,
      firstSync: { done: 0 },
    });

    await phone.connect();
    expect(phone.status).toMatchObject({
      pendingCount: 0,
      firstSync: null,
      notSaved: [],
    });
    expect(phone.header(customer.id)).toEqual([1000, 400, 600]);
  });
});

test('accounts on one phone are kept apart, and wiping one leaves the other', async () => {
  const values = new Map<string, string>();
  const first = await TestPhone.open(await backend.newAccount(), {
    values,
    online: false,
  });
  await first.save(newCustomer());
  const kept = new Map(values);

  const second = await TestPhone.open(await backend.newAccount(), { values });
  expect(second.studio.all('customers')).toEqual([]);
  await second.save(newCustomer());
  // The wipe comes while a cycle is under way.
  const saving = second.sync.save(newCustomer());
  await new Promise(setImmediate);
  await second.sync.wipe();
  await saving;
  await second.idle();
  expect(values).toEqual(kept);
});

function browserTabs(): () => Tabs {
  const locks = new Map<string, Promise<unknown>>();
  const listeners = new Map<object, () => void>();
  return () => {
    const tab: Tabs = {
      exclusive(name, job) {
        const turn = (locks.get(name) ?? Promise.resolve()).then(job);
        locks.set(
          name,
          turn.catch(() => {}),
        );
        return turn;
      },
      announce: () =>
        listeners.forEach((hear, other) => other !== tab && hear()),
      watch(_, listener) {
        listeners.set(tab, listener);
        return () => void listeners.delete(tab);
      },
    };
    return tab;
  };
}

test('two tabs see each other’s changes, and send each of them once', async () => {
  const account = await backend.newAccount();
  const [values, newTab] = [new Map<string, string>(), browserTabs()];
  const open = () =>
    TestPhone.open(account, { values, tabs: newTab(), online: false });
  const [a, b] = [await open(), await open()];
  const { customer, order, invoice, edits } = newJob(1000);
  await a.save(
    ...edits,
    update(order, { status: 'booked' }),
    update(order, { status: 'cancelled' }),
  );
  b.clock.advance(1000);
  await expect.poll(() => b.header(customer.id)).toEqual([1000, 0, 1000]);
  await b.save(paymentOn(invoice, 400));

  let writes = 0;
  a.network = b.network = ({ body }, deliver) => {
    const { saves = [] } = (body ?? {}) as { saves?: Save[] };
    writes += saves.flatMap((save) => save.writes).length;
    return deliver();
  };
  await Promise.all([a.connect(), b.connect()]);
  expect(writes).toBe(6);
  for (const tab of [a, b, await open()]) {
    expect(tab.header(customer.id)).toEqual([1000, 400, 600]);
    expect(tab.status).toMatchObject({ pendingCount: 0, notSaved: [] });
  }
});
