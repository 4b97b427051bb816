import { derivedId } from '../../helpers/derivedId';
import { foldText } from '../../helpers/foldText';
import type {
  BillingDocument,
  BillTo,
  Customer,
} from '../../model/records/types';

/** All who are known to pay for one customer. */
export interface Parties {
  customer: Customer;
  /** The duplicates that were merged into the customer. */
  merged: readonly Customer[];
}

/** A document's `billTo`, or a payment's `paidBy` as `{ name }`. */
type Named = Pick<BillTo, 'name'> & Partial<Pick<BillTo, 'party'>>;

export const CUSTOMER = 'customer';
const OTHER = 'other';

export const billToOf = ({ name, address, taxId }: Customer): BillTo => ({
  name,
  address,
  taxId,
  party: CUSTOMER,
});

/** A payer of whom only the name is known. */
export const billToNamed = (name: string): BillTo => ({
  name,
  address: null,
  taxId: null,
  party: null,
});

const gistOf = ({ name }: Named): string =>
  foldText(name).trim().replace(/\s+/g, ' ');

export const haveSameName = (a: Named, b: Named): boolean =>
  gistOf(a) === gistOf(b);

/** `customer`, a contact's id, or `other`. Where the party is missing, or is a contact no more, the name tells. */
export function partyOf(payer: Named, { customer, merged }: Parties): string {
  const { party } = payer;
  if (party === CUSTOMER || party === OTHER) return party;
  // A merge gives the contacts that it carries over new ids.
  const ids = party && [party, ...merged.map(({ id }) => derivedId(id, party))];
  const contact = ids && customer.contacts.find(({ id }) => ids.includes(id));
  if (contact) return contact.id;
  const isNamed = (each: Named): boolean => haveSameName(each, payer);
  if ([customer, ...merged].some(isNamed)) return CUSTOMER;
  return customer.contacts.find(isNamed)?.id ?? OTHER;
}

/** The same for all that one payer is billed. Those who are `other` are told apart by name. */
export function payerKey(payer: Named, parties: Parties): string {
  const party = partyOf(payer, parties);
  return party === OTHER ? `${OTHER} ${gistOf(payer)}` : party;
}

/** An earlier document's payer, for a new one. The customer is named as they are today. */
export const payerToday = (billTo: BillTo, parties: Parties): BillTo =>
  partyOf(billTo, parties) === CUSTOMER ? billToOf(parties.customer) : billTo;

/** A document of `customer`. Its payer follows them until it is issued, or made out to someone else. */
export const withPayerFollowing = (
  document: BillingDocument,
  customer: Customer,
): BillingDocument =>
  document.billToFixed ? document : { ...document, billTo: billToOf(customer) };

/**
 * An older document knows its payer only by name, so the party is noted before that name changes.
 * A payer who was `other` becomes whoever is given their name.
 */
export function withPartyKept(
  document: BillingDocument,
  before: Customer,
  after: Customer,
): BillingDocument {
  const { billTo } = document;
  const [was = OTHER, is = OTHER] = [before, after].map((customer) =>
    partyOf({ name: billTo.name }, { customer, merged: [] }),
  );
  const [from, party] = was === OTHER ? [OTHER, is] : [null, was];
  return was !== is && billTo.party === from
    ? { ...document, billTo: { ...billTo, party } }
    : document;
}
