import { z } from 'zod';
import type { Model } from './Field';
import * as field from './fieldTypes';

/** `value`: a value lost. `edit`: an edit lost to a deletion. `deletion`: a deletion lost. `duplicate`: two devices may have entered one thing. */
const CLASH_KINDS = ['value', 'edit', 'deletion', 'duplicate'] as const;

const byRules = { setBy: 'rules' } as const;

const values = field.fieldOf(
  'json',
  z.object({ lost: z.unknown(), kept: z.unknown() }),
);

/** What two devices did that could not both stand. Every device shows it until one deletes it. */
export const clashes = {
  noun: 'clash',
  isTrace: true,
  fields: {
    ...field.baseFields,
    kind: { ...field.oneOf(CLASH_KINDS), ...byRules },
    /** A resource's name, or `me`. */
    resource: { ...field.shortText, ...byRules },
    recordId: { ...field.id, ...byRules },
    field: { ...field.orNull(field.shortText), ...byRules },
    /** Set where the clash is over one item of a list. */
    itemId: { ...field.orNull(field.id), ...byRules },
    /** Set where it is over one field of that item. */
    part: { ...field.orNull(field.shortText), ...byRules },
    /** Both as a request body would give them. An item that was removed is null. For an `edit`, what lost is a `LostEdit`. */
    values: { ...field.orNull(values), ...byRules },
    /** The earlier record, of which this one may be a duplicate. */
    otherId: { ...field.orNull(field.id), ...byRules },
  },
} as const satisfies Model;
