import type { BillingDocument, User } from '../../model/records/types';

/** What a sent paper keeps of the settings. */
export type Letterhead = NonNullable<BillingDocument['issued']>;

export function letterheadOf(user: User): Letterhead {
  const { businessName, businessAddress, taxId, taxName, invoiceHeading } =
    user;
  return { businessName, businessAddress, taxId, taxName, invoiceHeading };
}

/**
 * The business as a paper names it: as it was issued, or as it is today where nothing was.
 * An empty name or address is filled in. A tax number never is, since it would change what was billed.
 */
export const businessOn = (
  issued: Partial<Letterhead> | null,
  user: User,
): User => ({
  ...user,
  ...issued,
  businessName: issued?.businessName || user.businessName,
  businessAddress: issued?.businessAddress || user.businessAddress,
});

export const savedTerms = (
  user: User,
  kind: BillingDocument['kind'],
): string => (kind === 'invoice' ? user.invoiceTerms : user.quotationTerms);
