import type { Day } from '@pbm/shared/dates/day';
import { todayAtom } from '@/atoms/today';
import { useAtomNow } from './useAtomNow';

export const useToday = (): Day => useAtomNow(todayAtom);
