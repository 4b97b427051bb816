import type {
  BillingDocument,
  BillTo,
  Customer,
} from '../../model/records/types';

export const billToOf = ({ name, address }: Customer): BillTo => ({
  name,
  address,
});

/** A document of `customer`. Its payer follows them until it is issued, or made out to someone else. */
export const withPayerFollowing = (
  document: BillingDocument,
  customer: Customer,
): BillingDocument =>
  document.billToFixed ? document : { ...document, billTo: billToOf(customer) };
