import { describe, expect, test } from 'vitest';
import { create } from './support/edits';
import { goodNetwork, TestPhone } from './support/TestPhone';
import { useBackend } from './support/useBackend';

const backend = useBackend();
const newCustomer = () => create('customers', { name: 'Bo Lind' });
const noNetwork = () => Promise.reject(new Error('Network Error'));

async function offlinePhone(serverUrl?: string) {
  const phone = await TestPhone.open(await backend.newAccount(), { serverUrl });
  phone.sync.setOnline(false);
  await phone.idle();
  return phone;
}

describe('a device that reports no network', () => {
  test('tries when asked, and is online for as long as the server answers', async () => {
    const phone = await offlinePhone('https://localhost.example.com');
    await phone.save(newCustomer());
    expect(phone.status).toMatchObject({ online: false, pendingCount: 1 });

    await phone.sync.syncNow();
    await phone.save(newCustomer());
    expect(phone.status).toMatchObject({ online: true, pendingCount: 0 });

    phone.network = noNetwork;
    await phone.save(newCustomer());
    expect(phone.status).toMatchObject({ online: false, pendingCount: 1 });
  });

  test('stays offline, quietly and at rest, if that try fails', async () => {
    const phone = await offlinePhone();
    let tries = 0;
    phone.network = () => (tries++, noNetwork());
    await phone.save(newCustomer());
    await phone.sync.syncNow();
    phone.clock.advance(600_000);
    await phone.idle();
    expect(tries).toBe(1);
    expect(phone.status.online).toBe(false);
    expect(phone.notices).toEqual([]);
  });

  test.each(['http://localhost:3000', 'http://127.0.0.1', 'http://[::1]:80/'])(
    'keeps syncing with %s by itself',
    async (serverUrl) => {
      const phone = await offlinePhone(serverUrl);
      expect(phone.status.online).toBe(true);

      phone.network = noNetwork;
      await phone.save(newCustomer());
      phone.network = goodNetwork;
      phone.clock.advance(2000);
      await phone.idle();
      expect(phone.status).toMatchObject({ online: true, pendingCount: 0 });
    },
  );
});
