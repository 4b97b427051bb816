import { parseDecimal, toDecimal } from '../money/amount';
import { mapDecimals, type DecimalField } from './amountFields';

/** A value as the REST API carries it: amounts and tax rates are decimal strings. */
export type Wire<T> = T extends readonly (infer Item)[]
  ? Wire<Item>[]
  : T extends object
    ? {
        [K in keyof T]: K extends DecimalField
          ? string | Extract<T[K], null>
          : Wire<T[K]>;
      }
    : T;

export const toWire = <T>(value: T, digits: number): Wire<T> =>
  mapDecimals(value, (decimal, kind) =>
    toDecimal(Number(decimal), kind === 'rate' ? 2 : digits),
  ) as Wire<T>;

export const fromWire = <T>(value: Wire<T>): T =>
  mapDecimals(value, (decimal) => {
    const amount = parseDecimal(String(decimal));
    if (amount === null) throw new TypeError('An amount is not a decimal');
    return amount;
  }) as T;
