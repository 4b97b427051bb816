import type { Customer } from '../../model/records/types';

/** The id under which a customer's records are kept. A merge re-points earlier merges, so one step is enough. */
export const survivorIdOf = ({
  id,
  mergedInto,
}: Pick<Customer, 'id' | 'mergedInto'>): string => mergedInto ?? id;

/** The customer whom `id` leads to. */
export function survivorOf(
  id: string,
  find: (id: string) => Customer | undefined,
): Customer | undefined {
  const customer = find(id);
  return customer?.mergedInto ? find(customer.mergedInto) : customer;
}

/** A merged customer's record only leads to the survivor. It is neither listed nor counted. */
export const isUnmerged = ({ mergedInto }: Customer): boolean => !mergedInto;
