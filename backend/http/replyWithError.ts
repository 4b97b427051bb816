import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'winston';
import { reasonOf } from '../config/CommandError';

export const unknownAddress = (): Refusal =>
  new Refusal('not_found', { detail: 'address' });

function asRefusal(error: unknown): Refusal | undefined {
  if (error instanceof Refusal) return error;
  // Express and its file server mark the client's faults with a status.
  const status =
    error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 404) return unknownAddress();
  if (status < 500)
    return new Refusal('invalid', { detail: 'The request cannot be read.' });
  return undefined;
}

/** As Node or PostgreSQL reports it, under any wrappers. */
const isDiskFull = (error: unknown): boolean =>
  error instanceof Error &&
  (('code' in error && (error.code === 'ENOSPC' || error.code === '53100')) ||
    isDiskFull(error.cause));

const stackFrames = (error: unknown): string =>
  (error instanceof Error
    ? error.stack?.match(/\n {4}at .*/g)?.join('')
    : '') ?? '';

export const replyWithError =
  (logger: Logger): ErrorRequestHandler =>
  (error: unknown, request, response, _next) => {
    const refusal = asRefusal(error);
    if (!refusal) {
      // Only the first segment: the rest of a path can be a link's token.
      const route = request.path.split('/')[1] ?? '';
      logger.error(
        `${request.method} /${route}: ${reasonOf(error)}${stackFrames(error)}`,
      );
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    const reply =
      refusal ?? new Refusal(isDiskFull(error) ? 'disk_full' : 'server_error');
    response.status(reply.status).type('json').json({ error: reply.toBody() });
  };
