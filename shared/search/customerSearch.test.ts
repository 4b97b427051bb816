import { expect, test } from 'vitest';
import { TestStudio } from '../testing/TestStudio';
import { customerMatcher, sameContact, searchKey } from './customerSearch';

const ZOE = 'Zoë Müller-Ortiz';
const LUKASZ = 'Łukasz O’Neil';

async function find(query: string) {
  const studio = new TestStudio();
  await studio.create('customers', { name: ZOE, phone: '+44 20 7946 0958' });
  await studio.create('customers', {
    name: LUKASZ,
    phone: '07700 900123',
    email: 'Luke@example.com',
  });
  const matches = customerMatcher(query);
  return studio
    .rows('customers')
    .filter((each) => matches(searchKey(each)))
    .map(({ name }) => name);
}

test.each([
  ['zoe', ZOE],
  ['muller zoe', ZOE],
  ['79460958', ZOE],
  ['020 7946', ZOE],
  ["lukasz o'neil", LUKASZ],
])('case 14: %s finds %s', async (query, name) => {
  expect(await find(query)).toEqual([name]);
});

test.each([
  ['  ORTIZ, ZOË ', [ZOE]],
  ['+44 (0)20 7946-0958', [ZOE]],
  ['zoe 0958', [ZOE]],
  ['+44 7700 900123', [LUKASZ]],
  ['oneil', [LUKASZ]],
  ['luke@', [LUKASZ]],
  ['zoe oneil', []],
  ['.*', []],
  ['0', [ZOE, LUKASZ]],
  ['+', [ZOE, LUKASZ]],
  ['', [ZOE, LUKASZ]],
])('"%s" finds %j', async (query, names) => {
  expect(await find(query)).toEqual(names);
});

test('a phone number or e-mail address on file is known in another spelling', () => {
  expect(sameContact('phone', '020 7946 0958', '+44 20 7946 0958')).toBe(true);
  expect(sameContact('phone', '0958', '+44 20 7946 0958')).toBe(false);
  expect(sameContact('email', ' Luke@Example.com ', 'luke@example.com')).toBe(
    true,
  );
  expect(sameContact('email', null, null)).toBe(false);
});
