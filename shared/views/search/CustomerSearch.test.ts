import { beforeAll, expect, test } from 'vitest';
import { TestStudio } from '../../testing/TestStudio';
import { CustomerSearch } from './CustomerSearch';
import { SearchKey } from './SearchKey';

const ZOE = 'Zoë Müller-Ortiz';
const LUKASZ = 'Łukasz O’Neil';
const COUPLE = 'Priya & Arjun';
const OFFICE = 'Northwind';
const AGENT = 'Jo Bond';

let keys: SearchKey[];

beforeAll(async () => {
  const studio = new TestStudio();
  const { id } = await studio.create('customers', {
    name: COUPLE,
    phone: '07911 123456',
    taxId: 'GB 987 6543 21',
    notes: 'Prefers mornings. Golden retriever as ring bearer',
    contacts: [
      {
        name: 'Ravi Mehta',
        role: 'Bride’s father',
        phone: '+91 98200 55511',
        email: 'rm@mehta.example',
      },
      { name: 'Tessa Gray' },
    ],
  });
  await studio.order({
    title: 'Sangeet in Köln',
    events: [
      { startsAt: '2027-06-01T12:00:00Z', location: 'Tithe Barn\nPetersfield' },
    ],
  });
  const invoice = await studio.sent(900, {
    billTo: { name: 'Lotus Events', taxId: 'DE811569869' },
    reference: 'PO-7731',
  });
  await studio.pay(invoice, 100, {
    reference: 'FPS 88/31-K',
    paidBy: 'Uncle Dev',
  });
  studio.read('documents', invoice.id).number = 'INV-2027-0042';
  const credit = await studio.pay(invoice, 50, { kind: 'credit' });
  studio.read('payments', credit.id).number = 'CN-2027-0003';

  await studio.create('customers', { name: ZOE, phone: '+44 20 7946 0958' });
  await studio.create('customers', {
    name: LUKASZ,
    phone: '07700 900123',
    email: 'Luke@example.com',
  });
  await studio.create('customers', {
    name: OFFICE,
    contacts: [{ name: 'Joerg' }],
    phone: '(202) 555-0177 ext 12, mobile 202 555 0388',
  });
  await studio.create('customers', { name: AGENT, phone: '+1 415 555 0007' });
  const none = { orders: [], documents: [], payments: [] };
  keys = studio
    .rows('customers')
    .map(
      (each) =>
        new SearchKey(each, () => (each.id === id ? studio.records() : none)),
    );
});

function find(query: string) {
  const search = new CustomerSearch(query);
  return keys
    .filter((key) => search.finds(key))
    .map((key) => ({ name: key.customer.name, why: search.reasonFor(key) }));
}

const names = (query: string) => find(query).map(({ name }) => name);

test.each([
  ['zoe', ZOE],
  ['muller zoe', ZOE],
  ['Mueller', ZOE],
  ['Mu\u0308ller', ZOE],
  ['Jörg', OFFICE],
  ['79460958', ZOE],
  ['020 7946', ZOE],
  ["lukasz o'neil", LUKASZ],
])('%s finds %s', (query, name) => {
  expect(names(query)).toEqual([name]);
});

const EVERYONE = [COUPLE, ZOE, LUKASZ, OFFICE, AGENT];

test.each([
  ['  ORTIZ, ZOË ', [ZOE]],
  ['zoe 0958', [ZOE]],
  ['oneil', [LUKASZ]],
  ['zoe oneil', []],
  ['Priya and Arjun', [COUPLE]],
  ['arjun + priya', [COUPLE]],
  ['Priya&Arjun', [COUPLE]],
  ['\u200eZoë\u00a0Müller\u2011Ortiz\u200f', [ZOE]],
  ['.*', []],
  ['0', EVERYONE],
  ['+', EVERYONE],
  ['', EVERYONE],
])('"%s" finds %j', (query, found) => {
  expect(names(query)).toEqual(found);
});

test.each([
  ['+44 (0)20 7946-0958', [ZOE]],
  ['0044 20 7946', [ZOE]],
  ['+44 7700 900123', [LUKASZ]],
  ['447700900123', [LUKASZ]],
  ['\u202a+44\u00a07911\u2011123456\u202c', [COUPLE]],
  ['+44 7911 1234', [COUPLE]],
  ['+4479111234', [COUPLE]],
  ['+33 20 7946 0958', []],
  ['+1 202 555 0177', [OFFICE]],
  ['202-555-0177 x12', [OFFICE]],
  ['+12025550388', [OFFICE]],
  ['017712', []],
  ['0007', [AGENT]],
  ['0415', []],
])('the number %s finds %j', (query, found) => {
  expect(names(query)).toEqual(found);
});

test.each([
  ['priya', undefined],
  ['123456', 'Phone: 07911 123456'],
  ['ravi', 'Bride’s father: Ravi Mehta'],
  ['priya father', 'Bride’s father: Ravi Mehta'],
  ['098200 555', 'Bride’s father: Ravi Mehta · Phone: +91 98200 55511'],
  ['rm@', 'Bride’s father: Ravi Mehta · E-mail: rm@mehta.example'],
  ['tessa', 'Contact: Tessa Gray'],
  ['inv-2027-0042', 'Invoice: INV-2027-0042'],
  ['INV20270042', 'Invoice: INV-2027-0042'],
  ['inv 2027 0042', 'Invoice: INV-2027-0042'],
  ['#0042', 'Invoice: INV-2027-0042'],
  ['invoice 42', 'Invoice: INV-2027-0042'],
  [' Invoice No. 42 ', 'Invoice: INV-2027-0042'],
  ['inv #042', 'Invoice: INV-2027-0042'],
  ['invoice 2027/42', 'Invoice: INV-2027-0042'],
  ['invoice INV-2027-0042', 'Invoice: INV-2027-0042'],
  ['credit note 3', 'Credit note: CN-2027-0003'],
  ['cn20270003', 'Credit note: CN-2027-0003'],
  ['sangeet koeln', 'Order: Sangeet in Köln'],
  ['gb987654321', 'Tax number: GB 987 6543 21'],
  ['DE 811 569 869', 'Tax number: DE811569869'],
  ['po 7731', 'Reference: PO-7731'],
  ['fps8831k', 'Reference: FPS 88/31-K'],
  ['uncle dev', 'Paid by: Uncle Dev'],
  ['lotus', 'Billed to: Lotus Events'],
  ['arjun barn', 'Venue: Tithe Barn, Petersfield'],
])('%s finds the couple by: %s', (query, why) => {
  expect(find(query)).toEqual([{ name: COUPLE, why }]);
});

test.each([
  'invoice 4',
  'invoice 2',
  'invoice 142',
  'invoice 2026-42',
  'quotation 42',
  'invoice 3',
  'joe bond',
])('%s is near a match, and finds nobody', (query) => {
  expect(names(query)).toEqual([]);
});

test('words from two different contacts or records find nobody', () => {
  expect(names('ravi gray')).toEqual([]);
  expect(names('lotus barn')).toEqual([]);
});

test('no records are read for a customer’s own name, or for the first two letters', () => {
  const key = new SearchKey(keys[0].customer, () => expect.unreachable());
  expect(new CustomerSearch('priya').finds(key)).toBe('directly');
  expect(new CustomerSearch('zo').finds(key)).toBeNull();
});

test('a pinned note finds its customer, and the row quotes the sentence', () => {
  const search = new CustomerSearch('retriever');
  expect(
    keys.filter((key) => search.finds(key)).map((key) => search.reasonFor(key)),
  ).toEqual(['Pinned note: Golden retriever as ring bearer']);
});

test('an edited customer is found by the new details, and their records are read again only when they change', () => {
  const [{ customer }] = keys.filter((key) => key.customer.name === COUPLE);
  let [reads, location] = [0, 'Tithe Barn'];
  const before = new SearchKey(customer, () => {
    reads++;
    const orders = [{ events: [{ location }] }];
    return { orders, documents: [], payments: [] } as never;
  });
  before.clueText();
  const key = before.editedTo({ ...customer, name: 'Mira', notes: 'Vegan' });
  const found = () =>
    ['priya', 'retriever', 'mira', 'vegan', 'barn', 'manor'].filter((query) =>
      new CustomerSearch(query).finds(key),
    );
  expect(found()).toEqual(['mira', 'vegan', 'barn']);
  expect(reads).toBe(1);

  location = 'The Manor';
  key.recordsChanged();
  expect(found()).toEqual(['mira', 'vegan', 'manor']);
});
