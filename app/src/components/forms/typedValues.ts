import { toDecimal, type Milli } from '@pbm/shared/money/amount';
import {
  readTypedAmount,
  type TypedAmount,
} from '@pbm/shared/money/readTypedAmount';
import { quantity } from '@pbm/shared/schemas/fields';
import { z } from 'zod';
import { DECIMAL_MARK } from '@/platform/locale';

export const RATE_DIGITS = 3;

export const readAmount = (text: string, digits: number): TypedAmount =>
  readTypedAmount(text, { decimalMark: DECIMAL_MARK, digits });

/** For live sums, where unfinished text counts as nothing. */
export function amountOrZero(text: string, digits: number): Milli {
  const read = readAmount(text, digits);
  return 'amount' in read ? read.amount : 0;
}

/** An amount as its field shows it. Pass 0 digits for a tax rate. */
export const amountText = (amount: Milli, digits: number): string =>
  toDecimal(amount, digits).replace('.', DECIMAL_MARK);

/** Typed text to a request's decimal string. */
export const typedAmount = (digits: number): z.ZodType<string, string> =>
  z.string().transform((text, context) => {
    const read = readAmount(text, digits);
    if ('amount' in read) return toDecimal(read.amount, digits);
    context.addIssue(read.problem);
    return z.NEVER;
  });

/** The same, where an empty field means 0. */
export const optionalAmount = (digits: number): z.ZodType<string, string> =>
  z
    .string()
    .transform((text) => text.trim() || '0')
    .pipe(typedAmount(digits));

export const typedRate = optionalAmount(RATE_DIGITS);

export const readQuantity = (text: string): number =>
  amountOrZero(text, 0) / 1000;

export const typedQuantity: z.ZodType<number, string> = z
  .string()
  .transform(readQuantity)
  .pipe(quantity);
