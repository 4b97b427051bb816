import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import type { Resource } from '@pbm/shared/model/records/resources';
import * as field from '@pbm/shared/helpers/input/fields';
import { parseInput } from '@pbm/shared/helpers/input/parseInput';
import type { Request } from 'express';
import { z } from 'zod';
import { notFound } from '../records/applyWrite';

export function bodyOf(request: Request): Record<string, unknown> {
  const body: unknown = request.body ?? {};
  if (typeof body === 'object' && !Array.isArray(body))
    return body as Record<string, unknown>;
  throw new Refusal('invalid', { detail: 'The body must be a JSON object.' });
}

/** The `:id` of a route. No record has a malformed one. */
export function idOf(request: Request, resource: Resource): string {
  const { data: id } = field.id.safeParse(request.params.id);
  if (!id) throw notFound(resource);
  return id;
}

/** The query string. An empty value counts as left out. */
export const queryOf = <S extends z.ZodType>(
  request: Request,
  schema: S,
): z.output<S> =>
  parseInput(
    schema,
    Object.fromEntries(
      Object.entries(request.query).filter(([, value]) => value !== ''),
    ),
  );

export const periodQuery = z
  .object({ from: field.day.optional(), to: field.day.optional() })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    error: 'The period cannot end before it starts.',
  });

export const zoneQuery = z.object({ timeZone: field.timeZone.default('UTC') });
