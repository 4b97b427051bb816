import { linesTotal, type Priced } from './documents/documentTotal';
import { invalid } from '../helpers/errors/Refusal';
import {
  AMOUNT_CEILING,
  minorUnit,
  tooManyDecimals,
  type Milli,
} from '../helpers/money/amount';
import type { ModelName } from '../model/models';
import { mapDecimals, RECORD_DECIMALS } from '../model/records/decimals';
import { AMOUNT_TOO_LARGE } from '../helpers/input/fields';

/** Refuses a parsed body that holds an amount with more decimals than the currency has. */
export function checkDecimals(
  model: ModelName,
  body: object,
  digits: number,
): void {
  mapDecimals(body, RECORD_DECIMALS[model], (value, kind, path) => {
    if (kind === 'amount' && Number(value) % minorUnit(digits) !== 0) {
      throw invalid(path, tooManyDecimals(digits));
    }
  });
}

export function checkTotal(total: Milli): void {
  if (total >= AMOUNT_CEILING) {
    throw invalid('lines', `The total ${AMOUNT_TOO_LARGE}`);
  }
}

export function checkPricing({ lines, discount }: Priced): void {
  const sum = linesTotal(lines);
  checkTotal(sum);
  if (discount > sum) {
    throw invalid('discount', 'The discount cannot be more than the lines.');
  }
}
