import type { RequestHandler } from 'express';
import { ownerOf } from '../auth/requireSignIn';

const AT_ONCE = 3;

/**
 * Runs a few of an account's requests at a time, and holds the rest back. Otherwise one account's
 * burst would fill the database's queue, and every other account would wait behind all of it.
 */
export function takeTurns(): RequestHandler {
  // Each account's requests in order of arrival. The first few are running.
  const lines = new Map<string, (() => void)[]>();

  return (request, response, next) => {
    // Its close event has passed, so it would never give its turn back.
    if (response.closed) return;
    const { id } = ownerOf(request);
    const line = lines.get(id) ?? [];
    lines.set(id, line);
    // The embedded database never yields by itself, so new requests are let in between turns.
    const start = (): void => void setImmediate(next);
    response.once('close', () => {
      const place = line.indexOf(start);
      line.splice(place, 1);
      if (place < AT_ONCE) line[AT_ONCE - 1]?.();
      if (line.length === 0) lines.delete(id);
    });
    if (line.push(start) <= AT_ONCE) start();
  };
}
