import { expect, test } from 'vitest';
import { callLink, mailLink } from './contactLinks';

test.each([
  ['+44 (0)20 7946 0958', 'tel:+442079460958'],
  ['(734) 555-0101 ext. 12', 'tel:7345550101'],
  ['Mobile 07700 900123, home 020 7946 0958', 'tel:07700900123'],
])('%s dials %s', (phone, link) => {
  expect(callLink(phone)).toBe(link);
});

test('an e-mail address cannot add headers to the mail', () => {
  expect(mailLink('a?bcc=b&x@example.com')).toBe(
    'mailto:a%3Fbcc%3Db%26x@example.com',
  );
});
