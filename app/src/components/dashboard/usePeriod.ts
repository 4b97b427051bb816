import {
  periodName,
  periodRange,
  type DayRange,
  type Period,
} from '@pbm/shared/dashboard/period';
import { atom, useAtom } from 'jotai';
import { useToday } from '@/hooks/useToday';

// Counted from today, so that "this month" moves on at midnight.
const periodAtom = atom<{ period: Period; steps: number }>({
  period: 'month',
  steps: 0,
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
  const [{ period, steps }, setChoice] = useAtom(periodAtom);
  const range = periodRange(period, useToday(), steps);
  return {
    period,
    range,
    name: periodName(period, range),
    choose: (chosen) => setChoice({ period: chosen, steps: 0 }),
    step: (by) => setChoice({ period, steps: steps + by }),
  };
}
