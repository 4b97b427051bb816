import type { Day } from '@pbm/shared/dates/day';
import { todayAtom } from '@/atoms/today';
import { useRowAtom } from './useRowAtom';

export const useToday = (): Day => useRowAtom(todayAtom);
