import { compareText } from '@pbm/shared/helpers/dates/day';
import type { Clash } from '@pbm/shared/writes/merge/clashRecords';
import type { Resource } from '@pbm/shared/model/records/resources';
import type { Values } from '@pbm/shared/writes/merge/Spot';
import { clashIdOfSave } from './queue/lostEdits';
import type { Studio } from './Studio';
import type { NotSaved } from './StudioSync';

function stands(studio: Studio, { resource }: Clash, id: string): boolean {
  const record: Values | undefined = studio.get(resource as Resource, id);
  return record !== undefined && record.status !== 'void' && !record.mergedInto;
}

/** A value or an edit that lost is shown until it is dismissed. The others also end once their records have been dealt with. */
const isOpen = (studio: Studio, clash: Clash): boolean =>
  clash.kind === 'value' ||
  clash.kind === 'edit' ||
  [clash.recordId, clash.otherId ?? clash.recordId].every((id) =>
    stands(studio, clash, id),
  );

const isListed = (clash: Clash, notSaved: readonly NotSaved[]): boolean =>
  notSaved.some(
    (each) =>
      each.atFault?.id === clash.recordId && clashIdOfSave(each) === clash.id,
  );

/** The clashes to show, newest first. A lost edit that is among `notSaved` has its card there. */
export const openClashes = (
  studio: Studio,
  notSaved: readonly NotSaved[] = [],
): Clash[] =>
  studio
    .all('clashes')
    .filter((clash) => isOpen(studio, clash) && !isListed(clash, notSaved))
    .sort(
      (a, b) =>
        compareText(b.createdAt, a.createdAt) || compareText(a.id, b.id),
    );
