import { CODE_MINUTES } from '@pbm/shared/model/requests/signIn';
import nodemailer from 'nodemailer';
import type { Settings } from '../config/readSettings';

export interface Mailer {
  /** Where the sign-in screen tells the user to look. */
  delivery: 'email' | 'console';
  sendCode(email: string, code: string): Promise<void> | void;
}

export const consoleMailer: Mailer = {
  delivery: 'console',
  sendCode(email, code) {
    process.stdout.write(`Sign-in code for ${email}: ${code}\n`);
  },
};

// Nodemailer would wait minutes, long after the phone has given up.
const TIMEOUT_MS = 10_000;

export function createMailer({ smtpUrl, mailFrom }: Settings): Mailer {
  if (!smtpUrl) return consoleMailer;
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    delivery: 'email',
    async sendCode(email, code) {
      await transport.sendMail({
        from: mailFrom,
        to: { name: '', address: email },
        subject: `${code} is your sign-in code`,
        text:
          `Your code for Photographer Business Manager is ${code}.\n\n` +
          `It lasts ${CODE_MINUTES} minutes. If you did not ask for it, ignore this message.\n`,
      });
    },
  };
}
