import { z } from 'zod';
import type { Field, Fields } from './Field';

type MayBeLeftOut = { default: unknown } | { optional: true };

type AtCreation<F extends Field> = F extends {
  atCreation: infer Schema extends z.ZodType;
}
  ? Schema
  : F['schema'];

export type CreateShape<F extends Fields> = {
  -readonly [
    Name in keyof F as F[Name] extends { setBy: 'update' | 'rules' }
      ? never
      : Name
  ]: F[Name] extends MayBeLeftOut
    ? z.ZodOptional<AtCreation<F[Name]>>
    : AtCreation<F[Name]>;
};

export type PatchShape<F extends Fields> = {
  -readonly [
    Name in keyof F as F[Name] extends { setBy: 'create' | 'rules' }
      ? never
      : Name
  ]: z.ZodOptional<F[Name]['schema']>;
};

export type BodyOf<Shape> = Shape extends z.ZodRawShape
  ? z.ZodObject<Shape>
  : never;

/** One schema for each field that `schemaOf` gives one. */
function objectOf(
  fields: Fields,
  schemaOf: (field: Field) => z.ZodType | false,
): z.ZodObject {
  const shape: Record<string, z.ZodType> = {};
  for (const [name, field] of Object.entries(fields)) {
    const schema = schemaOf(field);
    if (schema) shape[name] = schema;
  }
  return z.object(shape);
}

// Neither body fills in a default, so that a form can tell what was left out.

export const createBody = <F extends Fields>(
  fields: F,
): z.ZodObject<CreateShape<F>> =>
  objectOf(fields, (field) => {
    if (field.setBy === 'update' || field.setBy === 'rules') return false;
    const schema = field.atCreation ?? field.schema;
    return 'default' in field || field.optional ? schema.optional() : schema;
  }) as z.ZodObject<CreateShape<F>>;

export const patchBody = <F extends Fields>(
  fields: F,
): z.ZodObject<PatchShape<F>> =>
  objectOf(
    fields,
    ({ setBy, schema }) =>
      setBy !== 'create' && setBy !== 'rules' && schema.optional(),
  ) as z.ZodObject<PatchShape<F>>;
