import type { z } from 'zod';
import { Refusal } from '../errors/Refusal';

/** Parses outside input, or refuses it with the fields at fault. */
export function parseInput<S extends z.ZodType>(
  schema: S,
  input: unknown,
): z.output<S> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const issues = result.error.issues.map(({ path, message }) => ({
    field: path.join('.'),
    message,
  }));
  throw new Refusal('invalid', {
    field: issues[0]?.field || undefined,
    detail: issues[0]?.message,
    issues,
  });
}
