import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import { LIMITS } from '@pbm/shared/helpers/limits';

const byteOf = (sign: string): number => sign.charCodeAt(0);
const [QUOTE, BACKSLASH, COMMA, COLON] = ['"', '\\', ',', ':'].map(byteOf);
const [OPEN_LIST, OPEN_OBJECT] = ['[', '{'].map(byteOf);
const [CLOSE_LIST, CLOSE_OBJECT] = [']', '}'].map(byteOf);

const tooMany = (limit: number, noun: string): Refusal =>
  new Refusal('too_large', {
    detail: `${limit.toLocaleString('en-US')} ${noun}`,
  });

/** Cheaper than making a string of each field's name, and near enough for counting the different ones. */
function digestOf(json: Buffer, start: number, end: number): number {
  let digest = 0;
  for (let at = start; at < end; at++)
    digest = Math.imul(digest ^ (json[at] ?? 0), 16_777_619);
  return digest;
}

/**
 * The refusal of a JSON text that is past a limit. It runs before the text is parsed, since three bytes
 * of a list can take a hundred in memory, each new field name is slow to store, and deep nesting overflows whatever walks it.
 */
export function refuseOversized(json: Buffer): Refusal | undefined {
  const outerCounts: number[] = [];
  let count = 0;
  let total = 0;
  let lastText = 0;
  const names = new Set<number>();
  for (let at = 0; at < json.length; at++) {
    const byte = json[at];
    if (byte === QUOTE) {
      lastText = at;
      while (++at < json.length && json[at] !== QUOTE)
        if (json[at] === BACKSLASH) at++;
    } else if (byte === OPEN_LIST || byte === OPEN_OBJECT) {
      if (outerCounts.push(count) > LIMITS.bodyDepth)
        return new Refusal('invalid', {
          detail: `Nest the body at most ${LIMITS.bodyDepth} deep.`,
        });
      count = 1;
      total++;
    } else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) {
      count = outerCounts.pop() ?? 0;
    } else if (byte === COLON) {
      if (names.add(digestOf(json, lastText, at)).size > LIMITS.listLength)
        return tooMany(LIMITS.listLength, 'different field names');
      lastText = at;
    } else if (byte === COMMA) {
      if (++count > LIMITS.listLength)
        return tooMany(LIMITS.listLength, 'entries in one list');
      if (++total > LIMITS.bodyEntries)
        return tooMany(LIMITS.bodyEntries, 'entries');
    }
  }
  return undefined;
}
