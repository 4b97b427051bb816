import { invalid } from '../helpers/errors/Refusal';
import type { Field, Fields, NamesWith, Only, ValuesOf } from './Field';
import {
  fieldsOf,
  forEachModel,
  type FieldsOf,
  type ModelName,
} from './models';

type Values = Record<string, unknown>;

interface Filling {
  /** What a field that is missing becomes. */
  valueOf: (field: Field) => unknown;
  idAt: (position: number) => string;
}

function fillParts(field: Field, value: unknown, filling: Filling): unknown {
  const { parts, list } = field;
  if (!parts || !value) return value;
  if (!list) return fill(parts, value as Values, filling);
  return (value as Values[]).map((item, position) => {
    const filled = fill(parts, item, filling);
    if ('id' in parts) filled.id ??= filling.idAt(position);
    return filled;
  });
}

function fill(fields: Fields, given: Values, filling: Filling): Values {
  const values = { ...given };
  for (const [name, field] of Object.entries(fields)) {
    const value =
      values[name] === undefined ? filling.valueOf(field) : values[name];
    if (value !== undefined) values[name] = fillParts(field, value, filling);
  }
  return values;
}

type Defaults<F extends Fields> = Only<
  ValuesOf<F>,
  NamesWith<F, { default: unknown }>
>;

/** Each model's fields that have a default, with it. */
export const DEFAULTS = forEachModel((fields) =>
  Object.fromEntries(
    Object.entries(fields).flatMap(([name, field]) =>
      'default' in field ? [[name, field.default]] : [],
    ),
  ),
) as { [M in ModelName]: Defaults<FieldsOf<M>> };

/** A parsed body whose items have their defaults and an id each. Its own fields stay as they were sent. */
export function withWholeItems(
  fields: Fields,
  body: Values,
  newId: () => string,
): Values {
  const filling: Filling = {
    valueOf: (field) => field.default,
    idAt: () => newId(),
  };
  const values = { ...body };
  for (const [name, field] of Object.entries(fields)) {
    if (!(name in body)) continue;
    values[name] = fillParts(field, body[name], filling);
    if (!field.list || !field.parts?.id) continue;
    const items = values[name] as Values[];
    if (new Set(items.map(({ id }) => id)).size < items.length) {
      throw invalid(name, `Two ${field.list.noun} have the same id.`);
    }
  }
  return values;
}

/** What a field holds in a record that was stored before the field existed. */
export const earlierValue = (field: Field): unknown =>
  'earlier' in field ? field.earlier : field.default;

// The database's migration gives items the same ids, so a phone and its server agree without asking.
export const idOfPosition = (position: number): string =>
  `00000000-0000-4000-8000-${String(position + 1).padStart(12, '0')}`;

/** A record that an earlier release stored, with the fields that were added since. */
export const completeRecord = <M extends ModelName>(
  model: M,
  stored: object,
): ValuesOf<FieldsOf<M>> =>
  fill(fieldsOf(model), stored as Values, {
    valueOf: earlierValue,
    idAt: idOfPosition,
  }) as ValuesOf<FieldsOf<M>>;
