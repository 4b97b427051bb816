import { dequal } from 'dequal';
import { derivedId } from '../../helpers/derivedId';
import { customers } from '../../model/customers';
import type { NamesWith } from '../../model/Field';
import { fieldsOf, type FieldsOf } from '../../model/models';
import { fieldLabel } from '../../model/records/fieldLabel';
import type { Contact, Customer } from '../../model/records/types';
import { foldText } from '../../helpers/foldText';

const BREAK = '\n\n';
const PERSON_FIELDS = ['name', 'phone', 'email'] as const;

/** What a user types about a customer, apart from contacts and notes. A new field that is not text fails to compile here. */
type Detail = Exclude<
  keyof Customer,
  NamesWith<FieldsOf<'customers'>, { setBy: string }> | 'contacts' | 'notes'
>;

const DETAILS = Object.entries(fieldsOf('customers'))
  .filter(
    ([name, { setBy }]) => !setBy && !['contacts', 'notes'].includes(name),
  )
  .map(([name]) => name as Detail);

/** A text less what only its spelling adds, so that "07911 123456" and "07911-123456" are one detail. */
const gist = (text: string | null): string =>
  foldText(text ?? '').replace(/[\s,()-]/g, '');

const isCoveredBy = (kept: string | null, value: string | null): boolean =>
  !value || gist(kept) === gist(value);

/** `notes` with the paragraphs `now`, in the place of `before` where it has those. */
function withParagraphs(notes: string, now: string, before = ''): string {
  const padded = (text: string): string => BREAK + text + BREAK;
  const whole = padded(notes);
  if (now === before || whole.includes(padded(now))) return notes;
  return before && whole.includes(padded(before))
    ? whole.replace(padded(before), () => (now ? padded(now) : BREAK)).trim()
    : [notes, now].filter(Boolean).join(BREAK);
}

/** The merged customer as a contact, where the survivor's own fields do not say it all. */
function asContact(merged: Customer, survivor: Customer): Contact[] {
  const { id, name, phone, email } = merged;
  const isCovered = PERSON_FIELDS.every((field) =>
    isCoveredBy(survivor[field], merged[field]),
  );
  return isCovered ? [] : [{ id, name, role: null, phone, email }];
}

/** Ids follow from the merged customer's, so that a later edit finds its contact again. */
const contactsOf = (merged: Customer, survivor: Customer): Contact[] =>
  [...asContact(merged, survivor), ...merged.contacts].map((contact) => ({
    ...contact,
    id: derivedId(merged.id, contact.id),
  }));

function withContacts(
  kept: Contact[],
  now: Contact[],
  before: Contact[],
): Contact[] {
  const isAmong = (list: Contact[], contact: Contact): boolean =>
    list.some((each) => dequal(each, contact));
  // A contact that has been edited on the survivor since is no longer the merged customer's to replace.
  const isReplaced = (contact: Contact): boolean =>
    isAmong(before, contact) && !isAmong(now, contact);
  const contacts = kept.filter((contact) => !isReplaced(contact));
  for (const contact of now) {
    const isKnown = contacts.some((each) =>
      dequal(each, { ...contact, id: each.id }),
    );
    if (isKnown || isAmong(before, contact)) continue;
    const isIdTaken = contacts.some(({ id }) => id === contact.id);
    const id = isIdTaken ? derivedId(contact, contacts) : contact.id;
    contacts.push({ ...contact, id });
  }
  return contacts;
}

/** A detail for the notes, where the survivor has another and a contact has no place for it. */
const asNote = (
  detail: Detail,
  merged: Customer,
  survivor: Customer,
): string =>
  detail in customers.fields.contacts.parts ||
  isCoveredBy(survivor[detail], merged[detail])
    ? ''
    : `Other ${fieldLabel(detail).toLowerCase()}: ${merged[detail]}`;

/**
 * The survivor with all that a merged customer's record says. Empty fields are filled, another name,
 * phone or e-mail becomes a contact, and any other detail joins the pinned notes. With `before`, it
 * carries over an edit that reached the merged customer after the merge.
 */
export function carryDetails(
  survivor: Customer,
  merged: Customer,
  before?: Customer,
): Customer {
  const next = { ...survivor };
  next.notes = withParagraphs(survivor.notes, merged.notes, before?.notes);
  for (const detail of DETAILS) {
    const was = before?.[detail] ?? null;
    if (merged[detail] !== was && [null, '', was].includes(survivor[detail]))
      Object.assign(next, { [detail]: merged[detail] });
    next.notes = withParagraphs(
      next.notes,
      asNote(detail, merged, next),
      before && asNote(detail, before, survivor),
    );
  }
  next.contacts = withContacts(
    survivor.contacts,
    contactsOf(merged, next),
    before ? contactsOf(before, survivor) : [],
  );
  return next;
}
