import type { Person } from '../../rules/people/findDuplicates';
import {
  numberMatcher,
  type PhoneNumber,
} from '../../rules/people/phoneNumbers';
import { joinDetails } from '../../helpers/joinDetails';
import {
  foldText,
  searchableText,
  searchWords,
  spellOut,
} from '../../helpers/foldText';
import type { Clue } from './recordClues';
import { CLUE_BREAK, type PersonKey, type SearchKey } from './SearchKey';
import { spokenNumber, type SpokenNumber } from './spokenNumber';

/** A shorter text is in nearly everyone's records, and is not worth reading them for. */
const RECORDS_FROM_LENGTH = 3;
// Banks drop or swap these, so that INV-2027-0042 arrives as INV20270042.
const SEPARATOR = '[-/._ ]';

interface Word {
  text: string;
  /** Set where it has another spelling: mueller for a typed Müller. */
  spelt: string | undefined;
  asNumber: ((number: PhoneNumber) => boolean) | null;
  /** Set for what may be a document's number or a reference. */
  asCode: RegExp | null;
}

function codePattern(word: string): RegExp | null {
  if (!/\d/.test(word)) return null;
  const code = word.replace(/^#/, '').replace(new RegExp(SEPARATOR, 'g'), '');
  // A few digits by themselves would fit across the parts of unrelated numbers.
  const isCode = /^[a-z\d]{1,40}$/.test(code) && !/^\d{1,6}$/.test(word);
  return isCode ? new RegExp([...code].join(`${SEPARATOR}?`)) : null;
}

const isInText = ({ text, spelt }: Word, folded: string): boolean =>
  folded.includes(text) || (spelt !== undefined && folded.includes(spelt));

const isInPerson = (word: Word, person: PersonKey): boolean =>
  isInText(word, person.text) ||
  (word.asNumber !== null && person.numbers.some(word.asNumber));

// These run for every customer at each keystroke, so they are plain loops that make no closures.

function areInText(words: Word[], folded: string): boolean {
  for (const word of words)
    if (!(word.asCode?.test(folded) ?? isInText(word, folded))) return false;
  return true;
}

function areInPerson(words: Word[], person: PersonKey): boolean {
  for (const word of words) if (!isInPerson(word, person)) return false;
  return true;
}

const areInOneClue = (words: Word[], clues: string): boolean =>
  clues.split(CLUE_BREAK).some((clue) => areInText(words, clue));

/**
 * One text typed into the Customers box. Its words may come in any order. Those that are not in
 * the customer's own details must all be in one contact, or in one clue from their records.
 */
export class CustomerSearch {
  private readonly words: Word[];
  private readonly asNumber: Word['asNumber'];
  private readonly spoken: SpokenNumber | null;
  private readonly readsRecords: boolean;
  /** A word that any match must have just as it was typed. */
  private readonly plainWord: string | undefined;

  constructor(query: string) {
    const folded = foldText(query).trim();
    this.asNumber = numberMatcher(folded);
    this.readsRecords = folded.length >= RECORDS_FROM_LENGTH;
    this.spoken = spokenNumber(query);
    const spelt = searchWords(spellOut(query));
    this.words = searchWords(query).map((text, at) => ({
      text,
      spelt: spelt[at] === text ? undefined : spelt[at],
      // The groups of one number count only together.
      asNumber: this.asNumber ? null : numberMatcher(text),
      asCode: codePattern(text),
    }));
    this.plainWord =
      this.asNumber || this.spoken
        ? undefined
        : this.words.find(
            (word) => !word.asNumber && !word.asCode && !word.spelt,
          )?.text;
  }

  /** `directly` is by the customer's own name, phone or e-mail. */
  finds(key: SearchKey): 'directly' | 'indirectly' | null {
    if (this.plainWord !== undefined && key.lacks(this.plainWord)) return null;
    if (this.fits(key.own, this.words)) return 'directly';
    return this.spokenClue(key) || this.findsIndirectly(key)
      ? 'indirectly'
      : null;
  }

  private spokenClue(key: SearchKey): Clue | undefined {
    const { spoken } = this;
    if (!spoken || key.lacks(spoken.serial)) return undefined;
    return key
      .allClues()
      .find(([label, text]) => label === spoken.label && spoken.fits(text));
  }

  /** By a contact, or by something in their records. */
  private findsIndirectly(key: SearchKey): boolean {
    const words = this.wordsBeyond(key.own);
    for (const contact of key.contacts)
      if (this.fits(contact, words)) return true;
    if (!this.readsRecords) return false;
    const clues = key.clueText();
    return (
      areInText(words, clues) &&
      (words.length === 1 || areInOneClue(words, clues))
    );
  }

  /** What a customer was found by. Nothing, where their name says it. */
  reasonFor(key: SearchKey): string | undefined {
    const { customer, own, contacts } = key;
    if (this.fits(own, this.words)) {
      return this.detailBeyondName(own, customer, this.words);
    }
    const words = this.wordsBeyond(own);
    const at = contacts.findIndex((contact) => this.fits(contact, words));
    const [contact, contactKey] = [customer.contacts[at], contacts[at]];
    if (contact && contactKey) {
      return joinDetails(
        `${contact.role ?? 'Contact'}: ${contact.name}`,
        this.detailBeyondName(contactKey, contact, words),
      );
    }
    const clue =
      this.spokenClue(key) ??
      key.allClues().find(([, text]) => areInText(words, searchableText(text)));
    return clue?.join(': ').replace(/\s*\n\s*/g, ', ');
  }

  private fits(person: PersonKey, words: Word[]): boolean {
    return (
      (this.asNumber !== null && person.numbers.some(this.asNumber)) ||
      areInPerson(words, person)
    );
  }

  private wordsBeyond(own: PersonKey): Word[] {
    const { words } = this;
    return words.length === 1
      ? words
      : words.filter((word) => !isInPerson(word, own));
  }

  private detailBeyondName(
    key: PersonKey,
    { name, phone, email }: Person,
    words: Word[],
  ): string | undefined {
    const beyond = words.filter(
      (word) => !isInText(word, searchableText(name)),
    );
    const isPhone = [
      this.asNumber,
      ...beyond.map((each) => each.asNumber),
    ].some((asNumber) => asNumber && key.numbers.some(asNumber));
    if (isPhone) return `Phone: ${phone}`;
    const isEmail = beyond.some(({ text }) =>
      foldText(email ?? '').includes(text),
    );
    return isEmail ? `E-mail: ${email}` : undefined;
  }
}
