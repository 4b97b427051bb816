import { strFromU8, unzipSync } from 'fflate';
import ical from 'node-ical';
import { Writable } from 'node:stream';
import { expect, onTestFinished, test, vi } from 'vitest';
import winston from 'winston';
import { AccountRecords } from '../../backend/records/AccountRecords';
import { ApiClient, linesOf, signIn } from '../support/ApiClient';
import { backUp } from '../sync/support/backUp';
import { outcome, useBackend } from './useBackend';

let log = '';
const stream = new Writable({
  write(line, _, done) {
    log += line;
    done();
  },
});
const world = useBackend({
  logger: winston.createLogger({
    transports: new winston.transports.Stream({ stream }),
  }),
});

const feed = async (method: string, api = world.api) =>
  (await api.ok<{ url: string }>(method, '/calendar-feed')).url;

const statusOf = async (url: string) => (await fetch(url)).status;

/** The shoots as another library reads them, soonest first. */
async function readShoots(url: string) {
  const calendar = ical.sync.parseICS(await (await fetch(url)).text());
  return Object.values(calendar)
    .filter((each) => each?.type === 'VEVENT')
    .map((event) => ({
      id: event.uid,
      title: event.summary,
      place: event.location ?? null,
      start: event.start.toISOString(),
      end: event.end?.toISOString(),
      status: event.status,
      alarms: event.alarms?.map(({ trigger }) => trigger),
    }))
    .sort((a, b) => a.start.localeCompare(b.start));
}

test('the feed is off until asked for, and a new address or turning it off ends the old one', async () => {
  expect(await feed('GET')).toBeNull();
  const first = await feed('POST');
  expect(await feed('GET')).toBe(first);
  expect((await fetch(first)).headers.get('Content-Type')).toBe(
    'text/calendar; charset=utf-8',
  );
  expect(await readShoots(first)).toEqual([]);
  expect(await statusOf(first.replace(/\d\.ics$/, '.ics'))).toBe(404);
  expect(await statusOf(`${world.backend.url}/calendar/%00/1.ics`)).toBe(404);

  const second = await feed('POST');
  await feed('DELETE', await signIn(world.backend));
  expect([await statusOf(first), await statusOf(second)]).toEqual([404, 200]);
  expect(await feed('DELETE')).toBeNull();
  expect(await feed('GET')).toBeNull();
  expect(await statusOf(second)).toBe(404);
  const visitor = new ApiClient(world.backend.url);
  expect(await outcome(visitor.post('/calendar-feed'))).toBe(
    '401 not_signed_in',
  );
});

test('each shoot has its title, customer, place, instant and alarms, and keeps its id as it changes', async () => {
  const { api } = world;
  const ceremony = {
    type: 'Ceremony',
    startsAt: '2027-06-12T15:00:00+02:00',
    endsAt: '2027-06-12T22:00:00+02:00',
    timeZone: 'Europe/Rome',
    location: 'Villa Rosa, Siena',
  };
  await (await signIn(world.backend)).order({ events: [ceremony] });
  const order = await api.order({
    notes: 'Slow to pay',
    lines: linesOf('4321.99'),
    events: [ceremony, { startsAt: '2026-11-01T09:00:00Z' }],
  });
  const url = await feed('POST');
  const [past, ahead, ...others] = await readShoots(url);
  expect(others).toEqual([]);
  expect(past).toMatchObject({ title: 'Wedding · Asha Rao', place: null });
  expect(past.id).not.toBe(ahead.id);
  expect(ahead).toMatchObject({
    title: 'Wedding · Ceremony · Asha Rao',
    place: 'Villa Rosa, Siena',
    start: '2027-06-12T13:00:00.000Z',
    end: '2027-06-12T20:00:00.000Z',
    status: 'TENTATIVE',
    alarms: ['-P1D', '-PT2H'],
  });
  expect(await (await fetch(url)).text()).not.toMatch(
    /321\.99|Slow|Photography/,
  );

  await api.ok('PATCH', '/me', { reminderLeads: [45, 0] });
  await api.edit('orders', order.id, {
    status: 'booked',
    events: [{ ...order.events[0], startsAt: '2027-06-12T14:00:00Z' }],
  });
  expect(await readShoots(url)).toEqual([
    {
      ...ahead,
      start: '2027-06-12T14:00:00.000Z',
      status: 'CONFIRMED',
      alarms: ['-PT45M', 'PT0S'],
    },
  ]);

  await api.edit('orders', order.id, { status: 'cancelled' });
  expect(await readShoots(url)).toEqual([]);
});

test('typed text stays text, in lines of at most 75 bytes', async () => {
  const { api } = world;
  const typed = `a;b,c\\d\r\nBEGIN:VEVENT\r${'山田📷'.repeat(30)}`;
  const read = typed.replace(/\r\n?/g, ' ');
  await api.ok('PATCH', '/me', { businessName: typed });
  await api.order({
    title: typed,
    events: [{ startsAt: '2027-06-12T15:00:00Z', location: typed }],
  });
  const url = await feed('POST');
  expect(await readShoots(url)).toMatchObject([
    { title: `${read} · Asha Rao`, place: read },
  ]);
  const lines = (await (await fetch(url)).text()).split('\r\n');
  expect(lines.filter((line) => Buffer.byteLength(line) > 75)).toEqual([]);
  expect(lines.slice(-2)).toEqual(['END:VCALENDAR', '']);
});

test('the address is in no export, sync or log, and ends with its account', async () => {
  const { api } = world;
  const url = await feed('POST');
  const zip = await fetch(`${api.url}/export`, {
    headers: { Authorization: `Bearer ${api.token}` },
  });
  const files = unzipSync(new Uint8Array(await zip.arrayBuffer()));
  const synced = await api.sync();
  const all = vi.spyOn(AccountRecords.prototype, 'all');
  onTestFinished(() => all.mockRestore());
  all.mockRejectedValueOnce(new Error('Disk fault'));
  expect(await statusOf(url)).toBe(500);
  expect(log).toContain('Disk fault');
  const csvs = Object.values(files).map((file) => strFromU8(file));
  expect(JSON.stringify([csvs, synced, log])).not.toContain(url.slice(-30, -4));

  await api.ok('DELETE', '/me');
  expect(await statusOf(url)).toBe(404);
});

test('a restore never revives an ended address', async () => {
  const url = await feed('POST');
  const { restore, remove } = await backUp(world.backend.services);
  onTestFinished(remove);
  await feed('DELETE');
  await restore();
  expect(await statusOf(url)).toBe(404);
  expect(await feed('GET')).toBeNull();
  expect(await feed('POST')).not.toBe(url);
});
