import type { Day } from '@pbm/shared/helpers/dates/day';
import type { CustomerRow, Studio } from '@/sync/Studio';

/** Hidden customers too, since their money still counts. */
export const everyCustomer = (
  studio: Studio,
  today: Day,
  search?: string,
): CustomerRow[] =>
  studio
    .customerRows({ today, search })
    .concat(studio.customerRows({ today, search, filter: 'hidden' }));
