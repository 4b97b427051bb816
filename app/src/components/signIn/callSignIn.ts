import { invalid, Refusal } from '@pbm/shared/helpers/errors/Refusal';
import { callApi, Unreachable } from '@/sync/callApi';
import { createTransport } from '@/sync/createTransport';
import { WRONG_ADDRESS } from '@/sync/failureWords';

/** A call that needs no sign-in, to an address that may have just been typed. */
export async function callSignIn<T>(
  serverUrl: string,
  path: string,
  body: object,
): Promise<T> {
  try {
    return await callApi<T>(createTransport(serverUrl), 'POST', path, body);
  } catch (error) {
    // The backend answers so under any path that is not its own.
    if (
      error instanceof Refusal &&
      ['not_signed_in', 'not_found'].includes(error.code)
    ) {
      const { origin } = new URL(serverUrl);
      throw invalid(
        'serverUrl',
        `There is no sign-in at this path. Try ${origin}`,
      );
    }
    if (error instanceof Unreachable && error.message === WRONG_ADDRESS)
      throw invalid('serverUrl', WRONG_ADDRESS);
    throw error;
  }
}
