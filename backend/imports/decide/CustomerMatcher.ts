import { groupBy } from '@pbm/shared/helpers/groupBy';
import { joinDetails } from '@pbm/shared/helpers/joinDetails';
import type { Customer } from '@pbm/shared/model/records/types';
import { survivorIdOf } from '@pbm/shared/rules/people/survivorOf';
import { fingerprint } from '../ImportMemory';
import type { Person } from '../read/entries';
import { completeCustomer } from './completeCustomer';
import { isPartOf, partFinder } from './nameParts';
import {
  detailsAgree,
  differ,
  emailKey,
  nameKey,
  personKey,
} from './personKeys';
import type { Plan } from './Plan';
import { optionsAround } from './sameRecord';

/** What a customer is known by. One who is new has a card before any of their rows is taken. */
type Card = Pick<Customer, 'id' | 'name' | 'email' | 'phone' | 'mergedInto'> & {
  /** The id that this file gives them. Two ids are two customers. */
  sourceId?: string;
};

interface Match {
  card: Card;
  /** Whom the row stands for: its person, or the customer whose job it is. */
  person: Person;
  /** The fingerprints of who they are, and of their details. */
  keys: [string, string];
}

/** A name that more customers have is a placeholder, such as "Guest", and tells nothing. */
const MOST_NAMESAKES = 50;

/** An e-mail that more names have is a stand-in, or the studio's own. A couple may share one. */
const MOST_NAMES_FOR_EMAIL = 3;

const standInEmails = (people: Person[]): Set<string> =>
  new Set(
    [...groupBy(people, ({ email }) => emailKey(email))].flatMap(
      ([email, all]) =>
        email &&
        all.length > MOST_NAMES_FOR_EMAIL &&
        new Set(all.map(({ name }) => nameKey(name))).size >
          MOST_NAMES_FOR_EMAIL
          ? email
          : [],
    ),
  );

/** Finds or adds the customer for each person: by e-mail, else by a name that only one can have. */
export class CustomerMatcher {
  /** False for a file of customers, in which each row is meant to be one. */
  asks = true;
  private readonly matches = new Map<Person, Match>();
  /** By id, and by the fingerprint of a person in this file. */
  private readonly cards = new Map<string | undefined, Card>();
  private readonly byEmail = new Map<string, Set<Card>>();
  private readonly byName = new Map<string, Set<Card>>();
  private readonly here: Card[];
  private readonly namesInFile: Set<string>;
  private readonly standIns: Set<string>;
  private findParts?: (name: string) => Card[];

  constructor(
    private readonly plan: Plan,
    people: Person[],
  ) {
    this.standIns = standInEmails(people);
    this.namesInFile = new Set(people.map(({ name }) => nameKey(name)));
    this.here = plan.records.list('customers').map((each) => ({ ...each }));
    for (const card of this.here) this.index(card);
  }

  /** `billed` is the customer of the invoice that the row names. A merged customer leads to the survivor. */
  idOf(given: Person, row: number, billed?: string): string {
    const known = this.matches.get(given);
    if (known) return survivorIdOf(known.card);
    const person = this.parentOf(given) ?? given;
    const { name, email, phone, address, notes, sourceId } = person;
    const key = personKey(person);
    const card: Card = this.cards.get(this.plan.memory.people.get(key)) ??
      this.cards.get(key) ??
      this.match(person) ??
      this.matchPart(person, row, billed) ?? {
        id: this.plan.newId(),
        name,
        email: null,
        phone: null,
        mergedInto: null,
      };
    card.email ??= email || null;
    card.phone ??= phone || null;
    if (sourceId) card.sourceId = sourceId;
    this.cards.set(key, card);
    this.index(card);
    this.matches.set(given, {
      card,
      person,
      keys: [key, fingerprint(key, email, phone, address, notes)],
    });
    return survivorIdOf(card);
  }

  /** Adds or completes the customer. Details come in once, so one that the user has cleared since stays so. */
  async write(given: Person): Promise<void> {
    const match = this.matches.get(given);
    if (!match) return;
    const { memory, records } = this.plan;
    const [id, details] = [survivorIdOf(match.card), match.keys[1]];
    const hasCome = details in memory.kept.people || memory.people.has(details);
    if (!hasCome || !records.get('customers', id))
      await completeCustomer(this.plan, id, match.person);
  }

  remember(given: Person): void {
    const match = this.matches.get(given);
    if (match)
      for (const key of match.keys)
        this.plan.memory.kept.people[key] = match.card.id;
  }

  /** The job's title, where a person was taken for a customer's job. */
  jobOf(given: Person): string {
    return this.matches.get(given)?.person === given
      ? ''
      : (given.job?.title ?? '');
  }

  /** A person's name, where it is not their customer's. */
  otherNameOf(given: Person): string | null {
    const { card, person } = this.matches.get(given) ?? {};
    const isOwn =
      !card ||
      person !== given ||
      card.name === given.name ||
      given.name === given.email;
    return isOwn || nameKey(card.name) === nameKey(given.name)
      ? null
      : given.name;
  }

  /** Whose job a row is. One that is here as a customer stays one, so that its money does not come twice. */
  private parentOf(person: Person): Person | undefined {
    const { job, name, email, phone, address, notes } = person;
    if (
      !job ||
      this.byName.has(nameKey(name)) ||
      this.plan.memory.people.has(personKey(person))
    )
      return undefined;
    const parent = nameKey(job.parent);
    if (
      !job.isSure &&
      !this.byName.has(parent) &&
      !this.namesInFile.has(parent)
    )
      return undefined;
    // A job's contact may be a planner or a venue, so its details neither match nor fill the customer's.
    return {
      ...person,
      name: job.parent,
      email: '',
      phone: '',
      address: '',
      notes: `Job: ${joinDetails(job.title, email, phone, address, notes)}`,
      isHidden: false,
    };
  }

  private match(person: Person): Card | undefined {
    const { row, name, email, sourceId } = person;
    const among = (cards: Set<Card> | undefined, most: number): Card[] =>
      [...(cards && cards.size <= most ? cards : [])].filter(
        (each) => !differ(each.sourceId ?? '', sourceId),
      );
    const key = nameKey(name);
    const withEmail = this.standIns.has(emailKey(email))
      ? []
      : among(this.byEmail.get(emailKey(email)), MOST_NAMES_FOR_EMAIL);
    const sameName = withEmail.find((each) => nameKey(each.name) === key);
    if (withEmail[0] && !sameName && name !== email)
      this.plan.findings.notice(
        row,
        'a customer with another name has this e-mail, so the row is theirs.',
      );
    if (withEmail[0]) return sameName ?? withEmail[0];

    const fitting = among(this.byName.get(key), MOST_NAMESAKES).filter((each) =>
      detailsAgree(each, person),
    );
    if (new Set(fitting.map(survivorIdOf)).size === 1) return fitting[0];
    if (this.byName.has(key))
      this.plan.findings.notice(
        row,
        'a customer of this name is here already, but may be someone else, so a new one is added.',
      );
    return undefined;
  }

  /** One of a couple may stand for both. That is certain only where the row also names their invoice. */
  private matchPart(
    person: Person,
    row: number,
    billed?: string,
  ): Card | undefined {
    const { name } = person;
    this.findParts ??= partFinder(this.here);
    const near = this.findParts(name);
    const wholes = near.filter((each) => isPartOf(name, each.name));
    if (wholes[0] && wholes.every((each) => survivorIdOf(each) === billed))
      return wholes[0];
    const namesake = near.find(
      (each) =>
        survivorIdOf(each) === billed && nameKey(each.name) === nameKey(name),
    );
    const candidates = near.filter((each) => detailsAgree(each, person));
    if (namesake || candidates.length === 0) return namesake;
    if (!this.asks) {
      this.plan.findings.notice(
        row,
        'a customer with a similar name is here. Merge them if they are one.',
      );
      return undefined;
    }
    const options = candidates.map((each) => ({
      id: each.id,
      text: `Yes: ${joinDetails(each.name, each.email, each.phone)}`,
      isLikely: true,
    }));
    const answer = this.plan.findings.ask({
      id: `customer:${fingerprint(nameKey(name))}`,
      rows: [row],
      lines: [`Is ${name} a customer who is here?`],
      options: optionsAround(options, [['new', 'No, a new customer']]),
    });
    return this.cards.get(answer);
  }

  private index(card: Card): void {
    const add = (index: Map<string, Set<Card>>, key: string): void => {
      if (key) index.set(key, (index.get(key) ?? new Set<Card>()).add(card));
    };
    this.cards.set(card.id, card);
    add(this.byEmail, emailKey(card.email));
    add(this.byName, nameKey(card.name));
  }
}
