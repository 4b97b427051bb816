import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { signIns } from '../../backend/db/models/signIns';
import { signInCodes } from '../../backend/db/models/signInCodes';
import { ApiClient, signIn } from '../support/ApiClient';
import { outcome, useBackend } from './useBackend';

const world = useBackend();
const MINUTE = 60_000;

function visitor(email = `${randomUUID()}@example.com`, Origin = '') {
  const api = new ApiClient(world.backend.url, '', { Origin });
  const verify = (code: string) =>
    outcome(api.post('/auth/verify', { email, code }));
  const code = () => world.backend.codeFor(email);
  return {
    email,
    code,
    verify,
    ask: () => outcome(api.post('/auth/code', { email })),
    guess: (times: number) =>
      Promise.all(
        Array.from({ length: times }, () =>
          verify(code() === '000000' ? '000001' : '000000'),
        ),
      ),
  };
}

test('a code works once, even when sent twice at the same moment', async () => {
  const { ask, verify, code } = visitor();
  await ask();
  expect((await Promise.all([verify(code()), verify(code())])).sort()).toEqual([
    '200',
    '401 wrong_code',
  ]);
});

test('an address and a code are read as people type them', async () => {
  const { id, email } = await world.api.me();
  const { ask, verify, code } = visitor(`  ${email.toUpperCase()} `);
  await ask();
  expect(await verify(` ${code().slice(0, 3)} ${code().slice(3)}`)).toBe('200');
  expect(
    (await (await signIn(world.backend, email.toUpperCase())).me()).id,
  ).toBe(id);
});

test.each([
  [10 * MINUTE - 1, '200'],
  [10 * MINUTE, '401 wrong_code'],
])('after %i ms a code gets %s', async (wait, expected) => {
  const { ask, verify, code } = visitor();
  await ask();
  world.now += wait;
  expect(await verify(code())).toBe(expected);
});

test.each([
  [4, '200'],
  [5, '401 wrong_code'],
])('after %i wrong tries the right code gets %s', async (tries, expected) => {
  const { ask, verify, code, guess } = visitor();
  await ask();
  await guess(tries);
  expect(await verify(code())).toBe(expected);
});

test('new codes do not buy endless guesses', async () => {
  const { ask, verify, code, guess } = visitor();
  for (let round = 0; round < 5; round++) {
    expect(await ask()).toBe('200');
    await guess(4);
  }
  expect(await verify(code())).toBe('401 wrong_code');
  world.now += 23 * 60 * MINUTE;
  expect(await ask()).toBe('429 sign_in_paused');
  world.now += 60 * MINUTE;
  await ask();
  expect(await verify(code())).toBe('200');
});

test('one address gets ten codes in a quarter of an hour', async () => {
  const { ask } = visitor();
  const replies = await Promise.all(Array.from({ length: 12 }, ask));
  expect(replies.sort()).toEqual([
    ...Array(10).fill('200'),
    '429 too_often',
    '429 too_often',
  ]);
  world.now += 15 * MINUTE;
  expect(await ask()).toBe('200');
});

test('another web page can neither cancel a code nor use up its tries', async () => {
  const owner = visitor();
  await owner.ask();
  const mailed = owner.code();
  const page = visitor(owner.email, 'https://page.example');
  for (let round = 0; round < 4; round++) {
    await page.ask();
    await page.guess(10);
  }
  expect(await page.ask()).toBe('429 sign_in_paused');
  expect(await owner.ask()).toBe('200');
  expect(await owner.verify(mailed)).toBe('200');
});

test('an empty code uses no try', async () => {
  const { ask, verify, code } = visitor();
  await ask();
  for (let n = 0; n < 6; n++) expect(await verify(' ')).toBe('400 invalid');
  expect(await verify(code())).toBe('200');
});

test('past the cap for all callers, a signed-in device still gives a code', async () => {
  const owner = visitor((await world.api.me()).email);
  for (let n = 0; n < 20; n++) {
    const page = visitor(owner.email, `https://${n}.example`);
    await page.ask();
    await page.guess(5);
  }
  expect(await owner.ask()).toBe('429 sign_in_paused');
  expect(await owner.verify(owner.code())).toBe('401 wrong_code');

  const { code } = await world.api.ok<{ code: string }>(
    'POST',
    '/auth/spare-code',
  );
  expect(await visitor().verify(code)).toBe('401 wrong_code');
  world.now += 10 * MINUTE - 1;
  expect(await owner.verify(code)).toBe('200');
  expect(await owner.verify(code)).toBe('401 wrong_code');
});

test('a spare code ends after ten minutes, or with the device that gave it', async () => {
  const { verify } = visitor((await world.api.me()).email);
  const spare = async () =>
    (await world.api.ok<{ code: string }>('POST', '/auth/spare-code')).code;
  const old = await spare();
  for (const wait of [600_000, 400_000]) {
    world.now += wait;
    expect(await verify(old)).toBe('401 wrong_code');
  }
  const orphan = await spare();
  await world.api.post('/auth/sign-out');
  expect(await verify(orphan)).toBe('401 wrong_code');
});

test('codes and tokens are stored hashed', async () => {
  const { db } = world.backend.services;
  const { ask, code } = visitor();
  await ask();
  const stored = JSON.stringify([
    await db.select().from(signInCodes),
    await db.select().from(signIns),
  ]);
  expect(stored).toContain((await world.api.me()).id);
  expect(stored).not.toContain(`"${code()}"`);
  expect(stored).not.toContain(world.api.token);
});

test('signing out ends this token alone', async () => {
  const { api, backend } = world;
  const second = await signIn(backend, (await api.me()).email);
  expect(await outcome(api.post('/auth/sign-out'))).toBe('204');
  expect(await outcome(api.get('/me'))).toBe('401 not_signed_in');
  expect(await outcome(second.get('/me'))).toBe('200');
});
