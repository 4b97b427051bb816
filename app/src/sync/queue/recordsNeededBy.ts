import type { Save } from '@pbm/shared/model/requests/saves';

/** Every id in a field such as `orderId`, at any depth. */
function idsIn(value: unknown): string[] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([field, inner]) => {
    if (typeof inner !== 'string') return idsIn(inner);
    return field.endsWith('Id') ? inner : [];
  });
}

/** The records that a save writes or refers to. An order line only remembers its catalogue item, and stands without it. */
export const recordsNeededBy = ({ writes }: Pick<Save, 'writes'>): string[] =>
  writes.flatMap(({ id, body }) => [id, ...idsIn({ ...body, lines: null })]);
