import { expect, test } from 'vitest';
import { describeLeads, toTypedLead, typedLead } from './leadTimes';

test.each([0, 1, 90, 120, 1440, 2160, 525_600])(
  'a lead of %i minutes comes back from its field unchanged',
  (minutes) => expect(typedLead.parse(toTypedLead(minutes))).toBe(minutes),
);

test.each([
  ['', 'Use a whole number.'],
  ['1.5', 'Use a whole number.'],
  ['-2', 'Use a whole number.'],
  ['366', 'Use at most a year.'],
])('“%s” days is refused', (count, message) => {
  const { error } = typedLead.safeParse({ count, unit: 'day' });
  expect(error?.issues).toMatchObject([{ path: ['count'], message }]);
});

test('leads are described longest first', () => {
  expect(describeLeads([0, 90, 1440])).toBe(
    '1 day before · 90 minutes before · At the time',
  );
  expect(describeLeads([])).toBe('No reminders');
});
