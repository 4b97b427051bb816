import type { CreateBody } from '@pbm/shared/model/requests/bodies';
import type { RecordEdit } from '@pbm/shared/model/requests/RecordEdit';
import { newId } from '@/platform/newId';

/** A paper shared or a reminder sent, which the rules cannot see for themselves. */
export type Report = CreateBody<'activity'>;

export const reportEdit = (body: Report): RecordEdit => ({
  op: 'create',
  resource: 'activity',
  id: newId(),
  body,
});
