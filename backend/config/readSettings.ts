import { signInEmail } from '@pbm/shared/model/requests/signIn';
import envPaths from 'env-paths';
import express from 'express';
import { homedir } from 'node:os';
import { resolve } from 'node:path';
import { z } from 'zod';
import { CommandError } from './CommandError';

export const COMMAND_NAME = 'photographer-business-manager';

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  databaseUrl?: string;
  /** Without a closing slash. Left out, it is the address that the backend listens on. */
  publicUrl?: string;
  smtpUrl?: string;
  mailFrom?: string;
  /** The addresses that may sign in, or `*`. */
  allowedEmails?: string[];
  /** How many proxies stand in front, or their addresses. */
  trustProxy: number | string;
  albumQuotaBytes: number;
  /** Sign-in requests from one network address and Origin in 15 minutes. */
  signInsPerAddress: number;
}

function isProxyList(text: string): boolean {
  try {
    express().set('trust proxy', text);
    return true;
  } catch {
    return false;
  }
}

const wholeNumber = (min: number, max: number): z.ZodType<number> => {
  const rule = `use a whole number from ${min} to ${max}`;
  return z.coerce.number(rule).int(rule).min(min, rule).max(max, rule);
};

const urlLike = (protocol: RegExp, example: string): z.ZodURL =>
  z.url({ protocol, error: `use an address such as ${example}` });

const ENVIRONMENT = z
  .object({
    PORT: wholeNumber(0, 65_535).default(4300),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z.string().default(envPaths(COMMAND_NAME, { suffix: '' }).data),
    DATABASE_URL: z
      .string()
      .regex(
        /^postgres(ql)?:\/\//,
        'use an address such as postgres://user:password@host/database',
      )
      .optional(),
    PUBLIC_URL: urlLike(/^https?$/, 'https://studio.example.com')
      .regex(/^\w+:\/\/[^/?#@]+\/*$/, 'give only the scheme, host and port')
      .transform((url) => new URL(url).origin)
      .optional(),
    SMTP_URL: urlLike(
      /^smtps?$/,
      'smtps://user:password@mail.example.com',
    ).optional(),
    MAIL_FROM: z.string().includes('@', 'use an e-mail address').optional(),
    ALLOWED_EMAILS: z
      .string()
      .transform((text) => text.split(/[\s,;]+/).filter(Boolean))
      .pipe(
        z
          .array(
            z.union(
              [z.literal('*'), signInEmail],
              'list e-mail addresses, or use *',
            ),
          )
          .min(1, 'list at least one address'),
      )
      .optional(),
    TRUST_PROXY: z
      .string()
      .transform((text) => (/^\d+$/.test(text) ? Number(text) : text))
      .refine(
        (value) => typeof value === 'number' || isProxyList(value),
        'use the number of proxies, or their addresses separated by commas',
      )
      .default(0),
    ALBUM_QUOTA_GB: wholeNumber(1, 1_000_000).default(20),
    SIGN_IN_RATE_LIMIT: wholeNumber(1, 1_000_000_000).default(100),
  })
  .refine((env) => !env.SMTP_URL || env.MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'SMTP_URL needs the address that codes are sent from',
  });

export const SETTING_NAMES = Object.keys(ENVIRONMENT.shape);

const spelling = (name: string): string =>
  name.toUpperCase().replace(/[^A-Z]|S$/g, '');

/** The setting that `name` is, but for letter case, separators or a plural. */
export const intendedName = (name: string): string | undefined =>
  SETTING_NAMES.find((known) => spelling(known) === spelling(name));

// Other programs' variables share the environment, so only a near miss of a two-word name counts.
function refuseNearMisses(environment: Record<string, unknown>): void {
  for (const name of Object.keys(environment)) {
    const intended = intendedName(name);
    if (intended?.includes('_') && !(intended in environment))
      throw new CommandError(
        `${name}: this is not a setting. Did you mean ${intended}?`,
      );
  }
}

/** Validates the environment. An empty value counts as not set. */
export function readSettings(
  environment: Record<string, string | undefined>,
): Settings {
  refuseNearMisses(environment);
  const result = ENVIRONMENT.safeParse(
    Object.fromEntries(
      Object.entries(environment).map(([name, value]) => [
        name,
        value?.trim() || undefined,
      ]),
    ),
  );
  if (!result.success) {
    const faults = result.error.issues.map(
      ({ path, message }) => `${String(path[0])}: ${message}`,
    );
    throw new CommandError(faults.join('\n'));
  }
  const env = result.data;
  return {
    port: env.PORT,
    host: env.HOST,
    dataDir: resolve(env.DATA_DIR.replace(/^~(?=$|[/\\])/, homedir)),
    databaseUrl: env.DATABASE_URL,
    publicUrl: env.PUBLIC_URL,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    allowedEmails: env.ALLOWED_EMAILS,
    trustProxy: env.TRUST_PROXY,
    albumQuotaBytes: env.ALBUM_QUOTA_GB * 1e9,
    signInsPerAddress: env.SIGN_IN_RATE_LIMIT,
  };
}
