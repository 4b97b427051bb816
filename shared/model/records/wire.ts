import type { ValuesOf } from '../Field';
import type { FieldsOf, ModelName } from '../models';
import { parseDecimal, toDecimal } from '../../helpers/money/amount';
import {
  mapDecimals,
  RECORD_DECIMALS,
  type DecimalKind,
  type Decimals,
} from './decimals';

/** A value as the REST API carries it: what `D` names as amounts and tax rates are decimal strings. */
export type Wire<T, D> = T extends readonly (infer Item)[]
  ? Wire<Item, D>[]
  : T extends object
    ? { [K in keyof T]: K extends keyof D ? Wire<T[K], D[K]> : T[K] }
    : T extends number
      ? D extends DecimalKind
        ? string
        : T
      : T;

export type WireRecord<M extends ModelName, T = ValuesOf<FieldsOf<M>>> = Wire<
  T,
  (typeof RECORD_DECIMALS)[M]
>;

export const toWire = <T, const D extends Decimals>(
  value: T,
  decimals: D,
  digits: number,
): Wire<T, D> =>
  mapDecimals(value, decimals, (decimal, kind) =>
    toDecimal(Number(decimal), kind === 'rate' ? 2 : digits),
  ) as Wire<T, D>;

/** The reverse of `toWire`. The caller names the type, which is not checked. */
export const fromWire = (value: unknown, decimals: Decimals): unknown =>
  mapDecimals(value, decimals, (decimal) => {
    const amount = parseDecimal(String(decimal));
    if (amount === null) throw new TypeError('An amount is not a decimal');
    return amount;
  });

/** A record, or some of its fields, as a reply or a request body. */
export const recordToWire = <M extends ModelName, T extends object>(
  model: M,
  values: T,
  digits: number,
): WireRecord<M, T> =>
  toWire(values, RECORD_DECIMALS[model] as Decimals, digits) as WireRecord<
    M,
    T
  >;

export const recordFromWire = <M extends ModelName>(
  model: M,
  record: unknown,
): ValuesOf<FieldsOf<M>> =>
  fromWire(record, RECORD_DECIMALS[model] as Decimals) as ValuesOf<FieldsOf<M>>;
