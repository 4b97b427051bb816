import type { CustomerFile } from '../rules/standing/customerFigures';
import type { TestStudio } from './TestStudio';

/** One customer's records, as a paper reads them. Left out, it is the first customer. */
export function fileOf(
  studio: TestStudio,
  id = studio.rows('customers')[0]?.id ?? '',
): CustomerFile {
  const isTheirs = (record: { customerId: string }): boolean =>
    record.customerId === id;
  return {
    customer: studio.read('customers', id),
    merged: studio.rows('customers').filter((each) => each.mergedInto === id),
    orders: studio.rows('orders').filter(isTheirs),
    documents: studio.rows('documents').filter(isTheirs),
    payments: studio.rows('payments').filter(isTheirs),
  };
}
