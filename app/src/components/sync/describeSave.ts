import { groupBy } from '@pbm/shared/helpers/groupBy';
import {
  hasItems,
  pathOf,
  type Item,
  type Values,
} from '@pbm/shared/writes/merge/Spot';
import { fieldsOf, MODELS } from '@pbm/shared/model/models';
import {
  parseDecimal,
  sumBy,
  toDecimal,
} from '@pbm/shared/helpers/money/amount';
import { joinDetails } from '@pbm/shared/helpers/joinDetails';
import type { Write } from '@pbm/shared/model/requests/write';
import type { NotSaved } from '@/sync/StudioSync';
import {
  within,
  placesIn,
  itemName,
  fieldLines,
  valueText,
  type Wording,
} from './describeValue';
import { labelAt } from './fieldWords';

type Described = Pick<NotSaved, 'writes'> & { record?: Values };

const VERBS: Record<Write['op'], string> = {
  create: 'New',
  update: 'Change to',
  delete: 'Deletion of',
};

/** `writes` with the new rows of each transfer as one write, at the amount that the client sent. */
function withWholeTransfers(writes: readonly Write[]): Write[] {
  const groups = groupBy(
    writes,
    (write) => (write.op === 'create' && write.body.transferId) || write,
  );
  return Array.from(groups.values()).flatMap(([first, ...rest]) => {
    if (!first || rest.length === 0) return first ?? [];
    const total = sumBy(
      [first, ...rest],
      ({ body }) => parseDecimal(String(body.amount)) ?? 0,
    );
    return { ...first, body: { ...first.body, amount: toDecimal(total, 3) } };
  });
}

/** The items that an update adds or changes. It holds the list whole. */
function touchedItems({ body, seen }: Write, field: string): Item[] {
  const items = body[field] as Item[];
  const ids = seen?.values?.[field];
  if (!Array.isArray(ids)) return items;
  const paths = Object.keys(seen?.values ?? {});
  return items.filter(
    ({ id }) =>
      !ids.includes(id) ||
      paths.some((path) => path.startsWith(pathOf({ field, itemId: id }))),
  );
}

function removedItems({ seen }: Write, field: string): Values[] {
  return Object.entries(seen?.values ?? {})
    .filter(([path]) => path.split('/').length === 2)
    .filter(([path]) => path.startsWith(`${field}/`))
    .map(([, item]) => item as Values);
}

function updateLines(write: Write, wording: Wording): string[] {
  return Object.entries(fieldsOf(write.resource)).flatMap(([name, field]) => {
    const place = { path: [write.resource, name], field };
    const label = labelAt(place.path);
    if (!label || !(name in write.body)) return [];
    if (!hasItems(field)) {
      return `${label}: ${valueText(place, write.body[name], wording) || 'None'}`;
    }
    const removed = removedItems(write, name).map(
      (item) => `• Removed ${itemName(item) || 'one'}`,
    );
    const touched = valueText(place, touchedItems(write, name), wording);
    return [`${label}:`, touched, ...removed].filter(Boolean);
  });
}

function nounOf(write: Write, { record }: Described): string {
  const { resource, id, body } = write;
  if (resource !== 'documents' && resource !== 'payments') {
    return MODELS[resource].noun;
  }
  const kind =
    body.kind ?? (record?.id === id && 'kind' in record && record.kind);
  return typeof kind === 'string' ? kind : MODELS[resource].noun;
}

/** An expense has no name for the card's heading, and an edit may not hold its category. */
const categoryOf = ({ op, id }: Write, { record }: Described): string =>
  op === 'update' && record?.id === id && 'category' in record
    ? String(record.category)
    : '';

/** Each write of a refused save in words, so that it can be checked or typed in again. */
export const describeSave = (
  notSaved: Described,
  wording: Wording,
): { title: string; contents: string }[] =>
  withWholeTransfers(notSaved.writes).map((write) => {
    // The card names the customer, order and invoice above, and the title the kind.
    const { customerId, orderId, documentId, kind, ...entered } = write.body;
    const lines =
      write.op === 'create'
        ? fieldLines(
            placesIn(fieldsOf(write.resource), write.resource),
            entered,
            wording,
          )
        : updateLines(write, within(write.body, wording));
    return {
      title: joinDetails(
        `${VERBS[write.op]} ${nounOf(write, notSaved)}`,
        categoryOf(write, notSaved),
      ),
      contents: lines.join('\n'),
    };
  });
