import type { Customer } from '@pbm/shared/model/records/types';
import { carryDetails } from '@pbm/shared/rules/people/carryDetails';
import type { EndState } from './EndState';
import type { Uploads } from './readUpload';

/** The customers that `id` leads through, ending at the survivor or where the way comes back on itself. */
function wayFrom(state: EndState, id: string | null): Customer[] {
  const way = new Set<Customer>();
  let next = state.get('customers', id ?? '');
  while (next && !way.has(next)) {
    way.add(next);
    next = state.get('customers', next.mergedInto ?? '');
  }
  return [...way];
}

/** Leads each merged customer straight to a survivor, who gets what the history without the merge has added to them. */
export function followMerges(state: EndState, uploads: Uploads): void {
  const mergedCustomers = (): Customer[] =>
    state.all('customers').filter(({ mergedInto }) => mergedInto);

  // Where the two histories merged each into the other, the backend's merge stands.
  for (const merged of mergedCustomers()) {
    const way = wayFrom(state, merged.mergedInto);
    if (way.length > 0 && !way.includes(merged)) continue;
    const { mergedInto = null, deletedAt = null } =
      state.stored('customers', merged.id) ?? {};
    state.set('customers', merged.id, { ...merged, mergedInto, deletedAt });
  }

  for (const merged of mergedCustomers()) {
    const { id, deletedAt, updatedAt } = merged;
    const survivor = wayFrom(state, id).at(-1) ?? merged;
    const carried = [
      state.stored('customers', id),
      uploads('customers', id),
    ].find((version) => version?.mergedInto);
    state.set(
      'customers',
      survivor.id,
      carryDetails(survivor, merged, carried),
    );
    state.set('customers', id, {
      ...merged,
      mergedInto: survivor.id,
      deletedAt: deletedAt ?? updatedAt,
    });
  }
}
