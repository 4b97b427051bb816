import { dequal } from 'dequal';
import { withWholeItems } from '../../model/fillFields';
import { fieldsOf } from '../../model/models';
import { mapDecimals, RECORD_DECIMALS } from '../../model/records/decimals';
import type { BillingDocument } from '../../model/records/types';
import { CREATE_BODIES, PATCH_BODIES } from '../../model/requests/bodies';
import { parseInput } from '../../helpers/input/parseInput';
import { planWrite } from '../planWrite';
import type { Write, WriteContext } from '../../model/requests/write';
import { countRemovals } from './countRemovals';
import { itemIds } from './itemIds';
import { seenValues } from './seenValues';
import { hasItems, withoutId, type Item, type Values } from './Spot';
import { digestsOf } from './trimmedUnseen';

const AFTER_EVERY_EDIT = '9999-12-31T00:00:00.000Z';

/** What deleting a record would take from the records in `context`. */
export async function countDeletion(
  context: WriteContext,
  { resource, id }: Pick<Write, 'resource' | 'id'>,
): Promise<Record<string, string>> {
  const { changes } = await planWrite(context, {
    op: 'delete',
    resource,
    id,
    body: {},
    updatedAt: AFTER_EVERY_EDIT,
  });
  return countRemovals(context.source, changes);
}

/** A create's or an update's body as the rules will read it. An item that has no id gets a number in its place. */
export function parsedBody({
  op,
  resource,
  body,
}: Pick<Write, 'op' | 'resource' | 'body'>): Values {
  const isCreate = op === 'create' && resource !== 'me';
  const schema = isCreate ? CREATE_BODIES[resource] : PATCH_BODIES[resource];
  const input: Values = parseInput(schema, body);
  let unnamed = 0;
  return withWholeItems(fieldsOf(resource), input, () => String(unnamed++));
}

function amountsIn({ resource }: Write, values: Values): unknown[] {
  const amounts: unknown[] = [];
  mapDecimals(values, RECORD_DECIMALS[resource], (value, kind, path) => {
    if (kind === 'amount' && value) amounts.push([path, value]);
  });
  return amounts;
}

/** A create or an update with an id on every item, and with what its user had in sight: `opened`, in `currency`. */
export function withWhatWasSeen(
  write: Write,
  opened: Values | undefined,
  currency: string,
  newId: (position: number) => string,
): Write {
  const fields = fieldsOf(write.resource);
  const [body, parsed] = [{ ...write.body }, parsedBody(write)];
  for (const name of Object.keys(parsed)) {
    if (!hasItems(fields[name])) continue;
    const was = (opened?.[name] ?? []) as Item[];
    const given = body[name] as Values[];
    const items = (parsed[name] as Values[]).map((item, at) =>
      given[at]?.id ? item : withoutId(item),
    );
    const ids = itemIds(items, was, newId);
    for (const values of [body, parsed]) {
      const list = values[name] as Values[];
      values[name] = list.map((item, at) => ({ ...item, id: ids[at] }));
    }
  }
  const setsAmounts = !dequal(
    amountsIn(write, { ...opened, ...parsed }),
    amountsIn(write, opened ?? {}),
  );
  const { instalments = [] } = (opened ?? {}) as Partial<BillingDocument>;
  const seen = {
    ...(opened && { values: seenValues(fields, opened, parsed) }),
    ...(instalments.length > 0 && { instalments: digestsOf(instalments) }),
    ...(setsAmounts && { currency }),
  };
  return { ...write, body, seen };
}
