import { parse } from 'dotenv';
import { existsSync, readFileSync } from 'node:fs';
import { CommandError } from './CommandError';
import { intendedName, SETTING_NAMES } from './readSettings';

// compose.yml reads the same file.
const KNOWN_NAMES = [...SETTING_NAMES, 'POSTGRES_PASSWORD', 'DOMAIN'];

// A # ends an unquoted value. Only one with a space on each side is plainly a comment.
const CUT_BY_HASH = /^[^=]*=\s*(?!["'`\s])(?:[^#]*[^#\s]#|[^#]*#\S)/;

/** What dotenv would pass over or misread without a word. */
function faultIn(line: string, values: string[]): string | undefined {
  if (line === '' || line.startsWith('#')) return undefined;
  const [name] = Object.keys(parse(line));
  if (name === undefined) {
    const continuesValue = values.some(
      (value) =>
        value.includes('\n') && value.includes(line.replace(/["'`]$/, '')),
    );
    return continuesValue ? undefined : 'write it as NAME=value.';
  }
  if (!KNOWN_NAMES.includes(name)) {
    const intended = intendedName(name);
    const advice = intended
      ? `Did you mean ${intended}?`
      : 'See --help for the list.';
    return `${name} is not a setting. ${advice}`;
  }
  return CUT_BY_HASH.test(line)
    ? `the # would cut ${name} short. Put its value in quotes.`
    : undefined;
}

/** The settings in a .env file, if there is one. */
export function readEnvFile(path: string): Record<string, string> {
  if (!existsSync(path)) return {};
  const text = readFileSync(path, 'utf8');
  // PowerShell's `>` writes UTF-16, in which no setting would be found.
  if (text.includes('\0')) throw new CommandError(`Save ${path} as UTF-8.`);
  // Node 20's own parser loses the setting after a byte order mark or a line of spaces.
  const settings = parse(text);
  const faults = text.split(/\r\n?|\n/).flatMap((line, index) => {
    const fault = faultIn(line.trim(), Object.values(settings));
    return fault ? `${path}, line ${index + 1}: ${fault}` : [];
  });
  if (faults.length > 0) throw new CommandError(faults.join('\n'));
  return settings;
}
