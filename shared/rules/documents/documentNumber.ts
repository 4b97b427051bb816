import type { DocumentKind } from '../../model/records/kinds';

export interface DocumentNumber {
  kind: DocumentKind;
  year: number;
  serial: number;
}

/** The numbers that the next documents of a year will get. */
export type NextNumbers = Record<DocumentKind, string>;

export const formatNumber = ({ kind, year, serial }: DocumentNumber): string =>
  `${kind === 'invoice' ? 'INV' : 'QUO'}-${year}-${String(serial).padStart(4, '0')}`;

export function parseNumber(text: string): DocumentNumber | null {
  const match = /^(INV|QUO)-(\d{4})-(\d{4,9})$/.exec(text);
  if (!match) return null;
  return {
    kind: match[1] === 'INV' ? 'invoice' : 'quotation',
    year: Number(match[2]),
    serial: Number(match[3]),
  };
}
