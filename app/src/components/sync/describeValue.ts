import { fieldsOf, type ModelName } from '@pbm/shared/model/models';
import { formatShoot } from '@pbm/shared/rules/orders/shootTimes';
import { formatDay } from '@pbm/shared/helpers/dates/formatDate';
import type { Values, Item } from '@pbm/shared/writes/merge/Spot';
import type { Field, Fields } from '@pbm/shared/model/Field';
import { parseDecimal } from '@pbm/shared/helpers/money/amount';
import type { MoneyFormatter } from '@pbm/shared/helpers/money/formatMoney';
import { asWords } from '@pbm/shared/helpers/asWords';
import { z } from 'zod';
import { thisReader } from '@/platform/calendar';
import { labelAt, ownWords } from './fieldWords';

export interface Wording {
  format: MoneyFormatter;
  /** The name of the record with this id, if it has one. */
  nameOf: (field: Field, id: string) => string | undefined;
  timeZone?: string;
  /** The lines that an event's services are among. */
  lines?: Item[];
}

/** A field, and the names that lead to it from its model's. */
export interface Place {
  path: string[];
  field: Field;
}

export const placesIn = (fields: Fields, ...path: string[]): Place[] =>
  Object.entries(fields).map(([name, field]) => ({
    path: [...path, name],
    field,
  }));

/** An event's times read in its own zone, and its services by its order's lines. */
export function within(values: Values | undefined, wording: Wording): Wording {
  const { timeZone = wording.timeZone, lines = wording.lines } = {
    ...values,
  } as Partial<Wording>;
  return { ...wording, timeZone, lines };
}

function plainText(field: Field, value: string, wording: Wording): string {
  const amount = field.kind === 'amount' ? parseDecimal(value) : null;
  if (amount !== null) return wording.format(amount);
  if (field.kind === 'rate') return `${Number(value)}%`;
  if (field.kind === 'day') return formatDay(value);
  if (field.kind === 'instant') {
    const { timeZone = null } = wording;
    return formatShoot({ startsAt: value, timeZone }, thisReader());
  }
  if (field.kind === 'id') return wording.nameOf(field, value) ?? '';
  return field.schema instanceof z.ZodEnum ? asWords(value) : value;
}

/** A value of a request body in words. A list gives a line for each item, and an empty value nothing. */
export function valueText(
  place: Place,
  value: unknown,
  wording: Wording,
): string {
  const { path, field } = place;
  if (value === null || value === undefined) return '';
  const own = ownWords(path, value);
  if (own) return own;
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'string' || typeof value === 'number') {
    return plainText(field, String(value), wording);
  }
  if (!Array.isArray(value)) {
    return fieldLines(
      placesIn(field.parts ?? {}, ...path),
      value as Values,
      wording,
    ).join(', ');
  }
  return field.parts
    ? value.map((item) => `• ${valueText(place, item, wording)}`).join('\n')
    : value
        .map(
          (id) =>
            itemName(wording.lines?.find((line) => line.id === id)) ||
            'A removed line',
        )
        .join(', ');
}

/** What a list's item is called: the first text in it. */
export function itemName(item: unknown): string {
  const { description, name, type } = {
    ...(item as Record<string, string> | null),
  };
  return description || name || type || '';
}

const isBlank = (field: Field, value: unknown): boolean =>
  !value || (field.kind === 'amount' && Number(value) === 0);

/** `Label: value` for each field of `values` that says something. */
export function fieldLines(
  places: Place[],
  values: Values,
  wording: Wording,
): string[] {
  return places.flatMap((place) => {
    const { path, field } = place;
    const [label, value] = [labelAt(path), values[path.at(-1) ?? '']];
    if (!label || isBlank(field, value)) return [];
    const text = valueText(place, value, within(values, wording));
    return text ? `${label}:${field.list ? '\n' : ' '}${text}` : [];
  });
}

/** What a user has entered in a record, in words. */
export const describeRecord = (
  model: ModelName,
  record: Values,
  wording: Wording,
): string =>
  fieldLines(
    placesIn(fieldsOf(model), model).filter(
      ({ field }) => !field.setBy && !field.link,
    ),
    record,
    wording,
  ).join('\n');
