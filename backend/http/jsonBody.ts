import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import { LIMITS } from '@pbm/shared/helpers/limits';
import express, { type RequestHandler } from 'express';
import { isUtf8 } from 'node:buffer';
import { refuseOversized } from './refuseOversized';

const parserOf = (limit: number): RequestHandler =>
  express.json({
    limit,
    // Whatever its Content-Type, so that `curl -d` is not taken for an empty patch.
    type: () => true,
    // Windows shells send their own code page, whose accents would be stored as U+FFFD.
    verify(_request, _response, bytes, charset) {
      if (charset !== 'utf-8' || !isUtf8(bytes)) throw new Error('Not UTF-8');
      const cause = refuseOversized(bytes);
      // The parser writes on whatever is thrown here, so the refusal travels as its cause.
      if (cause) throw new Error('Past a limit', { cause });
    },
  });

function asRefusal(
  { type, cause }: { type?: string; cause?: unknown },
  limit: number,
): Refusal {
  if (cause instanceof Refusal) return cause;
  switch (type) {
    case 'entity.too.large':
      return new Refusal('too_large', { detail: `${limit / 2 ** 20} MB` });
    case 'entity.verify.failed':
    case 'charset.unsupported':
      return new Refusal('invalid', { detail: 'Send the body as UTF-8.' });
    default:
      return new Refusal('unreadable_body');
  }
}

export function jsonBodyUpTo(limit: number): RequestHandler {
  const parse = parserOf(limit);
  return (request, response, next) =>
    parse(request, response, (error?: unknown) =>
      next(error ? asRefusal(error, limit) : undefined),
    );
}

export const jsonBody = jsonBodyUpTo(LIMITS.bodyBytes);
