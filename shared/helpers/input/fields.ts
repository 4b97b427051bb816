import { z } from 'zod';
import { isTimeZone } from '../dates/zoneClock';
import { LIMITS } from '../limits';
import { AMOUNT_CEILING, HUNDRED_PERCENT, parseDecimal } from '../money/amount';

const count = (n: number): string => n.toLocaleString('en-US');

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const HALF_PAIR =
  /[\ud800-\udbff](?![\udc00-\udfff])|(?:^|[^\ud800-\udbff])[\udc00-\udfff]/;

const textUpTo = (max: number, missing = 'This must be text.'): z.ZodString =>
  z
    .string(missing)
    .trim()
    .max(max, `Use at most ${count(max)} characters.`)
    .refine(
      (text) => !text.includes('\0') && !HALF_PAIR.test(text),
      'This holds a character that cannot be stored.',
    );

/** Text that is read as something else and never stored, such as a number or a cursor. */
export const token = (notText = 'This must be text.'): z.ZodString =>
  z.string(notText).max(LIMITS.nameLength, { error: notText, abort: true });

export const shortText = textUpTo(LIMITS.nameLength);
export const longText = textUpTo(LIMITS.textLength);

export const requiredName = (label: string): z.ZodString =>
  textUpTo(LIMITS.nameLength, `${label} is required.`).min(
    1,
    `${label} is required.`,
  );

export const requiredText = (label: string): z.ZodString =>
  textUpTo(LIMITS.textLength, `${label} is required.`).min(
    1,
    `${label} is required.`,
  );

/** Empty text is stored as null. */
export const orNull = (
  text: z.ZodString,
): z.ZodType<string | null, string | null> =>
  text.nullable().transform((value) => value || null);

export const emailOrEmpty = shortText.refine(
  (text) => text === '' || z.regexes.unicodeEmail.test(text),
  'Enter an e-mail address such as name@example.com.',
);

export const id = z.guid('This must be a UUID.').toLowerCase();

export const flag = z.boolean('This must be true or false.');

export const oneOf = <const T extends readonly string[]>(
  values: T,
): z.ZodEnum<{ [V in T[number]]: V }> =>
  z.enum(values, `Use one of: ${values.join(', ')}.`);

const FULLY_CHECKED_ITEMS = 50;

/** Describing a fault costs far more than the item that has it, so a long list is checked up to its first. */
function upToFirstFault<Item>(item: z.ZodType, list: Item[]): Item[] {
  if (list.length <= FULLY_CHECKED_ITEMS) return list;
  const fault = list.findIndex((each) => !item.validate(each));
  return fault < 0 ? list : list.slice(0, fault + 1);
}

export const listOf = <T extends z.ZodType>(
  item: T,
  max: number,
  noun: string,
): z.ZodType<z.output<T>[], z.input<T>[]> =>
  // The length is checked first, so that an oversized list is refused unread.
  z
    .custom<z.input<T>[]>(Array.isArray, 'This must be a list.')
    .refine((list) => list.length <= max, `Use at most ${count(max)} ${noun}.`)
    .transform((list) => upToFirstFault(item, list))
    .pipe(z.array(item));

/** An object whose keys are not known beforehand. */
export const mapOf = <Value>(
  value: z.ZodType<Value, Value>,
  max: number,
  noun: string,
): z.ZodType<Record<string, Value>, Record<string, Value>> =>
  z
    .custom<Record<string, Value>>(
      (given) => typeof given === 'object' && given && !Array.isArray(given),
      'This must be an object.',
    )
    .refine(
      (map) => Object.keys(map).length <= max,
      `Use at most ${count(max)} ${noun}.`,
    )
    .pipe(z.record(token(), value));

/** A record's fields, or its lists' by path. Their own schemas check them later. */
export const values = mapOf(z.unknown(), 20_000, 'fields');

const YEAR_RANGE = 'Use a year from 1900 to 2999.';
const inYearRange = (text: string): boolean => /^(19|2\d)\d\d-/.test(text);

export const day = z.iso
  .date({ error: 'Enter a date as YYYY-MM-DD.', abort: true })
  .refine(inYearRange, YEAR_RANGE);

export const instant = z.iso
  .datetime({
    offset: true,
    error: 'Enter a date and time, such as 2027-06-01T14:00:00Z.',
  })
  .max(LIMITS.nameLength)
  .transform((text) => new Date(text).toISOString())
  .refine(inYearRange, YEAR_RANGE);

const USE_ZONE = 'Use a time zone such as Europe/London.';
export const timeZone = token(USE_ZONE).trim().refine(isTimeZone, USE_ZONE);

const WHOLE_QUANTITY = `Use a whole number from 1 to ${count(LIMITS.quantity)}.`;
export const quantity = z
  .int(WHOLE_QUANTITY)
  .min(1, WHOLE_QUANTITY)
  .max(LIMITS.quantity, WHOLE_QUANTITY);

const decimal = z
  .union([token('Enter a number.'), z.number()], 'Enter a number.')
  .transform((value, context) => {
    const parsed = parseDecimal(String(value).trim());
    if (parsed !== null && parsed >= 0) return parsed;
    context.addIssue(
      parsed === null
        ? 'Use a plain decimal such as 1250.50, with at most 3 decimals.'
        : 'This must be 0 or more.',
    );
    return z.NEVER;
  });

export const AMOUNT_TOO_LARGE = `must be below ${count(LIMITS.amount)}.`;

export const amount = decimal.refine(
  (value) => value < AMOUNT_CEILING,
  `An amount ${AMOUNT_TOO_LARGE}`,
);

export const taxRate = decimal.refine(
  (value) => value <= HUNDRED_PERCENT,
  'A tax rate is 0 to 100.',
);
