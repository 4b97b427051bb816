import type { Day } from '@pbm/shared/helpers/dates/day';
import type { Customer } from '@pbm/shared/model/records/types';
import { joinDetails } from '@pbm/shared/helpers/joinDetails';
import type { Studio } from '@/sync/Studio';
import type { PickerOption } from '../ui/Picker';
import { everyCustomer } from './everyCustomer';

/** What tells two customers of one name apart. */
export const detailsOf = ({ phone, email, deletedAt }: Customer): string =>
  joinDetails(deletedAt && 'Hidden', phone ?? email);

/** Hidden customers come last. Leaving them out would have them entered a second time. */
export const customerOptions = (
  studio: Studio,
  today: Day,
  search?: string,
): PickerOption[] =>
  everyCustomer(studio, today, search).map(({ customer }) => ({
    value: customer.id,
    label: customer.name,
    detail: detailsOf(customer),
  }));
