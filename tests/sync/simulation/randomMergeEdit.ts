import { compareText } from '@pbm/shared/helpers/dates/day';
import { isUnmerged } from '@pbm/shared/rules/people/survivorOf';
import type { Studio } from '../../../app/src/sync/Studio';
import type { Edit } from '../../../app/src/sync/StudioSync';
import { newJob, update } from '../support/edits';
import type { Random } from '../support/seededRandom';

/** Merges two customers, or gives a later merge something to carry. */
export function randomMergeEdit(studio: Studio, random: Random): Edit[] {
  const { chance, pick, uuid } = random;
  const customers = studio
    .all('customers')
    .filter(isUnmerged)
    .toSorted((a, b) => compareText(a.id, b.id));
  if (customers.length < 2) return newJob(800, uuid).edits;
  const { id } = pick(customers);
  const into = pick(customers.filter((each) => each.id !== id));
  const body = chance(0.6)
    ? { mergedInto: into.id }
    : { [pick(['phone', 'address', 'notes'])]: `Text ${uuid().slice(0, 8)}` };
  return [update({ resource: 'customers', id }, body)];
}
