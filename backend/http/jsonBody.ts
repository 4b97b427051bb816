import { Refusal } from '@pbm/shared/errors/Refusal';
import { LIMITS } from '@pbm/shared/limits';
import express, { type RequestHandler } from 'express';

// Whatever its Content-Type, so that `curl -d` is not taken for an empty patch.
const parse = express.json({ limit: LIMITS.bodyBytes, type: () => true });

export const jsonBody: RequestHandler = (request, response, next) =>
  parse(request, response, (error?: unknown) => {
    if (!error) return next();
    const tooLarge = (error as { status?: number }).status === 413;
    next(
      tooLarge
        ? new Refusal('too_large', { detail: '1 MB' })
        : new Refusal('unreadable_body'),
    );
  });
