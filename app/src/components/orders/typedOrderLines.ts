import type { OrderLine } from '@pbm/shared/records/types';
import { newId } from '@/platform/newId';
import {
  BLANK_LINE,
  lineAsTyped,
  type TypedLine,
} from '../documents/typedLines';
import { amountText } from '../forms/typedValues';

export interface TypedOrderLine
  extends TypedLine, Pick<OrderLine, 'id' | 'catalogItemId' | 'delivered'> {
  unitCost: string;
}

export const orderLineAsTyped = (
  line: Omit<OrderLine, 'id'> & { id?: string },
  digits: number,
): TypedOrderLine => ({
  ...line,
  ...lineAsTyped(line, digits),
  id: line.id ?? newId(),
  unitCost: line.unitCost ? amountText(line.unitCost, digits) : '',
});

export const blankOrderLine = (): TypedOrderLine => ({
  ...BLANK_LINE,
  id: newId(),
  catalogItemId: null,
  unitCost: '',
  delivered: false,
});
