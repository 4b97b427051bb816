import { z } from 'zod';
import { LIMITS } from '../limits';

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
    .string('Enter the six-digit code.')
    .max(LIMITS.nameLength)
    .transform((code) => code.replace(/[\s-]/g, '')),
});
