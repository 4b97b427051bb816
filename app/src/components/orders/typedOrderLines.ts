import type { OrderLine } from '@pbm/shared/model/records/types';
import {
  blankLine,
  lineAsTyped,
  type TypedLine,
} from '../documents/typedLines';
import { amountText } from '../forms/typedValues';

export interface TypedOrderLine
  extends
    TypedLine,
    Pick<OrderLine, 'catalogItemId' | 'delivered' | 'fromPackage'> {
  unitCost: string;
}

export const orderLineAsTyped = (
  line: Omit<OrderLine, 'id'> & { id?: string },
  digits: number,
): TypedOrderLine => ({
  ...line,
  ...lineAsTyped(line, digits),
  unitCost: line.unitCost ? amountText(line.unitCost, digits) : '',
});

export const blankOrderLine = (): TypedOrderLine => ({
  ...blankLine(),
  catalogItemId: null,
  unitCost: '',
  delivered: false,
  fromPackage: null,
});
