import { afterAll, beforeAll, beforeEach } from 'vitest';
import type { StandIn, StandInOptions } from '../../backend/startStandIn';
import { signIn, type ApiClient, type Reply } from '../support/ApiClient';
import { startTestBackend } from '../support/startTestBackend';

export const START = Date.parse('2027-01-15T12:00:00Z');

/** One backend for the file, on a clock that stands still at `now`, and a fresh account for each test. */
export function useBackend(options: StandInOptions = {}) {
  const world = {} as { backend: StandIn; api: ApiClient; now: number };
  beforeAll(async () => {
    world.now = START;
    world.backend = await startTestBackend({
      clock: () => world.now,
      ...options,
    });
  });
  beforeEach(async () => {
    world.now = START;
    world.api = await signIn(world.backend);
  });
  afterAll(() => world.backend.close());
  return world;
}

/** A reply as `409 payment_too_large`, or just its status. */
export async function outcome(reply: Reply<unknown> | Promise<Reply<unknown>>) {
  const { status, body } = await reply;
  return body.error ? `${status} ${body.error.code}` : String(status);
}
