import { expect, test } from 'vitest';
import { serverAddress } from './serverAddress';

test.each([
  [' Studio.Example.com/ ', 'https://studio.example.com'],
  ['192.168.1.20:4300', 'http://192.168.1.20:4300'],
  ['localhost:4300/app/', 'http://localhost:4300'],
  ['https://example.com/studio/app/customers', 'https://example.com/studio'],
  ['https://app.example.com', 'https://app.example.com'],
  ['HTTP://app/', 'http://app'],
])('%s is read as %s', (typed, address) => {
  expect(serverAddress.parse(typed)).toBe(address);
});

test.each(['', 'two words', 'ftp://example.com'])(
  '"%s" is refused',
  (typed) => {
    expect(serverAddress.safeParse(typed).success).toBe(false);
  },
);
