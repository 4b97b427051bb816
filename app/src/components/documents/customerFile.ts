import type { CustomerFile } from '@pbm/shared/rules/standing/customerFigures';
import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import type { Studio } from '@/sync/Studio';

/** What a paper, a reminder or a new invoice reads of a customer. */
export function customerFile(studio: Studio, customerId: string): CustomerFile {
  const customer = studio.get('customers', customerId);
  if (!customer) throw new Refusal('not_found', { detail: 'customer' });
  const merged = studio.list('customers', 'mergedInto', customerId);
  return { ...studio.recordsOf(customerId), customer, merged };
}
