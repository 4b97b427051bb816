import type { Instant } from '@pbm/shared/dates/day';
import { minuteAtom } from '@/atoms/today';
import { useRowAtom } from './useRowAtom';

/** The time, to the minute. */
export const useNow = (): Instant => useRowAtom(minuteAtom);
