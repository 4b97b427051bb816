import { z } from 'zod';
import * as field from '../../helpers/input/fields';

export const seenSchema = z
  .object({
    /** For an update, what it replaces, as records store it: see `seenValues`. A field that is left out was not in sight. */
    values: field.values,
    /** For a deletion, what its question counted: see `countRemovals`. */
    removes: field.mapOf(field.token(), 50_000, 'records'),
    /** The deletion or booking is one of several writes in a save. */
    isPart: field.flag,
    /** Set where the write holds an amount. */
    currency: field.shortText,
    /** The number that a document got from this very write, before a restore undid it. */
    number: field.shortText,
    /** For an update of a document, a digest of each instalment, since the rules may trim them. */
    instalments: field.listOf(field.token(), 1000, 'instalments'),
    /** For the write that sends a document, what its paper said: see `withPaperInSight`. */
    paper: field.values,
    /** Digests of a transfer's amounts before and after the save: see `withTransfersInSight`. */
    transfer: z.object({
      rowId: field.id,
      before: field.token(),
      after: field.token(),
      isSplit: field.flag,
    }),
  })
  .partial();

/** What a device's user had in sight when they made a write. */
export type Seen = z.output<typeof seenSchema>;
