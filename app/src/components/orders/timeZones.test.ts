import { expect, test } from 'vitest';
import { everyZone, findZones, mainPlaces, presentName } from './timeZones';
import { worldPlaces } from './worldPlaces';

test.each([
  ['Bali', 'Asia/Makassar'],
  ['bali, indonesia', 'Asia/Makassar'],
  [' santorini ', 'Europe/Athens'],
  ['Tuscany', 'Europe/Rome'],
  ['Toscana', 'Europe/Rome'],
  ['HAWAII', 'Pacific/Honolulu'],
  ['Cancún', 'America/Cancun'],
  ['Scotland', 'Europe/London'],
  ['florence italy', 'Europe/Rome'],
  ['India', 'Asia/Kolkata'],
  ['America/New_York', 'America/New_York'],
])('%s finds %s first', (search, zone) => {
  expect(findZones(search, worldPlaces)[0]?.value).toBe(zone);
});

test('a country is found before the long list of places has arrived', () => {
  expect(findZones('greece', mainPlaces())).toMatchObject([
    { label: 'Athens' },
  ]);
});

test('an old name is never listed, and reads as the present one', () => {
  const labels = everyZone().map(({ label }) => label);
  for (const old of ['Calcutta', 'Saigon', 'Kiev', 'Katmandu'])
    expect(labels).not.toContain(old);
  expect(presentName('Asia/Calcutta')).toBe('Asia/Kolkata');
  for (const zone of ['Europe/Oslo', 'America/Detroit', 'Mars/Olympus'])
    expect(presentName(zone)).toBe(zone);
});
