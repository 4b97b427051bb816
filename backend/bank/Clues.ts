import { foldText, spellOut } from '@pbm/shared/helpers/foldText';
import { groupBy } from '@pbm/shared/helpers/groupBy';
import type {
  BillingDocument,
  Customer,
  Payment,
} from '@pbm/shared/model/records/types';
import { isLiveInvoice } from '@pbm/shared/rules/documents/invoiceBalance';
import { LEGAL_FORM, NO_NAME } from './bankWords';

export interface Ledger {
  customers: readonly Customer[];
  documents: readonly BillingDocument[];
  payments: readonly Payment[];
}

interface Name {
  customerId: string;
  name: string;
  words: string[];
}

/** A number is looked for in up to this many words in a row, as in `inv 2027 0042`. */
const NUMBER_WORDS = 5;

const wordsOf = (text: string): string[] =>
  foldText(text).match(/[\p{L}\p{M}]+|\d+/gu) ?? [];

/** Letters that stand alone, unlike those of a transaction's id or of S/O for a standing order. */
const initialsIn = (text: string): string[] =>
  foldText(text)
    .replace(/\b[a-z]\/[a-z]\b/g, '')
    .split(/[^\p{L}\d]+/u)
    .filter(({ length }) => length === 1);

/** A firm's legal form counts only where its name has no second word. */
function telling(name: string): string[] {
  const words = wordsOf(name).filter((word) => !NO_NAME.test(word));
  const own = words.filter((word) => !LEGAL_FORM.test(word));
  return own.length === 1
    ? [...words.filter((word) => LEGAL_FORM.test(word)), ...own]
    : own;
}

/** A name as a bank may write it: with Müller as MUELLER, and each of a couple who have a surname of their own. */
function spellingsOf(name: string): string[][] {
  const lower = name.normalize().toLowerCase();
  return [...new Set([lower, spellOut(lower)])].flatMap((text) => [
    telling(text),
    ...text
      .split(/&|\+| and /)
      .slice(0, -1)
      .map(telling)
      .filter(({ length }) => length > 1),
  ]);
}

function namesIn({ customers, documents, payments }: Ledger): Name[] {
  const all = [
    ...customers.flatMap(({ id, mergedInto, name, contacts }) =>
      mergedInto
        ? []
        : [{ name }, ...contacts].map((each) => ({
            customerId: id,
            name: each.name,
          })),
    ),
    ...documents.map(({ customerId, billTo }) => ({
      customerId,
      name: billTo.name,
    })),
    ...payments.map(({ customerId, paidBy }) => ({
      customerId,
      name: paidBy ?? '',
    })),
  ];
  const distinct = new Map(
    all.map((each) => [each.customerId + each.name, each]),
  );
  return [...distinct.values()].flatMap(({ customerId, name }) =>
    spellingsOf(name).map((words) => ({ customerId, name, words })),
  );
}

/** Finds the invoices and customers that a bank row's text names. */
export class Clues {
  private readonly byLastWord: Map<string | undefined, Name[]>;
  private readonly byNumber: Map<string, BillingDocument[]>;
  private readonly ownNames: Map<string, string>;

  constructor(ledger: Ledger) {
    this.ownNames = new Map(ledger.customers.map(({ id, name }) => [id, name]));
    this.byLastWord = groupBy(namesIn(ledger), ({ words }) => words.at(-1));
    this.byNumber = groupBy(
      ledger.documents.filter(isLiveInvoice),
      ({ number }) => wordsOf(number ?? '').join(''),
    );
  }

  in(text: string): {
    names: Name[];
    named: string[];
    isOneWord: boolean;
    invoices: BillingDocument[];
  } {
    const words = wordsOf(text);
    const names = this.namedBy(text);
    const full = names.filter((name) => name.words.length > 1);
    const isOneWord = full.length === 0;
    const named = [
      ...new Set(
        (isOneWord ? names : full).map(({ customerId }) => customerId),
      ),
    ];
    const invoices = new Set<BillingDocument>();
    for (let start = 0; start < words.length; start++) {
      let number = '';
      for (const word of words.slice(start, start + NUMBER_WORDS)) {
        number += word;
        // Digits alone could be anything, such as a card's or a date's.
        for (const invoice of this.byNumber.get(number) ?? [])
          if (/\D/.test(number) || named.includes(invoice.customerId))
            invoices.add(invoice);
      }
    }
    return { names, named, isOneWord, invoices: [...invoices] };
  }

  /** The one person of a customer's whom a text names, unless that is the customer. */
  payerAmong(names: Name[], customerId: string): string | undefined {
    const [name, another] = new Set(
      names
        .filter((each) => each.customerId === customerId)
        .map((each) => each.name),
    );
    return another || name === this.ownNames.get(customerId) ? undefined : name;
  }

  /** A name needs its last word, and one of any others or that word's initial. */
  private namedBy(written: string): Name[] {
    const [text, initials] = [new Set(wordsOf(written)), initialsIn(written)];
    return [...text]
      .flatMap((word) => this.byLastWord.get(word) ?? [])
      .filter(
        ({ words }) =>
          words.length === 1 ||
          words
            .slice(0, -1)
            .some(
              (word) => text.has(word) || initials.includes(word.charAt(0)),
            ),
      );
  }
}
