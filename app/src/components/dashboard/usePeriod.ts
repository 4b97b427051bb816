import {
  nearestDayIn,
  periodName,
  periodRange,
  type DayRange,
  type Period,
} from '@pbm/shared/helpers/dates/period';
import type { Day } from '@pbm/shared/helpers/dates/day';
import { atom, useSetAtom } from 'jotai';
import { useAtomNow } from '@/hooks/useAtomNow';
import { useToday } from '@/hooks/useToday';

// The day in view stays as the period changes. Null is today, so that "this month" moves on at midnight.
const periodAtom = atom<{ period: Period; day: Day | null }>({
  period: 'month',
  day: null,
});

interface ChosenPeriod {
  period: Period;
  range: DayRange;
  name: string;
  choose: (period: Period) => void;
  step: (steps: number) => void;
}

/** The period that the dashboard and the lists behind its tiles share. */
export function usePeriod(): ChosenPeriod {
  const { period, day } = useAtomNow(periodAtom);
  const setChoice = useSetAtom(periodAtom);
  const today = useToday();
  const range = periodRange(period, day ?? today);

  function step(steps: number): void {
    const nearest = nearestDayIn(periodRange(period, range.from, steps), today);
    setChoice({ period, day: nearest === today ? null : nearest });
  }

  return {
    period,
    range,
    name: periodName(period, range),
    choose: (chosen) => setChoice({ period: chosen, day }),
    step,
  };
}
