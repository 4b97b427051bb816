import type { Device } from '@pbm/shared/model/requests/signIn';
import { expect, test } from 'vitest';
import { ApiClient, signIn } from '../support/ApiClient';
import { outcome, useBackend } from './useBackend';

const world = useBackend();
const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

const devicesOf = async (api: ApiClient) =>
  (await api.ok<{ items: Device[] }>('GET', '/devices')).items;

/** A second device, let in by the first one's spare code. */
async function addDevice(deviceName: string) {
  const { api } = world;
  const { code } = await api.ok('POST', '/auth/spare-code');
  const { email } = await api.me();
  const { token } = await api.ok<{ token: string }>('POST', '/auth/verify', {
    email,
    code,
    deviceName,
  });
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
    },
    {
      id: expect.any(String),
      name: 'Unnamed device',
      lastSeenAt: '2027-01-15T12:00:00.000Z',
      current: true,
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
