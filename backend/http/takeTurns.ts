import { getOrAdd } from '@pbm/shared/helpers/getOrAdd';
import { Semaphore } from 'async-mutex';
import type { RequestHandler, Response } from 'express';
import { ownerOf } from '../auth/requireSignIn';

const AT_ONCE = 3;
const PATIENCE_MS = 2000;

/** A phone that loses its signal leaves its answer half sent for minutes, so a turn does not wait for the end of that. */
function answered(response: Response): Promise<void> {
  return new Promise((resolve) => {
    const watch = setInterval(() => {
      if (response.headersSent) resolve();
    }, PATIENCE_MS);
    response.once('close', () => {
      clearInterval(watch);
      resolve();
    });
  });
}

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
      await answered(response);
    });
}
