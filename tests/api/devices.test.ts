import type { Device } from '@pbm/shared/model/requests/signIn';
import { expect, test } from 'vitest';
import { ApiClient, signIn } from '../support/ApiClient';
import { outcome, useBackend } from './useBackend';

const world = useBackend();
const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

const devicesOf = async (api: ApiClient) =>
  (await api.ok<{ items: Device[] }>('GET', '/devices')).items;

/** Another device, let in by `api`'s spare code. */
async function addDevice(deviceName: string, api = world.api) {
  const { code } = await api.ok('POST', '/auth/spare-code');
  const { email } = await api.me();
  const { token } = await api.ok<{ token: string }>('POST', '/auth/verify', {
    email,
    code,
    deviceName,
  });
  // A device has one spare code for each second.
  world.now += 1000;
  return new ApiClient(api.url, token);
}

test('an account lists its devices, and ends a lost one', async () => {
  world.now += MINUTE;
  const lost = await addDevice(' Asha’s iPhone\0');
  const devices = await devicesOf(world.api);
  expect(devices).toEqual([
    {
      id: expect.any(String),
      name: 'Asha’s iPhone',
      lastSeenAt: '2027-01-15T12:01:00.000Z',
      current: false,
      alsoEnds: [],
    },
    {
      id: expect.any(String),
      name: 'Unnamed device',
      lastSeenAt: '2027-01-15T12:00:00.000Z',
      current: true,
      alsoEnds: [devices[0].id],
    },
  ]);
  const path = `/devices/${devices[0].id}`;
  const stranger = await signIn(world.backend);
  expect(await outcome(stranger.delete(path))).toBe('404 not_found');
  expect(await outcome(world.api.delete('/devices/x%00'))).toBe(
    '404 not_found',
  );
  expect(await outcome(lost.get('/me'))).toBe('200');

  expect(await outcome(world.api.delete(path))).toBe('204');
  expect(await outcome(lost.get('/me'))).toBe('401 not_signed_in');
  expect(await devicesOf(world.api)).toHaveLength(1);
});

const namesOn = async (api: ApiClient) =>
  (await devicesOf(api)).map(({ name }) => name).sort();

/** Ends a device from the list, and returns the names of those that the list said would end too. */
async function end(api: ApiClient, name: string) {
  const devices = await devicesOf(api);
  const [{ id, alsoEnds }] = devices.filter((each) => each.name === name);
  await api.ok('DELETE', `/devices/${id.toUpperCase()}`);
  return devices
    .flatMap((each) => (alsoEnds.includes(each.id) ? each.name : []))
    .sort();
}

test('ending a sign-in ends those from its spare codes, and theirs, even past one that signed out', async () => {
  const lost = await addDevice('Lost');
  await addDevice('Tablet');
  const middle = await addDevice('Middle', lost);
  const last = await addDevice('Last', middle);
  await addDevice('Beside', lost);
  await middle.ok('POST', '/auth/sign-out');
  const { code } = await last.ok('POST', '/auth/spare-code');

  expect(await end(world.api, 'Lost')).toEqual(['Beside', 'Last']);
  expect(await outcome(last.get('/me'))).toBe('401 not_signed_in');
  const { email } = await world.api.me();
  expect(await outcome(last.post('/auth/verify', { email, code }))).toBe(
    '401 wrong_code',
  );
  expect(await namesOn(world.api)).toEqual(['Tablet', 'Unnamed device']);
});

test('a device that ends the one that let it in stays signed in', async () => {
  const laptop = await addDevice('Laptop');
  const phone = await addDevice('Phone', laptop);
  await addDevice('Stranger', laptop);
  expect(await end(phone, 'Laptop')).toEqual(['Stranger']);
  expect(await namesOn(phone)).toEqual(['Phone', 'Unnamed device']);
});

test('a spare code that is used just as its device is ended leaves no sign-in', async () => {
  const { email } = await world.api.me();
  for (let round = 0; round < 10; round++) {
    const lost = await addDevice('Lost');
    const { code } = await lost.ok('POST', '/auth/spare-code');
    const [{ id }] = (await devicesOf(lost)).filter(({ current }) => current);
    await Promise.all([
      lost.post('/auth/verify', { email, code }),
      world.api.ok('DELETE', `/devices/${id}`),
    ]);
    expect(await devicesOf(world.api)).toHaveLength(1);
    world.now += 1000;
  }
});

test('a sign-in lapses after 180 days without use', async () => {
  const idle = await addDevice('In a drawer');
  world.now += 179 * DAY;
  expect(await devicesOf(world.api)).toHaveLength(2);
  world.now += DAY;
  expect(await outcome(idle.get('/me'))).toBe('401 not_signed_in');
  expect(await devicesOf(world.api)).toMatchObject([{ current: true }]);
});

test('deleting the account needs a fresh code, which a lost phone cannot make', async () => {
  const { api, backend } = world;
  world.now += 15 * MINUTE;
  expect(await outcome(api.delete('/me'))).toBe('403 fresh_code_needed');
  const invited = await addDevice('Found');
  expect(await outcome(invited.delete('/me'))).toBe('403 fresh_code_needed');
  const fresh = await signIn(backend, (await api.me()).email);
  expect(await outcome(fresh.delete('/me'))).toBe('204');
});
