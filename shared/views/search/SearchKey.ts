import type { MoneyRecords } from '../../rules/standing/customerFigures';
import type { Person } from '../../rules/people/findDuplicates';
import { numbersIn, type PhoneNumber } from '../../rules/people/phoneNumbers';
import type { Customer } from '../../model/records/types';
import { searchableText } from '../../helpers/foldText';
import { recordClues, type Clue } from './recordClues';

/** Between two clues. It is a plain character, which `foldText` passes over quickly. */
export const CLUE_BREAK = '|';

const foldClues = (clues: Clue[]): string =>
  clues
    .map(([, text]) => searchableText(text).replaceAll(CLUE_BREAK, ' '))
    .join(CLUE_BREAK);

/** The pinned note comes a sentence at a time, so that a row can quote the one that matched. */
const ownClues = ({ taxId, notes }: Customer): Clue[] => [
  ['Tax number', taxId ?? ''],
  ...notes.split(/\n|\.\s/).map((text): Clue => ['Pinned note', text]),
];

/** A customer or a contact, prepared for searching. */
export class PersonKey {
  readonly text: string;
  private readonly phone: string | null;
  private read: PhoneNumber[] | undefined;

  constructor({ name, phone, email }: Person, role?: string | null) {
    this.text = searchableText(`${name} ${email ?? ''} ${role ?? ''}`);
    this.phone = phone;
  }

  get numbers(): PhoneNumber[] {
    return (this.read ??= numbersIn(this.phone));
  }
}

/** All that finds one customer. Each part is prepared when a search first needs it, and then kept. */
export class SearchKey {
  readonly own: PersonKey;
  readonly contacts: PersonKey[];
  private recordText: string | undefined;
  /** The people's texts and then the clues. It is unset until the records have been read. */
  private whole: string | undefined;
  private cluesAt = 0;

  constructor(
    readonly customer: Customer,
    private readonly records: () => MoneyRecords,
  ) {
    this.own = new PersonKey(customer);
    this.contacts = customer.contacts.map(
      (contact) => new PersonKey(contact, contact.role),
    );
  }

  /** The key of the same customer with other details. Their records need not be read again. */
  editedTo(customer: Customer): SearchKey {
    const key = new SearchKey(customer, this.records);
    key.recordText = this.recordText;
    return key;
  }

  allClues(): Clue[] {
    return recordClues(this.records()).concat(ownClues(this.customer));
  }

  /** Every clue in one folded text, which is much quicker to look through than a list. */
  clueText(): string {
    if (this.whole === undefined) {
      const people = [this.own, ...this.contacts].map(({ text }) => text);
      this.recordText ??= foldClues(recordClues(this.records()));
      const clues =
        this.recordText + CLUE_BREAK + foldClues(ownClues(this.customer));
      this.whole = [...people, clues].join(CLUE_BREAK);
      this.cluesAt = this.whole.length - clues.length;
    }
    return this.whole.slice(this.cluesAt);
  }

  /** True where it is known that nothing here has `word`. One look rules out most customers. */
  lacks(word: string): boolean {
    return this.whole !== undefined && !this.whole.includes(word);
  }

  recordsChanged(): void {
    this.recordText = undefined;
    this.whole = undefined;
  }
}
