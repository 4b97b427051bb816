import type { Day } from '@pbm/shared/helpers/dates/day';
import { todayAtom } from '@/atoms/today';
import { useAtomNow } from './useAtomNow';

export const useToday = (): Day => useAtomNow(todayAtom);
