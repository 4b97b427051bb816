import { z } from 'zod';
import type { Instant } from '../../helpers/dates/day';
import { LIMITS } from '../../helpers/limits';

export const CODE_MINUTES = 10;

const ENTER_CODE = 'Enter the six-digit code.';
const ENTER_EMAIL = 'Enter an e-mail address such as name@example.com.';

export const signInEmail = z
  .string(ENTER_EMAIL)
  .trim()
  .toLowerCase()
  .max(LIMITS.nameLength, ENTER_EMAIL)
  .regex(z.regexes.html5Email, ENTER_EMAIL);

export const codeRequest = z.object({ email: signInEmail });

export const verifyRequest = z.object({
  email: signInEmail,
  code: z
    .string(ENTER_CODE)
    .max(LIMITS.nameLength)
    .transform((code) => code.replace(/[\s-]/g, ''))
    .refine((code) => code !== '', ENTER_CODE),
  deviceName: z
    .string()
    .max(LIMITS.nameLength)
    .transform((name) => name.replace(/\p{Cc}/gu, ' ').trim())
    .optional(),
});

/** One of an account's sign-ins. */
export interface Device {
  id: string;
  name: string;
  lastSeenAt: Instant;
  /** It made this request. */
  current: boolean;
  /** The other sign-ins that end if the caller ends this one. */
  alsoEnds: string[];
}
