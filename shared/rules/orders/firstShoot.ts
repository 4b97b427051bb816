import { shootDay, type ShootStart } from './shootTimes';
import { compareText, type Day } from '../../helpers/dates/day';

export const byStart = (a: ShootStart, b: ShootStart): number =>
  compareText(a.startsAt, b.startsAt);

export function firstShootDay({
  events,
}: {
  events: readonly ShootStart[];
}): Day | undefined {
  const [first] = [...events].sort(byStart);
  return first && shootDay(first);
}
