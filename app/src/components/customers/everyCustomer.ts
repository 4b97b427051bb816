import type { Day } from '@pbm/shared/dates/day';
import type { CustomerRow, Studio } from '@/sync/Studio';

/** Hidden customers too, since their money still counts. */
export const everyCustomer = (studio: Studio, today: Day): CustomerRow[] =>
  studio
    .customerRows({ today })
    .concat(studio.customerRows({ today, filter: 'hidden' }));
