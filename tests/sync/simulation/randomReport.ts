import { compareText } from '@pbm/shared/helpers/dates/day';
import type { Studio } from '../../../app/src/sync/Studio';
import type { Edit } from '../../../app/src/sync/StudioSync';
import { create } from '../support/edits';
import type { Random } from '../support/seededRandom';

/** A document is shared, or an invoice chased. */
export function randomReport(studio: Studio, random: Random): Edit[] {
  const documents = studio
    .all('documents')
    .toSorted((a, b) => compareText(a.id, b.id));
  if (documents.length === 0) return [];
  const { id: recordId, kind: subject } = random.pick(documents);
  const kind =
    subject === 'invoice' && random.chance(0.5) ? 'reminded' : 'shared';
  return [create('activity', { kind, subject, recordId }, random.uuid())];
}
