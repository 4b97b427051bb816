import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import type { Request, RequestHandler } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import type { Settings } from '../config/readSettings';
import { hashToken } from './signIns';
import { RATE_WINDOW_MS } from './signInCode';

const ORIGINS_PER_ADDRESS = 10;

const networkAddress = (request: Request): string =>
  ipKeyGenerator(request.ip ?? '');

/** Who is asking. A web page in the owner's own browser has their address, but not their Origin. */
export const callerOf = (request: Request): string =>
  hashToken(`${networkAddress(request)} ${request.get('Origin') ?? ''}`);

/** Limits sign-in requests for each caller, and more loosely for each network address. */
export function callerLimits(
  { signInsPerAddress }: Settings,
  skip: (request: Request) => boolean,
): RequestHandler[] {
  const limitBy = (
    keyGenerator: typeof callerOf,
    limit: number,
  ): RequestHandler =>
    rateLimit({
      keyGenerator,
      limit,
      skip,
      windowMs: RATE_WINDOW_MS,
      legacyHeaders: false,
      standardHeaders: keyGenerator === callerOf,
      handler: (_request, _response, next) => next(new Refusal('too_often')),
    });
  return [
    limitBy(callerOf, signInsPerAddress),
    limitBy(networkAddress, signInsPerAddress * ORIGINS_PER_ADDRESS),
  ];
}
