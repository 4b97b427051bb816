import { LIMITS } from '@pbm/shared/helpers/limits';

const byteOf = (sign: string): number => sign.charCodeAt(0);
const [QUOTE, BACKSLASH, COMMA] = ['"', '\\', ','].map(byteOf);
const [OPEN_LIST, OPEN_OBJECT] = ['[', '{'].map(byteOf);
const [CLOSE_LIST, CLOSE_OBJECT] = [']', '}'].map(byteOf);

const entries = (limit: number): string =>
  `${limit.toLocaleString('en-US')} entries`;

/**
 * The limit that a JSON text is past, if any. It runs before the text is parsed, since three bytes
 * of a list can take a hundred in memory, and deep nesting overflows whatever walks it.
 */
export function limitPassedBy(json: Buffer): string | undefined {
  const outerCounts: number[] = [];
  let count = 0;
  let total = 0;
  for (let at = 0; at < json.length; at++) {
    const byte = json[at];
    if (byte === QUOTE) {
      while (++at < json.length && json[at] !== QUOTE)
        if (json[at] === BACKSLASH) at++;
    } else if (byte === OPEN_LIST || byte === OPEN_OBJECT) {
      if (outerCounts.push(count) > LIMITS.bodyDepth)
        return `${LIMITS.bodyDepth} levels of nesting`;
      count = 1;
      total++;
    } else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) {
      count = outerCounts.pop() ?? 0;
    } else if (byte === COMMA) {
      if (++count > LIMITS.listLength)
        return `${entries(LIMITS.listLength)} in one list`;
      if (++total > LIMITS.bodyEntries) return entries(LIMITS.bodyEntries);
    }
  }
  return undefined;
}
