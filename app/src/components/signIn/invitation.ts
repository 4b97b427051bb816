import { verifyRequest } from '@pbm/shared/model/requests/signIn';

/** A spare code and its account, as Add a phone hands them over. */
export interface Invitation {
  email: string;
  code: string;
}

/** They go in the fragment, which a browser sends to no server or proxy. */
export const invitationLink = (
  address: string,
  { email, code }: Invitation,
): string =>
  `${address}/app/sign-in#code=${code.replaceAll(' ', '')}&email=${encodeURIComponent(email)}`;

/** `fragment` is as the router gives it, already decoded. */
export function readInvitation(fragment = ''): Invitation | undefined {
  const [, code, email] = /^code=(\d+)&email=(.+)$/.exec(fragment) ?? [];
  return verifyRequest.safeParse({ email, code }).data;
}
