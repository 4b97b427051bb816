import { z } from 'zod';
import * as check from '../helpers/input/fields';
import { createBody, type CreateShape } from './bodyShapes';
import type { Field, FieldKind, Fields, Link } from './Field';

// What models are built from. Add to one by spreading it: `{ ...amount, default: 0 }`.

interface Plain<Kind extends FieldKind, Schema extends z.ZodType> {
  kind: Kind;
  schema: Schema;
}

export const fieldOf = <Kind extends FieldKind, Schema extends z.ZodType>(
  kind: Kind,
  schema: Schema,
): Plain<Kind, Schema> => ({ kind, schema });

export const shortText = fieldOf('text', check.shortText);
export const longText = fieldOf('text', check.longText);
export const email = fieldOf('text', check.emailOrEmpty);
export const flag = fieldOf('flag', check.flag);
export const id = fieldOf('id', check.id);
export const day = fieldOf('day', check.day);
export const instant = fieldOf('instant', check.instant);
export const timeZone = fieldOf('text', check.timeZone);
export const count = fieldOf('integer', z.int().min(0));
export const quantity = fieldOf('integer', check.quantity);
export const amount = fieldOf('amount', check.amount);
export const taxRate = fieldOf('rate', check.taxRate);

export const name = (label: string): Plain<'text', z.ZodString> =>
  fieldOf('text', check.requiredName(label));

export const requiredText = (label: string): Plain<'text', z.ZodString> =>
  fieldOf('text', check.requiredText(label));

export const oneOf = <const Values extends readonly string[]>(
  values: Values,
): Plain<'text', ReturnType<typeof check.oneOf<Values>>> =>
  fieldOf('text', check.oneOf(values));

interface EmptyAtFirst {
  nullable: true;
  default: null;
}

export const orNull = <F extends Field>(
  field: F,
): Omit<F, 'schema'> &
  EmptyAtFirst & { schema: z.ZodNullable<F['schema']> } => ({
  ...field,
  schema: z.nullable(field.schema),
  nullable: true,
  default: null,
});

/** Text that is stored as null when it is empty. */
export const textOrNull = ({
  schema,
}: Plain<'text', z.ZodString>): EmptyAtFirst &
  Plain<'text', ReturnType<typeof check.orNull>> => ({
  ...fieldOf('text', check.orNull(schema)),
  nullable: true,
  default: null,
});

export const linkTo = <const To extends string>(
  to: To,
  onDelete: Link['onDelete'],
): typeof id & { link: Link & { to: To } } => ({
  ...id,
  link: { to, onDelete },
});

type PartsSchema<Parts extends Fields> = z.ZodObject<CreateShape<Parts>>;

export const objectOf = <const Parts extends Fields>(
  parts: Parts,
): Plain<'json', PartsSchema<Parts>> & { parts: Parts } => ({
  ...fieldOf('json', createBody(parts)),
  parts,
});

interface ListOptions<Parts extends Fields> {
  max: number;
  noun: string;
  /** The refusal for a list without items. Left out, it may be empty. */
  ifEmpty?: string;
  /** Adds a check across an item's fields. */
  refine?: (item: PartsSchema<Parts>) => PartsSchema<Parts>;
}

type ListField<Parts extends Fields> = Plain<
  'json',
  ReturnType<typeof check.listOf<PartsSchema<Parts>>>
> & { parts: Parts; list: NonNullable<Field['list']> };

export function listOf<const Parts extends Fields>(
  parts: Parts,
  { max, noun, ifEmpty, refine = (item) => item }: ListOptions<Parts>,
): ListField<Parts> {
  const schema = check
    .listOf(refine(createBody(parts)), max, noun)
    .refine((items) => !ifEmpty || items.length > 0, ifEmpty);
  return { ...fieldOf('json', schema), parts, list: { max, noun } };
}

/** An item's id. One that is left out is made up as the item is stored. */
export const itemId = { ...id, optional: true } as const;

/** The import that added a record. */
export const importId = { ...orNull(id), setBy: 'rules' } as const;

/** What every record has. */
export const baseFields = {
  id: { ...id, setBy: 'rules' },
  createdAt: { ...instant, setBy: 'rules' },
  /** The latest edit by a user. Changes that follow from other records leave it alone. */
  updatedAt: { ...instant, setBy: 'rules' },
} as const satisfies Fields;
