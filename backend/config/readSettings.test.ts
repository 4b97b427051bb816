import { homedir } from 'node:os';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { readSettings } from './readSettings';

test('by default the backend listens on this machine only, and trusts no proxy', () => {
  expect(readSettings({ PORT: '', SMTP_URL: ' ' })).toMatchObject({
    host: '127.0.0.1',
    port: 4300,
    trustProxy: 0,
    smtpUrl: undefined,
    albumQuotaBytes: 20e9,
  });
});

test('settings are read as people type them', () => {
  expect(
    readSettings({
      PORT: ' 8080 ',
      PUBLIC_URL: 'https://Studio.example.com/',
      ALLOWED_EMAILS: 'Asha@Example.com, ben@example.com;',
      TRUST_PROXY: 'loopback, 10.0.0.0/8',
    }),
  ).toMatchObject({
    port: 8080,
    publicUrl: 'https://studio.example.com',
    allowedEmails: ['asha@example.com', 'ben@example.com'],
    trustProxy: 'loopback, 10.0.0.0/8',
  });
});

test('DATA_DIR can start with ~, which no shell expands in .env', () => {
  expect(readSettings({ DATA_DIR: '~/studio' }).dataDir).toBe(
    join(homedir(), 'studio'),
  );
});

test.each([
  ['PORT', 'http'],
  ['PORT', '70000'],
  ['DATABASE_URL', 'mysql://db/studio'],
  ['PUBLIC_URL', 'studio.example.com'],
  ['PUBLIC_URL', 'https://example.com/studio'],
  ['SMTP_URL', 'mail.example.com:587'],
  ['ALLOWED_EMAILS', 'asha'],
  ['ALLOWED_EMAILS', ','],
  ['TRUST_PROXY', 'true'],
  ['ALBUM_QUOTA_GB', '20GB'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(
    new RegExp(`^${name}: `),
  );
});

test('a near miss in the environment stops the start, and other names do not', () => {
  expect(() => readSettings({ Data_Dir: '/srv' })).toThrow(
    'Did you mean DATA_DIR?',
  );
  expect(
    readSettings({ HOSTS: 'a', datadir: '/usr', DATA_DIR: '/srv' }).dataDir,
  ).toBe('/srv');
});

test('mail needs a sender', () => {
  expect(() => readSettings({ SMTP_URL: 'smtp://mail.example.com' })).toThrow(
    /^MAIL_FROM: /,
  );
});
