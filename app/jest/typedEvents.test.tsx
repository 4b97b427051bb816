import {
  blankEvent,
  eventAsTyped,
  typedEvent,
} from '@/components/orders/typedEvents';

const entered = (fields: object) => ({
  ...blankEvent('a', 'America/New_York'),
  startDay: '2027-06-12',
  ...fields,
});

test('the time that is typed is the chosen zone’s', () => {
  const typed = entered({ startsAt: '15:00', timeZone: 'Europe/Rome' });
  const event = typedEvent.parse(typed);
  expect(event.startsAt).toBe('2027-06-12T13:00:00.000Z');
  expect(eventAsTyped(event)).toEqual(typed);
});

test('8 PM to 1 AM ends the next day, and changed to 2 PM to 6 PM lasts four hours', () => {
  const night = typedEvent.parse(
    entered({ startsAt: '20:00', endsAt: '01:00' }),
  );
  expect(night.endsAt).toBe('2027-06-13T05:00:00.000Z');
  expect(
    typedEvent.parse({
      ...eventAsTyped(night),
      startsAt: '14:00',
      endsAt: '18:00',
    }),
  ).toMatchObject({
    startsAt: '2027-06-12T18:00:00.000Z',
    endsAt: '2027-06-12T22:00:00.000Z',
  });
});

test.each([
  { endDay: '2027-06-13', endsAt: '10:00' },
  { endDay: '2027-06-14', endsAt: '01:00' },
  { timeZone: '' },
])('an event with %o opens as it was entered', (fields) => {
  const typed = entered(fields);
  expect(eventAsTyped(typedEvent.parse(typed))).toEqual(typed);
});

test.each([
  [
    { startDay: '2027-03-14', startsAt: '02:30' },
    'startsAt',
    'clocks go forward',
  ],
  [{ startDay: '2027-03-13', endsAt: '02:30' }, 'endsAt', 'clocks go forward'],
  [{ endsAt: '10:00' }, 'endsAt', 'End date'],
])('%o is refused beside %s', (fields, field, words) => {
  expect(typedEvent.safeParse(entered(fields)).error?.issues).toMatchObject([
    { path: [field], message: expect.stringContaining(words) },
  ]);
});
