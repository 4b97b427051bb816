import { afterEach, expect, test, vi } from 'vitest';
import { daysMoved } from '../documents/moveDueDates';
import { firstShootDay } from './firstShoot';
import { TestStudio } from '../../testing/TestStudio';
import { formatShoot } from './shootTimes';
import { PaperReader } from '../../testing/PaperReader';

afterEach(() => vi.unstubAllEnvs());

function readIn(phone: string, timeZone: string | null) {
  vi.stubEnv('TZ', phone);
  return formatShoot(
    { startsAt: '2027-06-12T13:00:00.000Z', timeZone },
    { locale: 'en-GB', timeZone: phone },
  );
}

test.each([
  ['America/New_York', 'Europe/Rome', 'Sat 12 Jun 2027, 15:00 Rome time'],
  ['Pacific/Auckland', 'Europe/Rome', 'Sat 12 Jun 2027, 15:00 Rome time'],
  ['Europe/Rome', 'Europe/Rome', 'Sat 12 Jun 2027, 15:00'],
  ['Asia/Calcutta', 'Asia/Kolkata', 'Sat 12 Jun 2027, 18:30'],
  ['Europe/Rome', null, 'Sat 12 Jun 2027, 15:00'],
  ['Europe/Rome', 'Europe/Renamed', 'Sat 12 Jun 2027, 15:00'],
])('a phone in %s reads a shoot in %s as %s', (phone, zone, text) => {
  expect(readIn(phone, zone)).toBe(text);
});

test('papers and payment dates take the shoot’s own day', async () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');
  const studio = new TestStudio();
  const order = await studio.order({
    events: [
      { startsAt: '2027-06-12T08:00:00+02:00', timeZone: 'Europe/Rome' },
    ],
  });
  const invoice = await studio.sent(100);
  expect(new PaperReader(studio).document(invoice)).toContain('12 Jun 2027');
  expect(firstShootDay(order)).toBe('2027-06-12');
  const evening = order.events.map((event) => ({
    ...event,
    startsAt: '2027-06-12T18:00:00.000Z',
  }));
  expect(daysMoved(order.events, evening)).toBe(0);
});

test.each(['Rome', '+02:00', ''])('“%s” is no time zone', async (timeZone) => {
  await expect(
    new TestStudio().order({
      events: [{ startsAt: '2027-06-12T13:00:00Z', timeZone }],
    }),
  ).rejects.toMatchObject({ issues: [{ field: 'events.0.timeZone' }] });
});
