import { getOrAdd } from '@pbm/shared/helpers/getOrAdd';
import { Semaphore } from 'async-mutex';
import type { RequestHandler } from 'express';
import { once } from 'node:events';
import { ownerOf } from '../auth/requireSignIn';

const AT_ONCE = 3;

/** Runs a few of an account's requests at a time, so that its burst cannot take every connection to the database. */
export function takeTurns(): RequestHandler {
  const turns = new Map<string, Semaphore>();
  return (request, response, next) =>
    getOrAdd(
      turns,
      ownerOf(request).id,
      () => new Semaphore(AT_ONCE),
    ).runExclusive(async () => {
      if (response.closed) return;
      // The embedded database never yields by itself, so new requests are let in between turns.
      setImmediate(next);
      await once(response, 'close');
    });
}
