import type { Instant } from '../../helpers/dates/day';
import { Refusal } from '../../helpers/errors/Refusal';
import { DEFAULTS } from '../../model/fillFields';
import { derivedId } from '../../helpers/derivedId';
import type { RecordOf } from '../../model/records/resources';
import type { ResourceRules } from '../ResourceRules';
import type { WritePlan } from '../WritePlan';

export type Clash = RecordOf['clashes'];

export type ClashFacts = Pick<Clash, 'kind' | 'resource' | 'recordId'> &
  Partial<Clash>;

/** One loss has one id, so a repeated write shows it once. */
export function clashIdOf(facts: ClashFacts): string {
  const { kind, resource, recordId, field, itemId, part, values, otherId } =
    facts;
  const spot = [field, itemId, part];
  return derivedId(kind, resource, recordId, spot, values?.lost, otherId);
}

export const newClash = (facts: ClashFacts, now: Instant): Clash => ({
  ...DEFAULTS.clashes,
  ...facts,
  id: clashIdOf(facts),
  createdAt: now,
  updatedAt: now,
});

/** Only the backend knows which of two edits is the later, so a phone keeps no clash of its own. */
export async function keepClash(
  plan: WritePlan,
  facts: ClashFacts,
): Promise<void> {
  const { source, editTimes, now } = plan.context;
  if (!editTimes) return;
  const clash = newClash(facts, now);
  if (!(await source.get('clashes', clash.id))) plan.put('clashes', clash);
}

function refuse(): never {
  throw new Refusal('invalid', { detail: 'A clash can only be deleted.' });
}

export const clashRules: ResourceRules<'clashes'> = {
  create: refuse,
  update: refuse,
};
