import { CODE_MINUTES } from '@pbm/shared/model/requests/signIn';
import { storage } from '@/platform/storage';
import { callSignIn } from './callSignIn';

export interface CodeRequest {
  serverUrl: string;
  email: string;
  /** Where the code is, or `spare` for one that the user brings. Null until that is known. */
  delivery: 'email' | 'console' | 'spare' | null;
}

export async function requestCode(
  serverUrl: string,
  email: string,
): Promise<CodeRequest> {
  const { delivery } = await callSignIn<CodeRequest>(serverUrl, '/auth/code', {
    email,
  });
  return { serverUrl, email, delivery };
}

export function whereToLook({ email, delivery }: CodeRequest): string {
  if (delivery === 'spare')
    return `Enter a spare code for ${email}. A signed-in device gives one under Settings, Add a phone. So does the server's "code" command.`;
  return delivery === 'email'
    ? `If ${email} may sign in here, a six-digit code is on its way. It lasts ${CODE_MINUTES} minutes.`
    : `This server sends no e-mail. Look for the code for ${email} in the terminal where the server runs.`;
}

// A phone may close the app while its owner looks for the code in their mail.
const KEY = 'code-request';

export const rememberRequest = (request: CodeRequest): Promise<void> =>
  storage.write(
    KEY,
    JSON.stringify({ request, endsAt: Date.now() + CODE_MINUTES * 60_000 }),
  );

export const forgetRequest = (): Promise<void> => storage.remove([KEY]);

/** The last request, while its code may still be good. */
export async function recallRequest(): Promise<CodeRequest | undefined> {
  const [text] = await storage.read([KEY]);
  if (!text) return undefined;
  const { request, endsAt } = JSON.parse(text) as {
    request: CodeRequest;
    endsAt: number;
  };
  return endsAt > Date.now() ? request : undefined;
}
