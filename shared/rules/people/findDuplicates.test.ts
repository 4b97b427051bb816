import { expect, test } from 'vitest';
import { TestStudio } from '../../testing/TestStudio';
import { findDuplicates, likeness } from './findDuplicates';

test.each([
  ['name', 'priya and arjun', 'Priya & Arjun', true],
  ['name', 'Shah, Priya', 'Priya Shah', true],
  ['name', 'Priya Shah', 'Priya Shah & Arjun Mehta', true],
  ['name', 'Jon Smith', 'John Smith', true],
  ['name', 'Zoe Mueller', 'Zoë Müller', true],
  ['name', 'Pirya Shah', 'Priya Shah', true],
  ['name', 'Priya', 'Priya Shah', false],
  ['name', 'Tim Smith', 'Tom Smith', false],
  ['name', 'Mary Smith', 'John Smith', false],
  ['name', 'Class of 2026', 'Class of 2027', false],
  ['phone', '020 7946 0958', '+44 20 7946 0958', true],
  ['phone', '\u202a+1 202 555 0177\u202c', '202 555 0177 ext 12', true],
  ['phone', '+33 20 7946 0958', '+44 20 7946 0958', false],
  ['phone', '0958', '+44 20 7946 0958', false],
  ['email', ' Luke@Example.com ', 'luke@example.com', true],
] as const)('the %s "%s" is like "%s": %s', (field, typed, stored, isLike) => {
  expect(likeness(field, typed)(stored)).toBe(isLike);
});

test('a contact is a duplicate too, and an empty field is none', async () => {
  const studio = new TestStudio();
  const contacts = [{ name: 'Ravi Mehta' }];
  await studio.create('customers', { name: 'Priya', contacts });
  const all = studio.rows('customers');
  expect(findDuplicates(all, 'name', 'ravi mehta')).toMatchObject([
    { customer: { name: 'Priya' }, person: { name: 'Ravi Mehta' } },
  ]);
  expect(findDuplicates(all, 'email', '')).toEqual([]);
});
