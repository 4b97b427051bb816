import type { Values } from '@pbm/shared/writes/merge/Spot';
import { carryDetails } from '@pbm/shared/rules/people/carryDetails';
import {
  dependantsOf,
  type AnyRecord,
} from '@pbm/shared/model/records/resources';
import type { Customer } from '@pbm/shared/model/records/types';
import type { Change } from '@pbm/shared/model/requests/write';
import type { EndState } from './EndState';

/** The customers that `id` leads through, ending at the survivor or where the way comes back on itself. */
function wayFrom(state: EndState, id: string): string[] {
  const way = new Set<string>();
  let next: string | null | undefined = id;
  while (next && !way.has(next) && state.get('customers', next)) {
    way.add(next);
    next = state.get('customers', next)?.mergedInto;
  }
  return [...way];
}

const survivorOf = (
  state: EndState,
  { id, mergedInto }: Customer,
): Customer | undefined =>
  mergedInto
    ? state.get('customers', wayFrom(state, id).at(-1) ?? id)
    : undefined;

/** Where the two histories merged a customer differently, or each into the other, the backend's merge stands. */
function settleMerges(state: EndState): void {
  const isMerged = ({ mergedInto }: Customer): boolean => mergedInto !== null;
  const storedOf = (id: string): Customer | undefined =>
    state.stored.customers.get(id) as Customer | undefined;

  for (const customer of state.all('customers')) {
    const { mergedInto, deletedAt = null } = storedOf(customer.id) ?? {};
    if (mergedInto)
      state.set('customers', customer.id, {
        ...customer,
        mergedInto,
        deletedAt,
      });
  }
  for (const customer of state.all('customers').filter(isMerged)) {
    const { id } = customer;
    const stored = storedOf(id);
    if (stored?.mergedInto) continue;
    const last = state.get('customers', wayFrom(state, id).at(-1) ?? id);
    const leadsNowhere = last?.id === id || last?.mergedInto === id;
    state.set('customers', id, {
      ...customer,
      ...(leadsNowhere
        ? { mergedInto: null, deletedAt: stored?.deletedAt ?? null }
        : { deletedAt: customer.deletedAt ?? customer.updatedAt }),
    });
  }
}

/** Gives each survivor what the history without the merge has added to the merged customer. */
export function followMerges(
  state: EndState,
  uploads: readonly Change[],
): void {
  settleMerges(state);
  const uploaded = new Map(
    uploads.flatMap(({ resource, id, record }) =>
      resource === 'customers' ? [[id, record] as const] : [],
    ),
  );
  for (const merged of state.all('customers')) {
    const { id } = merged;
    const survivor = survivorOf(state, merged);
    if (!survivor) continue;
    const carried = [
      state.versionsOf('customers', id)[0],
      uploaded.get(id),
    ].find((version) => version?.mergedInto);
    state.set(
      'customers',
      survivor.id,
      carryDetails(survivor, merged, carried ?? undefined),
    );
  }
  moveToSurvivors(state);
}

export function moveToSurvivors(state: EndState): void {
  const survivors = new Map<unknown, string>();
  for (const merged of state.all('customers')) {
    const survivor = survivorOf(state, merged);
    if (survivor) survivors.set(merged.id, survivor.id);
  }
  if (survivors.size === 0) return;

  for (const { resource, link } of dependantsOf('customers')) {
    for (const record of state.all(resource)) {
      const to = survivors.get((record as Values)[link]);
      if (to)
        state.set(resource, record.id, { ...record, [link]: to } as AnyRecord);
    }
  }
}
