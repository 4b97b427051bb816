import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import winston from 'winston';
import { createMailer } from '../../backend/auth/Mailer';
import { readSettings } from '../../backend/config/readSettings';
import type { StandIn } from '../../backend/startStandIn';
import { ApiClient, signIn } from '../support/ApiClient';
import { startTestBackend } from '../support/startTestBackend';
import { outcome } from './useBackend';

const inbox = new Map<string, string>();
const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  allowInsecureAuth: true,
  onAuth: ({ username, password }, _session, done) =>
    password === 'p@ss'
      ? done(null, { user: username })
      : done(new Error('Denied')),
  onRcptTo: ({ address }, _session, done) =>
    done(fullMailboxes.has(address) ? new Error('Mailbox full') : null),
  async onData(stream, { envelope }, done) {
    inbox.set(envelope.rcptTo[0].address, await text(stream));
    done();
  },
});
const allowedEmails = [
  'asha@example.com',
  'full@example.com',
  'flaky@example.com',
  'leaver@example.com',
];
const fullMailboxes = new Set(['full@example.com']);
const codeFor = (email: string) =>
  /is (\d{6})\./.exec(inbox.get(email) ?? '')?.[1] ?? '';
let backend: StandIn;

beforeAll(async () => {
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const { port } = smtp.server.address() as AddressInfo;
  const mailer = createMailer(
    readSettings({
      SMTP_URL: `smtp://studio:p%40ss@127.0.0.1:${port}`,
      MAIL_FROM: 'Studio <studio@example.com>',
    }),
  );
  backend = await startTestBackend({
    mailer,
    logger: winston.createLogger({ silent: true }),
    settings: { allowedEmails, signInsPerAddress: 20, trustProxy: 1 },
  });
});

afterAll(async () => {
  await backend.close();
  await new Promise<void>((resolve) => smtp.close(resolve));
});

const askFor = (email: string, headers = {}) =>
  new ApiClient(backend.url, '', headers).post('/auth/code', { email });

test('the code comes by SMTP and signs in', async () => {
  const api = await signIn({ url: backend.url, codeFor }, 'asha@example.com');
  expect((await api.me()).email).toBe('asha@example.com');
  expect(inbox.get('asha@example.com')).toContain(
    'From: Studio <studio@example.com>',
  );
});

test('a failed mail is an error, never a switch to the console', async () => {
  const printed = vi.spyOn(process.stdout, 'write');
  expect(await outcome(askFor('full@example.com'))).toBe('502 mail_failed');
  expect(printed.mock.calls.join()).not.toContain(
    backend.codeFor('full@example.com'),
  );
  printed.mockRestore();
});

test('a failed mail does not cancel the earlier code', async () => {
  const email = 'flaky@example.com';
  await askFor(email);
  fullMailboxes.add(email);
  expect(await outcome(askFor(email))).toBe('502 mail_failed');
  const reply = new ApiClient(backend.url).post('/auth/verify', {
    email,
    code: codeFor(email),
  });
  expect(await outcome(reply)).toBe('200');
});

test('an address that is not allowed gets the same reply and no mail', async () => {
  expect(await askFor('stranger@example.com')).toMatchObject({
    status: 200,
    body: { delivery: 'email' },
  });
  expect(inbox.has('stranger@example.com')).toBe(false);
});

test('an address taken off the list loses its sign-in', async () => {
  const api = await signIn({ url: backend.url, codeFor }, 'leaver@example.com');
  allowedEmails.pop();
  expect(await outcome(api.get('/me'))).toBe('401 not_signed_in');
});

test('behind a proxy, each client has a rate limit of its own', async () => {
  const from = (address: string, n: number) =>
    outcome(askFor(`visitor${n}@example.com`, { 'X-Forwarded-For': address }));
  for (let n = 0; n < 20; n++) expect(await from('192.0.2.1', n)).toBe('200');
  expect(await from('192.0.2.1', 20)).toBe('429 too_often');
  expect(await from('192.0.2.2', 10)).toBe('200');
});

test('neither empty requests nor another web page use up the limit of an address', async () => {
  const headers = { 'X-Forwarded-For': '192.0.2.3' };
  const page = { ...headers, Origin: 'https://page.example' };
  for (let n = 0; n < 20; n++) {
    await askFor('', headers);
    await askFor(`page${n}@example.com`, page);
  }
  expect(await outcome(askFor('asha@example.com', page))).toBe('429 too_often');
  expect(await outcome(askFor('asha@example.com', headers))).toBe('200');
});

test('without a list, mail lets existing accounts in and opens none; * opens any', async () => {
  const { settings } = backend.services;
  onTestFinished(() => void (settings.allowedEmails = allowedEmails));
  const server = { url: backend.url, codeFor };
  await signIn(server, 'asha@example.com');

  settings.allowedEmails = undefined;
  await signIn(server, 'asha@example.com');
  expect(await outcome(askFor('new@example.com'))).toBe('200');
  expect(inbox.has('new@example.com')).toBe(false);

  settings.allowedEmails = readSettings({ ALLOWED_EMAILS: '*' }).allowedEmails;
  expect((await (await signIn(server, 'new@example.com')).me()).email).toBe(
    'new@example.com',
  );
});
