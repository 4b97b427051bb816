import type { Instant } from '@pbm/shared/helpers/dates/day';
import { minuteAtom } from '@/atoms/today';
import { useAtomNow } from './useAtomNow';

/** The time, to the minute. */
export const useNow = (): Instant => useAtomNow(minuteAtom);
