import {
  toDecimal,
  type Milli,
  type MilliPercent,
} from '@pbm/shared/helpers/money/amount';
import {
  readTypedAmount,
  type TypedAmount,
} from '@pbm/shared/helpers/input/readTypedAmount';
import { day, quantity } from '@pbm/shared/helpers/input/fields';
import { z } from 'zod';
import { DECIMAL_MARK } from '@/platform/locale';

export const readAmount = (text: string, digits: number): TypedAmount =>
  readTypedAmount(text, { decimalMark: DECIMAL_MARK, digits });

export const readRate = (text: string): TypedAmount =>
  readTypedAmount(text, {
    decimalMark: DECIMAL_MARK,
    digits: 3,
    percent: true,
  });

// For live sums, where unfinished text counts as nothing.
const orZero = (read: TypedAmount): number =>
  'amount' in read ? read.amount : 0;

export const amountOrZero = (text: string, digits: number): Milli =>
  orZero(readAmount(text, digits));

export const rateOrZero = (text: string): MilliPercent =>
  orZero(readRate(text));

export const readQuantity = (text: string): number =>
  amountOrZero(text, 0) / 1000;

/** An amount as its field shows it. Pass 0 digits for a tax rate. */
export const amountText = (amount: Milli, digits: number): string =>
  toDecimal(amount, digits).replace('.', DECIMAL_MARK);

/** Typed text to a request's decimal string. */
const typedDecimal = (
  read: (text: string) => TypedAmount,
): z.ZodType<string, string> =>
  z.string().transform((text, context) => {
    const result = read(text);
    if ('amount' in result) return toDecimal(result.amount, 0);
    context.addIssue(result.problem);
    return z.NEVER;
  });

export const typedAmount = (digits: number): z.ZodType<string, string> =>
  typedDecimal((text) => readAmount(text, digits));

/** An empty field means 0. */
export const optionalAmount = (digits: number): z.ZodType<string, string> =>
  typedDecimal((text) => readAmount(text.trim() || '0', digits));

export const typedRate = typedDecimal((text) => readRate(text.trim() || '0'));

export const typedQuantity: z.ZodType<number, string> = z
  .string()
  .transform(readQuantity)
  .pipe(quantity);

export const typedDay = z.string().min(1, 'Choose a date.').pipe(day);
