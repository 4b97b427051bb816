import { Refusal } from '@pbm/shared/errors/Refusal';
import { parseInput } from '@pbm/shared/schemas/parseInput';
import { codeRequest, verifyRequest } from '@pbm/shared/schemas/signIn';
import { Router } from 'express';
import { rateLimit } from 'express-rate-limit';
import type { Mailer } from '../auth/Mailer';
import { mayUse, openSession } from '../auth/session';
import { issueCode, RATE_WINDOW_MS, redeemCode } from '../auth/signInCode';
import { reasonOf } from '../config/CommandError';
import { jsonBody } from '../http/jsonBody';
import { userOf } from '../records/userOf';
import type { Services } from '../Services';
import { presentRecord } from './present';
import { bodyOf } from './requestInput';

export function signInRoutes(services: Services, mailer: Mailer): Router {
  const { settings, logger } = services;
  const router = Router();
  const perAddress = rateLimit({
    windowMs: RATE_WINDOW_MS,
    limit: settings.signInsPerAddress,
    legacyHeaders: false,
    standardHeaders: true,
    handler: (_request, _response, next) => next(new Refusal('too_often')),
  });

  async function deliver(email: string, code: string): Promise<void> {
    try {
      await mailer.sendCode(email, code);
    } catch (error) {
      logger.error(
        `SMTP_URL: could not mail a sign-in code: ${reasonOf(error)}`,
      );
      throw new Refusal('mail_failed');
    }
  }

  router.post('/auth/code', perAddress, jsonBody, async (request, response) => {
    const { email } = parseInput(codeRequest, bodyOf(request));
    // An address that may not sign in gets the same replies and limits, but no code.
    const code = await issueCode(services, email);
    if (mayUse(services, email)) await deliver(email, code);
    else
      logger.warn(
        `ALLOWED_EMAILS does not list ${email}, so no code was sent.`,
      );
    response.json({ delivery: mailer.delivery });
  });

  router.post(
    '/auth/verify',
    perAddress,
    jsonBody,
    async (request, response) => {
      const { email, code } = parseInput(verifyRequest, bodyOf(request));
      if (
        !(await redeemCode(services, email, code)) ||
        !mayUse(services, email)
      ) {
        throw new Refusal('wrong_code', { field: 'code' });
      }
      const { token, owner } = await openSession(services, email);
      response
        .set('Cache-Control', 'no-store')
        .json({ token, user: presentRecord(owner, 'me', userOf(owner)) });
    },
  );

  return router;
}
