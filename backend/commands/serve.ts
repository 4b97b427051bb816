import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import type { Settings } from '../config/readSettings';
import { createBackend } from '../createBackend';

// Beside the bundle. Run from source, there is none, and only the API is served.
const WEB_DIR = fileURLToPath(new URL('./web', import.meta.url));

/** Runs the backend until it is told to stop. */
export async function serve(settings: Settings): Promise<void> {
  // Every signal is heard: npm passes on the Ctrl-C that the terminal has already sent.
  const stopped = new Promise((resolve) =>
    process.on('SIGTERM', resolve).on('SIGINT', resolve),
  );
  const webDir = existsSync(WEB_DIR) ? WEB_DIR : undefined;
  const backend = await createBackend({ settings, webDir });

  console.log(
    `Photographer Business Manager is at ${backend.url}${webDir ? '/app/' : ''}`,
  );
  console.log(`Data folder: ${settings.dataDir}`);
  if (!settings.smtpUrl)
    console.log('SMTP_URL is not set, so sign-in codes appear here.');

  await stopped;
  await backend.close();
}
