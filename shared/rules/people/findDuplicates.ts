import type { Customer } from '../../model/records/types';
import { searchWords } from '../../helpers/foldText';
import { isSameNumber, numbersIn, type PhoneNumber } from './phoneNumbers';
import { isUnmerged } from './survivorOf';

export type PersonField = 'name' | 'phone' | 'email';
export type Person = Pick<Customer, PersonField>;

// In a shorter word, one letter makes another name: Tom and Tim.
const SLIP_FROM_LETTERS = 4;

const nameWords = (name: string): string[] =>
  searchWords(name.replace(/[.-]/g, ' '));

/** True where one letter is added, left out, replaced, or swapped with the next. */
function differsBySlip(a: string, b: string): boolean {
  if (Math.max(a.length, b.length) < SLIP_FROM_LETTERS) return false;
  if (/\d/.test(a + b)) return false;
  let at = 0;
  while (at < a.length && a[at] === b[at]) at++;
  const [restA, restB] = [a.slice(at), b.slice(at)];
  const swapped = restA.charAt(1) + restA.charAt(0) + restA.slice(2);
  return (
    [restA.slice(1), swapped].includes(restB) ||
    [restA, restA.slice(1)].includes(restB.slice(1))
  );
}

/** The same words in any order, or two of them within a longer name, with one slip at most. */
function areAlike(a: string[], b: string[]): boolean {
  const [fewer, more] = a.length <= b.length ? [a, b] : [b, a];
  if (fewer.length < Math.min(more.length, 2) || more.length === 0)
    return false;
  const [missing, ...others] = fewer.filter((word) => !more.includes(word));
  if (missing === undefined) return true;
  return (
    others.length === 0 &&
    fewer.length > 1 &&
    more.some((word) => !fewer.includes(word) && differsBySlip(missing, word))
  );
}

/** Tells whether a value on file is `typed` in another spelling or, for a name, much like it. */
export function likeness(
  field: PersonField,
  typed: string,
): (stored: string) => boolean {
  if (field === 'name') {
    const words = nameWords(typed);
    return (stored) => areAlike(words, nameWords(stored));
  }
  if (field === 'email') {
    const email = typed.trim().toLowerCase();
    return (stored) => stored.toLowerCase() === email;
  }
  const numbers = numbersIn(typed);
  return (stored) =>
    numbersIn(stored).some((a) => numbers.some((b) => isSameNumber(a, b)));
}

interface Marks {
  name: string;
  email?: string;
  numbers: PhoneNumber[];
}

// Each new customer is compared with all the others.
const knownMarks = new WeakMap<Person, Marks>();

function marksOf(person: Person): Marks {
  const marks = knownMarks.get(person) ?? {
    name: nameWords(person.name).sort().join(' '),
    email: person.email?.toLowerCase(),
    numbers: numbersIn(person.phone),
  };
  knownMarks.set(person, marks);
  return marks;
}

/** Whether two have one name, e-mail or phone, however it is written. */
export function areTwins(one: Person, other: Person): boolean {
  const [a, b] = [marksOf(one), marksOf(other)];
  return (
    a.name === b.name ||
    (a.email !== undefined && a.email === b.email) ||
    a.numbers.some((each) => b.numbers.some((its) => isSameNumber(each, its)))
  );
}

export interface Duplicate {
  customer: Customer;
  /** The customer themselves, or one of their contacts. */
  person: Person;
}

/** The customers who may be the one whose `field` is `typed`. */
export function findDuplicates(
  customers: readonly Customer[],
  field: PersonField,
  typed: string | null,
): Duplicate[] {
  if (!typed?.trim()) return [];
  const isLike = likeness(field, typed);
  const fits = ({ [field]: value }: Person): boolean =>
    value !== null && isLike(value);
  return customers.filter(isUnmerged).flatMap((customer) => {
    const person = fits(customer) ? customer : customer.contacts.find(fits);
    return person ? { customer, person } : [];
  });
}
