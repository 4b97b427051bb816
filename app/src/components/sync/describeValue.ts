import { formatShoot } from '@pbm/shared/rules/orders/shootTimes';
import { formatDay } from '@pbm/shared/helpers/dates/formatDate';
import type { Values } from '@pbm/shared/writes/merge/Spot';
import type { Field, Fields } from '@pbm/shared/model/Field';
import { parseDecimal } from '@pbm/shared/helpers/money/amount';
import type { MoneyFormatter } from '@pbm/shared/helpers/money/formatMoney';
import { fieldLabel } from '@pbm/shared/model/records/fieldLabel';
import { asWords } from '@pbm/shared/helpers/asWords';
import { z } from 'zod';
import { thisReader } from '@/platform/calendar';

export interface Wording {
  format: MoneyFormatter;
  /** The name of the record with this id, if it has one. */
  nameOf: (field: Field, id: string) => string | undefined;
  timeZone?: string;
}

/** An event's times read in the event's own zone. */
export const within = (item: Values | undefined, wording: Wording): Wording =>
  typeof item?.timeZone === 'string'
    ? { ...wording, timeZone: item.timeZone }
    : wording;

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
  field: Field,
  value: unknown,
  wording: Wording,
): string {
  if (value === null || value === undefined) return '';
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'string' || typeof value === 'number') {
    return plainText(field, String(value), wording);
  }
  const { parts } = field;
  if (!Array.isArray(value)) {
    return fieldLines(parts ?? {}, value as Values, wording).join(', ');
  }
  if (parts) {
    return value
      .map((item) => `• ${valueText(field, item, wording)}`)
      .join('\n');
  }
  // Ids would tell a reader nothing.
  const areIds = value.some((each) => z.guid().safeParse(each).success);
  return areIds ? String(value.length) : value.join(', ');
}

const isBlank = (field: Field, value: unknown): boolean =>
  !value || (field.kind === 'amount' && Number(value) === 0);

/** `Label: value` for each field of `values` that says something. */
export function fieldLines(
  fields: Fields,
  values: Values,
  wording: Wording,
): string[] {
  return Object.entries(fields).flatMap(([name, field]) => {
    if (isBlank(field, values[name])) return [];
    const text = valueText(field, values[name], within(values, wording));
    if (!text) return [];
    return `${fieldLabel(name)}:${field.list ? '\n' : ' '}${text}`;
  });
}
