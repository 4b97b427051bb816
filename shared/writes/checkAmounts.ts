import { linesTotal, type Priced } from '../documents/documentTotal';
import { invalid } from '../errors/Refusal';
import {
  AMOUNT_CEILING,
  minorUnit,
  tooManyDecimals,
  type Milli,
} from '../money/amount';
import { decimalKindOf } from '../records/amountFields';
import { AMOUNT_TOO_LARGE } from '../schemas/fields';

/** Refuses a parsed body that holds an amount with more decimals than the currency has. */
export function checkDecimals(body: unknown, digits: number, path = ''): void {
  if (typeof body !== 'object' || body === null) return;
  for (const [field, value] of Object.entries(body)) {
    if (decimalKindOf(field) !== 'amount') {
      checkDecimals(value, digits, `${path}${field}.`);
    } else if (Number(value) % minorUnit(digits) !== 0) {
      throw invalid(path + field, tooManyDecimals(digits));
    }
  }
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
