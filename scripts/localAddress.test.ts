import { expect, test } from 'vitest';
import { localAddress } from './localAddress';

test('takes the Wi-Fi address over loopback, Docker and a VPN', () => {
  expect(
    localAddress({
      lo: [{ address: '127.0.0.1' }],
      docker0: [{ address: '172.17.0.1' }],
      utun3: [{ address: '10.8.0.2' }],
      en0: [{ address: 'fe80::1' }, { address: '192.168.1.20' }],
    }),
  ).toBe('192.168.1.20');
});

test('never picks a public address', () => {
  expect(localAddress({ eth0: [{ address: '203.0.113.7' }] })).toBeUndefined();
});
