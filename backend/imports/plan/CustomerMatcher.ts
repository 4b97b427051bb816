import { LIMITS } from '@pbm/shared/helpers/limits';
import { groupBy } from '@pbm/shared/helpers/groupBy';
import { survivorIdOf } from '@pbm/shared/rules/people/survivorOf';
import type { Customer } from '@pbm/shared/model/records/types';
import { joinDetails } from '@pbm/shared/helpers/joinDetails';
import { fingerprint, type ImportMemory } from '../ImportMemory';
import type { Person } from '../read/entries';
import { cutTo } from '../read/Sheet';
import { completeCustomer } from './completeCustomer';
import type { ImportPlan } from './ImportPlan';
import { differ, emailKey, nameKey, personKey, phoneKey } from './personKeys';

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
  private readonly plan: ImportPlan;
  private readonly earlier: Map<string, string>;
  private readonly found = new Map<Person, string>();
  private readonly jobs = new Map<Person, string>();
  private readonly byEmail = new Map<string, Set<string>>();
  private readonly byName = new Map<string, Set<string>>();
  /** The id that this file gives each customer. Two ids are two customers. */
  private readonly sourceIds = new Map<string, string>();

  private readonly standIns: Set<string>;

  constructor(plan: ImportPlan, memories: ImportMemory[], people: Person[]) {
    this.plan = plan;
    this.standIns = standInEmails(people);
    this.earlier = new Map(
      memories.flatMap(({ people }) => Object.entries(people)),
    );
    for (const customer of plan.customers.all()) this.index(customer);
  }

  idOf(person: Person): string {
    let id = this.found.get(person);
    id ??= this.settle(this.parentOf(person) ?? person).id;
    this.found.set(person, id);
    return id;
  }

  /** The job's title, where `idOf` took a person for a customer's job. */
  jobOf(person: Person): string {
    return this.jobs.get(person) ?? '';
  }

  /** Whose job a row is. One that is here as a customer stays one, so that its money does not come twice. */
  private parentOf(person: Person): Person | undefined {
    const { job, name, email, phone, address, notes } = person;
    if (
      !job ||
      this.byName.has(nameKey(name)) ||
      this.earlier.has(personKey(person))
    )
      return undefined;
    if (!job.isSure && !this.byName.has(nameKey(job.parent))) return undefined;
    this.jobs.set(person, job.title);
    // A job's contact may be a planner or a venue, so its details neither match nor fill the customer's.
    const parent = {
      ...person,
      name: cutTo(job.parent, LIMITS.nameLength),
      email: '',
      phone: '',
      address: '',
      notes: '',
      isHidden: false,
    };
    const customer = this.settle(parent);
    const own = [customer.email, customer.phone, customer.address];
    const details = [email, phone, address, notes].filter(
      (text) => !own.includes(text),
    );
    return { ...parent, notes: `Job: ${joinDetails(job.title, ...details)}` };
  }

  private settle(person: Person): Customer {
    const { plan } = this;
    const { email, phone, sourceId } = person;
    const key = personKey(person);
    const known = plan.customers.get(plan.memory.people[key] ?? '');
    const earlier = plan.customers.get(this.earlier.get(key) ?? '');
    const match = earlier ?? known ?? this.match(person);
    // A merged customer is still known by their own details, and leads to the survivor.
    const survivor = match && plan.customers.get(survivorIdOf(match));
    // Details come in once, so one that the user has cleared since is not filled in again.
    const details = fingerprint(
      key,
      email,
      phone,
      person.address,
      person.notes,
    );
    const customer =
      survivor && this.earlier.has(details)
        ? survivor
        : completeCustomer(plan, survivor, person);
    const { id } = match ?? customer;
    plan.memory.people[key] = plan.memory.people[details] = id;
    if (sourceId) this.sourceIds.set(id, sourceId);
    this.index(customer);
    if (customer.deletedAt && !person.isHidden)
      plan.notices.add(
        'the customer is hidden here, and stays so.',
        person.row,
      );
    return customer;
  }

  private match({
    row,
    name,
    email,
    phone,
    sourceId,
  }: Person): Customer | undefined {
    const among = (ids: Set<string> | undefined): Customer[] =>
      [...(ids ?? [])].flatMap((id) =>
        differ(this.sourceIds.get(id) ?? '', sourceId)
          ? []
          : (this.plan.customers.get(id) ?? []),
      );
    const sharing = this.byEmail.get(emailKey(email));
    const isStandIn =
      this.standIns.has(emailKey(email)) ||
      (sharing?.size ?? 0) > MOST_NAMES_FOR_EMAIL;
    const withEmail = isStandIn ? [] : among(sharing);
    const sameName = withEmail.find(
      (each) => nameKey(each.name) === nameKey(name),
    );
    if (sameName) return sameName;
    if (withEmail[0]) {
      if (name !== email)
        this.plan.notices.add(
          'a customer with another name has this e-mail, so the row is theirs.',
          row,
        );
      return withEmail[0];
    }

    const namesakes = this.byName.get(nameKey(name));
    const fitting = among(
      namesakes?.size && namesakes.size <= MOST_NAMESAKES
        ? namesakes
        : undefined,
    ).filter(
      (each) =>
        !differ(emailKey(each.email), emailKey(email)) &&
        !differ(phoneKey(each.phone), phoneKey(phone)),
    );
    if (new Set(fitting.map(survivorIdOf)).size === 1) return fitting[0];
    if (namesakes) {
      this.plan.notices.add(
        'a customer of this name is here already, but may be someone else, so a new one is added.',
        row,
      );
    }
    return undefined;
  }

  private index({ id, name, email }: Customer): void {
    const add = (index: Map<string, Set<string>>, key: string): void => {
      if (key) index.set(key, (index.get(key) ?? new Set<string>()).add(id));
    };
    add(this.byEmail, emailKey(email));
    add(this.byName, nameKey(name));
  }
}
