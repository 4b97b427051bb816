import { z } from 'zod';
import { RESOURCES } from '../records/resources';
import * as field from '../../helpers/input/fields';
import { seenSchema } from './Seen';

const values = z.record(z.string(), z.unknown());
const resource = field.oneOf(RESOURCES);

export const lostEditSchema = z.object({
  write: z.object({
    op: z.literal('update'),
    resource,
    id: field.id,
    body: values,
    updatedAt: field.instant,
    seen: seenSchema.optional(),
  }),
  /** As the editing device last showed it, since the backend keeps nothing of a deleted record. */
  record: values.optional(),
  /** In its place, every row of a split transfer as the edit left it. They come back together. */
  transfer: z.array(values).optional(),
  about: z.array(z.object({ resource, id: field.id, name: z.string() })),
  currency: field.shortText,
});

/** An edit that arrived after another device had deleted its record. A clash of the kind `edit` holds one. */
export type LostEdit = z.output<typeof lostEditSchema>;
