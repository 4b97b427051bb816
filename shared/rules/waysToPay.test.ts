import fc from 'fast-check';
import { expect, test } from 'vitest';
import { newUser } from '../model/records/newUser';
import { PATCH_BODIES, type PatchBody } from '../model/requests/bodies';
import { payLinkFor, waysToPay } from './waysToPay';

const IBAN = 'DE89370400440532013000';
const NUMBER = 'INV-2027-0042';

const studio = (typed: PatchBody<'me'>) => ({
  ...newUser('', '', ''),
  businessName: 'North Light',
  currency: 'EUR',
  ...PATCH_BODIES.me.parse(typed),
});

test.each([
  ['iban', ' iban: de89 3704\u00a00044-0532 0130 00\u200e', IBAN],
  ['bic', 'coba de ff', 'COBADEFF'],
  ['upiId', ' North.Light@OKHDFCBank ', 'north.light@okhdfcbank'],
  ['payLink', 'paypal.me/Ana/{ Amount }', 'https://paypal.me/Ana/{amount}'],
  [
    'payLink',
    'HTTPS://a.example?n=%7Bnumber%7D',
    'https://a.example?n={number}',
  ],
  ['payLink', ' ', ''],
])('%s typed as "%s" is stored as "%s"', (field, typed, stored) => {
  expect(PATCH_BODIES.me.parse({ [field]: typed })).toEqual({
    [field]: stored,
  });
});

test.each([
  ['iban', 'DE89370400440532013001'],
  ['iban', 'DE8937040044053201300'],
  ['bic', 'COBADE'],
  ['upiId', 'studio'],
  ['upiId', 'a&am=1@bank'],
  ['payLink', 'javascript:alert(1)'],
  ['payLink', 'java\nscript:alert(1)//a.example'],
  ['payLink', 'http://pay.example'],
  ['payLink', 'https://bank.example@other.example'],
  ['payLink', 'https://pay.example/two words'],
  ['payLink', 'https://{number}.example'],
  ['payLink', 'https://pay.example/{total}'],
  ['payLink', `https://pay.example/${'x'.repeat(500)}`],
])('%s refuses "%s"', (field, typed) => {
  const { error } = PATCH_BODIES.me.safeParse({ [field]: typed });
  expect(error?.issues[0].path).toEqual([field]);
});

test('the pay link takes the amount in its currency’s decimals, and the number as one value', () => {
  const payLink = 'https://pay.example/Zoë"/{amount}?n={number}&a={amount}';
  const link = payLinkFor(studio({ payLink }), 1_250_500, 'A&a=1 #{amount}$&');
  expect(link).toMatch(/^https:\/\/pay\.example\/Zo%C3%AB%22\/1250\.50\?/);
  expect([...new URL(link ?? '').searchParams]).toEqual([
    ['n', 'A&a=1 #{amount}$&'],
    ['a', '1250.50'],
  ]);
  expect(
    payLinkFor(studio({ payLink, currency: 'JPY' }), 5_000_000, NUMBER),
  ).toMatch(/a=5000$/);
  expect(payLinkFor(studio({}), 1000, NUMBER)).toBeUndefined();
});

test('a transfer in euros has the eleven lines of an EPC code', () => {
  const user = studio({
    iban: IBAN,
    bic: 'COBADEFF',
    businessName: 'North\r\nLight',
  });
  expect(waysToPay(user, 12_300, NUMBER)).toMatchObject([
    {
      text: `IBAN DE89 3704 0044 0532 0130 00\nBIC COBADEFF\nReference ${NUMBER}`,
      qr: `BCD\n002\n1\nSCT\nCOBADEFF\nNorth Light\n${IBAN}\nEUR12.30\n\n\n${NUMBER}`,
    },
  ]);
  expect(waysToPay(user, 0, NUMBER)).toEqual([]);
});

test('a UPI code asks for rupees', () => {
  const user = studio({
    currency: 'INR',
    upiId: 'north@okaxis',
    businessName: 'Rao & Sons',
  });
  expect(waysToPay(user, 12_300, NUMBER)[0].qr).toBe(
    `upi://pay?pa=north@okaxis&pn=Rao%20%26%20Sons&am=12.30&cu=INR&tn=${NUMBER}`,
  );
});

test.each([
  ['pounds', { iban: IBAN, currency: 'GBP' }, 1000],
  ['a bank outside SEPA', { iban: 'AE070331234567890123456' }, 1000],
  ['no business name', { iban: IBAN, businessName: '' }, 1000],
  ['a billion euros', { iban: IBAN }, 1_000_000_000_000],
  ['UPI in euros', { upiId: 'north@okaxis' }, 1000],
])('with %s the details are printed without a code', (_, typed, amount) => {
  expect(waysToPay(studio(typed), amount, NUMBER)).toMatchObject([
    { text: expect.any(String), qr: undefined },
  ]);
});

test('no business name shifts a field or overfills a code', () => {
  const unit = fc.constantFrom(...'a&=#%+\r\n\u2028\u0085 é山📷');
  const names = fc.string({ unit, maxLength: 99, size: 'max' });
  fc.assert(
    fc.property(names, (name) => {
      const businessName = `N${name}`;
      const [epc] = waysToPay(studio({ businessName, iban: IBAN }), 10, NUMBER);
      const lines = epc.qr?.split(/[\r\n\u2028\u0085]/) ?? [];
      expect(lines.slice(6)).toEqual([IBAN, 'EUR0.01', '', '', NUMBER]);
      expect([...lines[5]].length).toBeLessThanOrEqual(70);
      expect(Buffer.byteLength(lines.join('\n'))).toBeLessThanOrEqual(331);

      const rupees = studio({ businessName, currency: 'INR', upiId: 'n@ybl' });
      const query = new URL(waysToPay(rupees, 10, NUMBER)[0].qr ?? '');
      query.searchParams.delete('pn');
      expect(query.search).toBe(`?pa=n%40ybl&am=0.01&cu=INR&tn=${NUMBER}`);
    }),
    { seed: 1 },
  );
});
