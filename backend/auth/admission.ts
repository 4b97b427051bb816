import { eq } from 'drizzle-orm';
import type { Settings } from '../config/readSettings';
import { users } from '../db/models/users';
import type { Services } from '../Services';
import type { Mailer } from './Mailer';

export const ANYONE = '*';

/** Once there is a list, it holds for accounts that already exist too. */
export const mayUse = ({ allowedEmails }: Settings, email: string): boolean =>
  allowedEmails?.some((each) => each === email || each === ANYONE) ?? true;

/** Anyone can receive a mailed code, so with mail only the list opens a new account. */
export async function maySignIn(
  { db, settings }: Services,
  { delivery }: Mailer,
  email: string,
): Promise<boolean> {
  if (settings.allowedEmails || delivery === 'console')
    return mayUse(settings, email);
  return (await db.$count(users, eq(users.email, email))) > 0;
}
