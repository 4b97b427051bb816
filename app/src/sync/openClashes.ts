import { compareText } from '@pbm/shared/dates/day';
import type { Clash } from '@pbm/shared/merge/clashRecords';
import type { Resource } from '@pbm/shared/records/resources';
import type { Studio } from './Studio';

function stands(studio: Studio, { resource }: Clash, id: string): boolean {
  const record = studio.get(resource as Resource, id);
  return Boolean(record && !('status' in record && record.status === 'void'));
}

/** A value that lost is shown until it is dismissed. The others also end once their records have been dealt with. */
const isOpen = (studio: Studio, clash: Clash): boolean =>
  clash.kind === 'value' ||
  [clash.recordId, clash.otherId ?? clash.recordId].every((id) =>
    stands(studio, clash, id),
  );

/** The clashes to show, newest first. */
export const openClashes = (studio: Studio): Clash[] =>
  studio
    .all('clashes')
    .filter((clash) => isOpen(studio, clash))
    .sort(
      (a, b) =>
        compareText(b.createdAt, a.createdAt) || compareText(a.id, b.id),
    );
