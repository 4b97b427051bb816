import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { mayUse } from '../auth/admission';
import type { Settings } from '../config/readSettings';
import { createBackend } from '../createBackend';
import { users } from '../db/models/users';
import { GRACE_MS } from '../http/listen';

// Beside the bundle. Run from source, there is none, and only the API is served.
const WEB_DIR = fileURLToPath(new URL('./web', import.meta.url));

/** A PostgreSQL server undoes whatever is unfinished, so a silent one is not waited for. */
function exitAfterGrace(): void {
  setTimeout(() => {
    console.error('Stopped without waiting any longer for the database.');
    process.exit();
  }, GRACE_MS + 250).unref();
}

/** Runs the backend until it is told to stop. */
export async function serve(settings: Settings): Promise<void> {
  // Every signal is heard: npm passes on the Ctrl-C that the terminal has already sent.
  const stopped = new Promise((resolve) =>
    process.on('SIGTERM', resolve).on('SIGINT', resolve),
  );
  const webDir = existsSync(WEB_DIR) ? WEB_DIR : undefined;
  const backend = await createBackend({ settings, webDir });
  const {
    db,
    settings: { publicUrl },
  } = backend.services;
  const accounts = await db.select({ email: users.email }).from(users);
  const shutOut = accounts.filter(({ email }) => !mayUse(settings, email));

  console.log(
    `Photographer Business Manager is at ${publicUrl}${webDir ? '/app/' : ''}`,
  );
  if (publicUrl !== backend.url) console.log(`Listening on ${backend.url}`);
  console.log(`Data folder: ${settings.dataDir}`);
  if (accounts.length === 0)
    console.log(
      `This studio is new and empty. If you expected your records, check ${settings.databaseUrl ? 'DATABASE_URL' : 'DATA_DIR'}.`,
    );
  if (!settings.smtpUrl)
    console.log('SMTP_URL is not set, so sign-in codes appear here.');
  else if (!settings.allowedEmails)
    console.log('ALLOWED_EMAILS is not set, so no new account can be opened.');

  for (const { email } of shutOut)
    console.log(
      `ALLOWED_EMAILS does not list ${email}, so that account cannot be used.`,
    );

  await stopped;
  if (settings.databaseUrl) exitAfterGrace();
  await backend.close();
}
