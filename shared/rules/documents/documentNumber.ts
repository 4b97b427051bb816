const PREFIXES = { invoice: 'INV', quotation: 'QUO', creditNote: 'CN' };

/** What is numbered. Each counts from 1 in every year. */
export type NumberKind = keyof typeof PREFIXES;
export const NUMBER_KINDS = Object.keys(PREFIXES) as NumberKind[];

export const byNumberKind = <T>(
  valueOf: (kind: NumberKind) => T,
): Record<NumberKind, T> => ({
  invoice: valueOf('invoice'),
  quotation: valueOf('quotation'),
  creditNote: valueOf('creditNote'),
});

export interface DocumentNumber {
  kind: NumberKind;
  year: number;
  serial: number;
}

/** The numbers that the next papers of a year will get. */
export type NextNumbers = Record<NumberKind, string>;

export const formatNumber = ({ kind, year, serial }: DocumentNumber): string =>
  `${PREFIXES[kind]}-${year}-${String(serial).padStart(4, '0')}`;

export function parseNumber(text: string): DocumentNumber | null {
  const [, prefix, year, serial] = /^(\w+)-(\d{4})-(\d{4,9})$/.exec(text) ?? [];
  const kind = NUMBER_KINDS.find((each) => PREFIXES[each] === prefix);
  return kind ? { kind, year: Number(year), serial: Number(serial) } : null;
}
