import { addDays, compareText } from '@pbm/shared/helpers/dates/day';
import { recordToWire } from '@pbm/shared/model/records/wire';
import type { Studio } from '../../../app/src/sync/Studio';
import type { Edit } from '../../../app/src/sync/StudioSync';
import { isOnScreens } from '../support/randomEdits';
import type { Random } from '../support/seededRandom';

type Item = Record<string, unknown>;

const LISTS = [
  ['orders', 'lines'],
  ['orders', 'lines'],
  ['orders', 'events'],
  ['documents', 'lines'],
  ['documents', 'instalments'],
  ['customers', 'contacts'],
] as const;

/** Adds, removes or changes one item, and gives the list whole, as a form does. */
export function randomItemEdit(studio: Studio, random: Random): Edit[] {
  const { below, chance, pick, uuid } = random;
  const [resource, field] = pick(LISTS);
  // Few records, so that devices often meet in one.
  const records = studio
    .all(resource)
    .filter(isOnScreens)
    .toSorted((a, b) => compareText(a.createdAt + a.id, b.createdAt + b.id))
    .slice(0, 2);
  if (records.length === 0) return [];
  const record = pick(records);
  const text = (): string => `Text ${uuid().slice(0, 8)}`;
  const fresh: Item = {
    lines: { description: text(), qty: 1 + below(3), unitPrice: below(900) },
    events: { location: text(), startsAt: '2027-06-01T10:00:00.000Z' },
    instalments: {
      dueDate: addDays('2027-03-01', below(30)),
      amount: 1 + below(400),
    },
    contacts: { name: text(), role: text() },
  }[field];

  const wire: Item = recordToWire(resource, record, 2);
  const items = [...(wire[field] as Item[])];
  const at = below(items.length);
  if (items.length === 0 || chance(0.3)) {
    items.splice(below(items.length + 1), 0, { id: uuid(), ...fresh });
  } else if (chance(0.25)) {
    items.splice(at, 1);
  } else if ('delivered' in items[at] && chance(0.3)) {
    items[at] = { ...items[at], delivered: !items[at].delivered };
  } else {
    const part = pick(Object.keys(fresh));
    items[at] = { ...items[at], [part]: fresh[part] };
  }
  const body = { [field]: items };
  return [{ op: 'update', resource, id: record.id, body } as Edit];
}
