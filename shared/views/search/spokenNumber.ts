import { foldText } from '../../helpers/foldText';
import { NUMBER_LABELS } from './recordClues';

/** A paper as people ask for it: "invoice 57" for INV-2026-0057. */
export interface SpokenNumber {
  /** The label of the kind that was asked for. */
  label: string;
  /** Its last digits, without leading zeros. */
  serial: string;
  fits: (number: string) => boolean;
}

const SPOKEN =
  /^(?:(inv|invoice)|(quo|quote|quotation)|cn|credit note)[\s#.]+(?:(?:no|nr|number)[\s#.]*)?([^\s#]*\d)$/;

const numbersOf = (text: string): string[] =>
  (text.match(/\d+/g) ?? []).map((digits) => digits.replace(/^0+(?=.)/, ''));

/** The typed numbers must be the paper's last ones, whole: 57 is neither 0157 nor 0570. */
export function spokenNumber(query: string): SpokenNumber | null {
  const [, invoice, quotation, typed] =
    SPOKEN.exec(foldText(query).trim()) ?? [];
  if (!typed) return null;
  const numbers = numbersOf(typed);
  return {
    label:
      NUMBER_LABELS[
        invoice ? 'invoice' : quotation ? 'quotation' : 'creditNote'
      ],
    serial: numbers.at(-1) ?? '',
    fits: (number) =>
      numbersOf(number).slice(-numbers.length).join() === numbers.join(),
  };
}
