import { parse } from 'dotenv';
import { existsSync, readFileSync } from 'node:fs';
import { CommandError } from './CommandError';

/** The settings in a .env file, if there is one. */
export function readEnvFile(path: string): Record<string, string> {
  if (!existsSync(path)) return {};
  const text = readFileSync(path, 'utf8');
  // PowerShell's `>` writes UTF-16, in which no setting would be found.
  if (text.includes('\0')) throw new CommandError(`Save ${path} as UTF-8.`);
  // Node 20's own parser loses the setting after a byte order mark or a line of spaces.
  return parse(text);
}
