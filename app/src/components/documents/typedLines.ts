import { linesTotal } from '@pbm/shared/rules/documents/documentTotal';
import {
  AMOUNT_CEILING,
  HUNDRED_PERCENT,
  type Milli,
  type MilliPercent,
} from '@pbm/shared/helpers/money/amount';
import type { DocumentLine } from '@pbm/shared/model/records/types';
import { requiredText } from '@pbm/shared/helpers/input/fields';
import { z } from 'zod';
import { newId } from '@/platform/newId';
import {
  amountOrZero,
  amountText,
  rateOrZero,
  readQuantity,
  typedAmount,
  typedQuantity,
} from '../forms/typedValues';

export interface TypedLine {
  id: string;
  description: string;
  qty: string;
  unitPrice: string;
}

type ReadLine<Line> = Omit<Line, 'qty' | 'unitPrice'> &
  Pick<DocumentLine, 'qty' | 'unitPrice'>;

export const blankLine = (): TypedLine => ({
  id: newId(),
  description: '',
  qty: '1',
  unitPrice: '',
});

export const lineAsTyped = (
  line: Omit<DocumentLine, 'id' | 'contents'> & { id?: string },
  digits: number,
): TypedLine => ({
  id: line.id ?? newId(),
  description: line.description,
  qty: String(line.qty),
  unitPrice: amountText(line.unitPrice, digits),
});

export const typedLineShape = (
  digits: number,
): {
  id: z.ZodString;
  description: z.ZodString;
  qty: z.ZodType<number, string>;
  unitPrice: z.ZodType<string, string>;
} => ({
  id: z.string(),
  description: requiredText('Description'),
  qty: typedQuantity,
  unitPrice: typedAmount(digits),
});

/** The lines, discount and rate as far as they can be read, for a live total. */
export function readPricing<Line extends TypedLine>(
  {
    lines,
    discount,
    taxRate,
  }: { lines: Line[]; discount: string; taxRate: string },
  digits: number,
): { lines: ReadLine<Line>[]; discount: Milli; taxRate: MilliPercent } | null {
  const read = lines.map(({ qty, unitPrice, ...line }) => ({
    ...line,
    qty: readQuantity(qty),
    unitPrice: amountOrZero(unitPrice, digits),
  }));
  const sum = linesTotal(read);
  if (!(sum < AMOUNT_CEILING)) return null;
  return {
    lines: read,
    discount: Math.min(sum, amountOrZero(discount, digits)),
    taxRate: Math.min(HUNDRED_PERCENT, rateOrZero(taxRate)),
  };
}
