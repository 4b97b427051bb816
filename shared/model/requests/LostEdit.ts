import { z } from 'zod';
import { RESOURCES } from '../records/resources';
import * as field from '../../helpers/input/fields';
import { LIMITS } from '../../helpers/limits';
import { seenSchema } from './Seen';

const resource = field.oneOf(RESOURCES);

export const lostEditSchema = z.object({
  write: z.object({
    op: z.literal('update'),
    resource,
    id: field.id,
    body: field.values,
    updatedAt: field.instant,
    seen: seenSchema.optional(),
  }),
  /** As the editing device last showed it, since the backend keeps nothing of a deleted record. */
  record: field.values.optional(),
  /** In its place, every row of a split transfer as the edit left it. They come back together. */
  transfer: field.listOf(field.values, 1000, 'rows').optional(),
  about: field.listOf(
    z.object({
      resource,
      id: field.id,
      name: z.string().max(LIMITS.textLength),
    }),
    5000,
    'names',
  ),
  currency: field.shortText,
});

/** An edit that arrived after another device had deleted its record. A clash of the kind `edit` holds one. */
export type LostEdit = z.output<typeof lostEditSchema>;
