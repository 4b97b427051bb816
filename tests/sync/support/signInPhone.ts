import { randomUUID } from 'node:crypto';
import { recordFromWire } from '@pbm/shared/model/records/wire';
import { callApi } from '../../../app/src/sync/callApi';
import { createTransport } from '../../../app/src/sync/createTransport';
import type { SignInServer } from '../../support/ApiClient';
import type { PhoneAccount } from './TestPhone';

/** Signs in as the app does. Left out, `email` is a new account's. */
export async function signInPhone(
  { url, codeFor }: SignInServer,
  email = `${randomUUID()}@example.com`,
): Promise<PhoneAccount> {
  const visitor = createTransport(url);
  await callApi(visitor, 'POST', '/auth/code', { email });
  const { token, user } = await callApi<{ token: string; user: object }>(
    visitor,
    'POST',
    '/auth/verify',
    { email, code: await codeFor(email) },
  );
  return {
    user: recordFromWire('me', user),
    transport: createTransport(url, token),
  };
}
