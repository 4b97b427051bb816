#!/usr/bin/env node
import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import manifest from '../package.json';
import { backUp } from './backup/backUp';
import { describeRestore } from './backup/describeRestore';
import { restore } from './backup/restore';
import { defaultBackupFile } from './commands/defaultBackupFile';
import { printSpareCode } from './commands/printSpareCode';
import { serve } from './commands/serve';
import { CommandError, reasonOf } from './config/CommandError';
import { createLogger } from './config/createLogger';
import { readEnvFile } from './config/readEnvFile';
import { COMMAND_NAME, readSettings } from './config/readSettings';

const HELP = `Usage: ${COMMAND_NAME} [command]

Commands:
  serve                     Serve the app and its API (the default)
  backup [file]             Write the database and album files to one .tar.gz
  restore <file> [--force]  Restore a backup; --force replaces existing data
          [--roll-back]     Have devices drop their later work, not put it back
  code <email>              Print a spare sign-in code, which no limit applies to

Options:
  -h, --help                Show this help
  -v, --version             Show the version

Settings come from the environment, or from .env in the current folder:
  PORT, HOST                Where to listen (4300, 127.0.0.1)
  DATA_DIR                  The folder for the database, albums and signing key
  DATABASE_URL              A PostgreSQL server, in place of the embedded database
  PUBLIC_URL                The start of every link given to a client
  SMTP_URL, MAIL_FROM       Mail sign-in codes, in place of printing them
  ALLOWED_EMAILS            The addresses that may sign in, or * for anyone
  TRUST_PROXY               How many reverse proxies stand in front (0)
  ALBUM_QUOTA_GB            Album space for each account (20)
  SIGN_IN_RATE_LIMIT        Sign-in requests from one address in 15 minutes (100)`;

const PROGRAM_DIR = fileURLToPath(new URL('..', import.meta.url));

async function run(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      help: { type: 'boolean', short: 'h' },
      version: { type: 'boolean', short: 'v' },
      force: { type: 'boolean', default: false },
      'roll-back': { type: 'boolean', default: false },
    },
  });
  if (values.help) return console.log(HELP);
  if (values.version) return console.log(manifest.version);

  const settings = readSettings({ ...readEnvFile('.env'), ...process.env });
  const [command = 'serve', argument, extra] = positionals;

  if (command === 'serve' && !argument) {
    await serve(settings);
  } else if (command === 'backup' && !extra) {
    const path = resolve(argument ?? defaultBackupFile(PROGRAM_DIR));
    await backUp(settings, createLogger(), path);
    console.log(`Backed up to ${path}`);
  } else if (command === 'restore' && argument && !extra) {
    const report = await restore(settings, createLogger(), resolve(argument), {
      force: values.force,
      rollsBack: values['roll-back'],
    });
    console.log(describeRestore(report));
  } else if (command === 'code' && argument && !extra) {
    await printSpareCode(settings, argument);
  } else {
    throw new CommandError(`Cannot run "${positionals.join(' ')}".\n\n${HELP}`);
  }
}

try {
  await run();
} catch (error) {
  console.error(reasonOf(error));
  process.exitCode = 1;
}
