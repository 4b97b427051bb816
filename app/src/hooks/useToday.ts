import type { Day } from '@pbm/shared/dates/day';
import { useAtomValue } from 'jotai';
import { todayAtom } from '@/atoms/today';

export const useToday = (): Day => useAtomValue(todayAtom);
