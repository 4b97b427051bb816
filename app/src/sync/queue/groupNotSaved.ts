import { compareText } from '@pbm/shared/dates/day';
import { getOrAdd } from '../getOrAdd';
import type { NotSaved } from '../StudioSync';
import type { Queued } from './Queued';

/** The Not saved list, newest first. */
export function groupNotSaved(queue: readonly Queued[]): NotSaved[] {
  const groups = new Map<string, NotSaved>();
  for (const { refused, write } of queue) {
    if (!refused) continue;
    const { group: key, reason, at } = refused;
    getOrAdd(groups, key, () => ({ key, reason, at, writes: [] })).writes.push(
      write,
    );
  }
  return Array.from(groups.values()).sort((a, b) => compareText(b.at, a.at));
}
