import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import { Mutex } from 'async-mutex';
import { reportCrash } from '@/platform/crashReports';
import { secrets } from '@/platform/secrets';
import { callApi } from '@/sync/callApi';
import { createTransport } from '@/sync/createTransport';

const KEY = 'sign-outs.v1';
// The secure store holds only small values. Any older token lapses by itself.
const KEPT = 10;

interface SignOut {
  serverUrl: string;
  token: string;
}

const read = async (): Promise<SignOut[]> =>
  JSON.parse((await secrets.get(KEY)) ?? '[]') as SignOut[];

const write = (signOuts: SignOut[]): Promise<void> =>
  secrets.set(KEY, JSON.stringify(signOuts.slice(-KEPT)));

/** Keeps a token that this device has done with, until its server has heard so. */
export async function queueSignOut({
  serverUrl,
  token,
}: SignOut): Promise<void> {
  await write([...(await read()), { serverUrl, token }]);
}

async function sendAll(): Promise<void> {
  for (const { serverUrl, token } of await read()) {
    const hasEnded = await callApi(
      createTransport(serverUrl, token),
      'POST',
      '/auth/sign-out',
    ).then(
      () => true,
      (error: unknown) => error instanceof Refusal && error.status === 401,
    );
    if (hasEnded)
      await write((await read()).filter((each) => each.token !== token));
  }
}

const sending = new Mutex();

/** Nothing waits for it. What cannot be sent now stays for the next call. */
export function sendSignOuts(): void {
  sending.runExclusive(sendAll).catch(reportCrash);
}
