import type { Day } from '@pbm/shared/helpers/dates/day';
import { createHash } from 'node:crypto';

/** What an import keeps for those after it, so that nothing comes in twice. */
export interface ImportMemory {
  /** A fingerprint of each entry that it took in. */
  entries: string[];
  /** The customer for each fingerprint of a person. */
  people: Record<string, string>;
  /** For each customer whose balance it gave, the day on which that stood. */
  balanceDays: Record<string, Day>;
  /**
   * Records that a fuller file may put right: an invoice known only from its payments, a payment
   * known only from a list of invoices, and money that is held because its invoice was missing.
   */
  provisional: string[];
  /** The numbers by which payments name an invoice that has another. Release 0.2.0 kept none. */
  otherNumbers?: [number: string, invoiceId: string][];
  /** Release 0.2.0 kept none, and none of what follows. */
  importId?: string;
  /** A restore lost the rest, and this was worked out from the import's records. */
  isRecovered?: boolean;
  /** Its invoices are open only because it does not say what was paid. */
  lacksPaid?: boolean;
}

export const fingerprint = (...parts: (string | number | null)[]): string =>
  createHash('sha256')
    .update(JSON.stringify(parts))
    .digest('base64')
    .slice(0, 16);
