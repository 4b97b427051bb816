import type { Milli } from '../../helpers/money/amount';

export interface Labelled {
  label: string;
  value: string;
}

export interface PaperRow {
  /** One text for each of the table's columns. */
  cells: string[];
  /** Small print under the row's `text` cell. */
  detail?: string;
}

export interface PaperTable {
  /** The one `text` column wraps, and takes the width that the others leave. */
  columns: { heading: string; style: 'text' | 'date' | 'figure' }[];
  rows: PaperRow[];
}

export type Sum = Labelled & { strong?: boolean };

/** A small account of its own beneath the sums, such as the instalments. */
export interface PaperPanel {
  heading: string;
  text?: string;
  sums: Sum[];
}

/**
 * All that a paper says, as plain text. The template sees no record, so nothing
 * private can reach a client unless it is named here. An empty value is left out.
 */
export interface PaperContent {
  /** The heading, such as `Receipt` or `Tax invoice`. */
  kind: string;
  /** What tells this paper from others of its kind, such as its number. */
  reference: string;
  stamp?: string;
  recipientLabel: string;
  recipient: { name: string; address?: string | null; taxId?: string | null };
  facts: Labelled[];
  headline: Labelled;
  table: PaperTable;
  sums: Sum[];
  panels?: PaperPanel[];
  remarks: Labelled[];
  /** What the client is asked to pay now, and the number to quote. Nothing is asked for 0, so that nobody pays twice. */
  pay?: { amount: Milli; number: string };
  /** The small print at the end. */
  terms?: string;
}
