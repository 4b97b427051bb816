import { LIMITS } from '@pbm/shared/helpers/limits';
import { eq } from 'drizzle-orm';
import express from 'express';
import { expect, onTestFinished, test } from 'vitest';
import { requireSignIn } from '../../backend/auth/requireSignIn';
import { changeLog } from '../../backend/db/models/changeLog';
import { listen } from '../../backend/http/listen';
import { takeTurns } from '../../backend/http/takeTurns';
import { ApiClient, signIn } from '../support/ApiClient';
import { outcome, useBackend } from './useBackend';

const world = useBackend();

test('a full account is refused new records, and can still make room', async () => {
  const { api, backend } = world;
  const huge = await api.customer();
  await backend.services.db
    .update(changeLog)
    .set({ bytes: LIMITS.accountBytes })
    .where(eq(changeLog.id, huge.id));
  const save = (as: ApiClient) =>
    outcome(
      as.post('/customers', {
        name: 'Ben',
        notes: 'x'.repeat(LIMITS.textLength),
      }),
    );

  for (let n = 0; n < 50; n++) await save(api);
  expect(await save(api)).toBe('413 account_full');
  expect(await save(await signIn(backend))).toBe('201');
  await api.remove('customers', huge.id);
  expect(await save(api)).toBe('201');
});

test("one account's burst waits its turn, and another account does not wait behind it", async () => {
  const { api, backend } = world;
  const running: (() => void)[] = [];
  let arrived = 0;
  const listener = await listen('127.0.0.1', 0);
  onTestFinished(listener.close);
  listener.serve(
    express()
      .use(requireSignIn(backend.services), (_request, _response, next) => {
        arrived++;
        next();
      })
      .use(takeTurns())
      .get(
        '/slow',
        (_request, response) => void running.push(() => response.json({})),
      )
      .get('/quick', (_request, response) => response.json({})),
  );
  const busy = new ApiClient(listener.url, api.token);
  const burst = Array.from({ length: 12 }, () => outcome(busy.get('/slow')));
  await expect.poll(() => arrived, { timeout: 30_000 }).toBe(12);

  const other = new ApiClient(listener.url, (await signIn(backend)).token);
  expect(await outcome(other.get('/quick'))).toBe('200');
  expect(running).toHaveLength(3);
  for (let n = 0; n < 12; n++) {
    await expect.poll(() => running[n], { timeout: 30_000 }).toBeDefined();
    running[n]();
  }
  expect(await Promise.all(burst)).toEqual(Array(12).fill('200'));
});

test('answers that stall on their way do not lock the account out', async () => {
  const { api, backend } = world;
  const listener = await listen('127.0.0.1', 0);
  onTestFinished(listener.close);
  listener.serve(
    express()
      .use(requireSignIn(backend.services), takeTurns())
      .get('/stalled', (_request, response) => void response.write('['))
      .get('/quick', (_request, response) => response.json({})),
  );
  const headers = { authorization: `Bearer ${api.token}` };
  for (let n = 0; n < 3; n++) {
    const { body } = await fetch(`${listener.url}/stalled`, { headers });
    onTestFinished(() => body.cancel());
  }
  const again = new ApiClient(listener.url, api.token);
  expect(await outcome(again.get('/quick'))).toBe('200');
});
