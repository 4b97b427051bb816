import type { Write } from '@pbm/shared/writes/write';
import type { Queued } from './Queued';

/** Whether `value` holds one of `ids` in a field such as `orderId`, at any depth. */
function refersTo(value: unknown, ids: ReadonlySet<string>): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return Object.entries(value).some(([field, inner]) =>
    typeof inner === 'string'
      ? field.endsWith('Id') && ids.has(inner)
      : refersTo(inner, ids),
  );
}

/** Those of `waiting` that need a record which `lost` would have created, directly or in turn. */
export function dependants(
  lost: readonly Write[],
  waiting: readonly Queued[],
): Queued[] {
  const missing = new Set(
    lost.filter(({ op }) => op === 'create').map(({ id }) => id),
  );
  return waiting.filter(({ write }) => {
    // An order line only remembers its catalogue item, and stands without it.
    const links = { ...write.body, lines: null };
    if (!missing.has(write.id) && !refersTo(links, missing)) return false;
    if (write.op === 'create') missing.add(write.id);
    return true;
  });
}
