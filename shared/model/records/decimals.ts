import type { Field, Fields } from '../Field';
import { forEachModel, type FieldsOf, type ModelName } from '../models';

export type DecimalKind = 'amount' | 'rate';

/** Where a value holds amounts and tax rates. A list is described by its item. `count` is any other number. */
export type Decimals =
  DecimalKind | 'count' | { readonly [field: string]: Decimals | undefined };

type Item<T> = T extends readonly (infer Each)[] ? Each : T;

type HasNumber<T> = T extends number
  ? true
  : T extends object
    ? { [Name in keyof T]-?: HasNumber<Item<T[Name]>> }[keyof T]
    : never;

/** The description of a reply. It must name every number in `T`, so a new figure cannot go out in thousandths. */
export type DecimalsIn<T> = [T] extends [number]
  ? DecimalKind | 'count'
  : {
      readonly [
        Name in keyof T as true extends HasNumber<Item<T[Name]>> ? Name : never
      ]-?: DecimalsIn<NonNullable<Item<T[Name]>>>;
    };

type FieldDecimals<F extends Field> = F extends {
  parts: infer Parts extends Fields;
}
  ? ModelDecimals<Parts>
  : F['kind'] extends DecimalKind
    ? F['kind']
    : undefined;

type ModelDecimals<F extends Fields> = {
  [Name in keyof F]: FieldDecimals<F[Name]>;
};

function decimalsOf(fields: Fields): Record<string, Decimals> {
  const found: Record<string, Decimals> = {};
  for (const [name, { kind, parts }] of Object.entries(fields)) {
    const inner = parts && decimalsOf(parts);
    if (kind === 'amount' || kind === 'rate') found[name] = kind;
    else if (inner && Object.keys(inner).length > 0) found[name] = inner;
  }
  return found;
}

export const RECORD_DECIMALS = forEachModel(decimalsOf) as {
  [M in ModelName]: ModelDecimals<FieldsOf<M>>;
};

const within = (path: string, key: string | number): string =>
  path ? `${path}.${key}` : String(key);

/** A copy of `value` with every amount and tax rate passed through `convert`. `path` reads like `lines.0.unitPrice`. */
export function mapDecimals(
  value: unknown,
  decimals: Decimals | undefined,
  convert: (decimal: unknown, kind: DecimalKind, path: string) => unknown,
  path = '',
): unknown {
  if (value == null || !decimals || decimals === 'count') return value;
  if (Array.isArray(value)) {
    return value.map((item, index) =>
      mapDecimals(item, decimals, convert, within(path, index)),
    );
  }
  if (typeof decimals === 'string') return convert(value, decimals, path);
  const copy: Record<string, unknown> = { ...value };
  for (const name in decimals) {
    if (!(name in copy)) continue;
    copy[name] = mapDecimals(
      copy[name],
      decimals[name],
      convert,
      within(path, name),
    );
  }
  return copy;
}
