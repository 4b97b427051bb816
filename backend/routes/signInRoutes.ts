import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import { parseInput } from '@pbm/shared/helpers/input/parseInput';
import { codeRequest, verifyRequest } from '@pbm/shared/model/requests/signIn';
import { Router, type Request } from 'express';
import { maySignIn } from '../auth/admission';
import { callerLimits, callerOf } from '../auth/callerLimits';
import type { Mailer } from '../auth/Mailer';
import { openSignIn } from '../auth/signIns';
import { issueCode, redeemCode } from '../auth/signInCode';
import { isSpareCode, redeemSpareCode, TERMINAL } from '../auth/spareCode';
import { reasonOf } from '../config/CommandError';
import { jsonBody } from '../http/jsonBody';
import { userOf } from '../records/userOf';
import type { Services } from '../Services';
import { presentRecord } from './present';
import { bodyOf } from './requestInput';

/** A request that cannot be read does nothing, and a spare code cannot be guessed. */
function usesNoTry({ path, body }: Request): boolean {
  if (!/verify/i.test(path)) return !codeRequest.safeParse(body).success;
  const { data } = verifyRequest.safeParse(body);
  return !data || isSpareCode(data.code);
}

export function signInRoutes(services: Services, mailer: Mailer): Router {
  const { settings, logger } = services;
  const router = Router();
  router.post(
    ['/auth/code', '/auth/verify'],
    jsonBody,
    callerLimits(settings, usesNoTry),
  );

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

  router.post('/auth/code', async (request, response) => {
    const { email } = parseInput(codeRequest, bodyOf(request));
    // An address that may not sign in gets the same replies and limits, but no code.
    const code = await issueCode(services, email, callerOf(request));
    if (await maySignIn(services, mailer, email)) await deliver(email, code);
    else
      logger.warn(
        `ALLOWED_EMAILS does not list ${email}, so no code was sent.`,
      );
    response.json({ delivery: mailer.delivery });
  });

  router.post('/auth/verify', async (request, response) => {
    const body = parseInput(verifyRequest, bodyOf(request));
    const isSpare = isSpareCode(body.code);
    const issuer = isSpare ? await redeemSpareCode(services, body) : undefined;
    const isRight = isSpare
      ? issuer !== undefined
      : await redeemCode(services, body, callerOf(request));
    if (!isRight || !(await maySignIn(services, mailer, body.email)))
      throw new Refusal('wrong_code', { field: 'code' });

    const { token, owner } = await openSignIn(services, body.email, {
      name: body.deviceName || undefined,
      letInBy: issuer === TERMINAL ? undefined : issuer,
    });
    response
      .set('Cache-Control', 'no-store')
      .json({ token, user: presentRecord(owner, 'me', userOf(owner)) });
  });

  return router;
}
