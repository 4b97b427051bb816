import { compareText } from '@pbm/shared/dates/day';
import { getOrAdd } from '../getOrAdd';
import type { NotSaved } from '../StudioSync';
import { foldEdits } from './foldEdits';
import type { Queued, Rejection } from './Queued';

/** The Not saved list, newest first. */
export function groupNotSaved(queue: readonly Queued[]): NotSaved[] {
  const groups = new Map<string, Rejection & { members: Queued[] }>();
  for (const change of queue) {
    const { refused } = change;
    if (!refused) continue;
    getOrAdd(groups, refused.group, () => ({
      ...refused,
      members: [],
    })).members.push(change);
  }
  return Array.from(groups.values(), ({ group, reason, at, members }) => ({
    key: group,
    reason,
    at,
    writes: foldEdits(members).map(({ write }) => write),
  })).sort((a, b) => compareText(b.at, a.at));
}
