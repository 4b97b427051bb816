import { netAmount } from '../../rules/documents/documentTotal';
import { agreedTotal } from '../../rules/orders/orderBilling';
import { ORDER_STATUS_LABELS } from '../../model/records/labels';
import type { Order, OrderEvent } from '../../model/records/types';
import type { RecordSource } from '../../model/requests/write';
import { removalOf } from '../removal';
import type { Difference, LineFacts } from './ChangeLine';
import { differenceOf, pairItems, type Pair } from './differences';
import { unlinkedBy, lastStatusOf } from './lastStatus';
import { amountText, orderSubject } from './subjects';

type Versions = [before: Order, after: Order];

async function priceDifference(
  source: RecordSource,
  versions: Versions,
): Promise<Difference[]> {
  const [was, is] = versions.map((order) =>
    [netAmount(order), order.taxRate, order.taxIncluded].join(),
  );
  if (was === is) return [];
  const documents = await source.list('documents', 'orderId', versions[0].id);
  const prices = versions.map((order) => {
    const agreed = agreedTotal(order, documents, source.user);
    return agreed === null ? null : amountText(source, agreed);
  });
  return differenceOf('price', 'amount', prices);
}

/** A new shoot shows in the history by itself, so it leaves no line. */
function shootDifferences([before, after]: Pair<OrderEvent>): Difference[] {
  if (!before) return [];
  const label = before.type || 'Shoot';
  const zones = { fromZone: before.timeZone, toZone: after?.timeZone };
  const starts = [before.startsAt, after?.startsAt];
  if (!after) return differenceOf(label, 'instant', starts, zones);
  const moved = differenceOf(`${label} moved`, 'instant', starts, zones);
  const ends = [before.endsAt, after.endsAt];
  return [
    ...(moved.length > 0
      ? moved
      : differenceOf(`${label} end`, 'instant', ends, zones)),
    ...differenceOf(`${label} place`, 'words', [
      before.location,
      after.location,
    ]),
  ];
}

/** Both customers' histories say where the order went. */
async function handoverLines(
  source: RecordSource,
  versions: Versions,
): Promise<LineFacts[]> {
  const [before, after] = versions;
  if (before.customerId === after.customerId) return [];
  const nameOf = async ({ customerId }: Order): Promise<string | undefined> =>
    (await source.get('customers', customerId))?.name;
  return [
    {
      ...orderSubject(before),
      // With no order, this line stays when the others follow it.
      orderId: null,
      kind: 'moved',
      differences: differenceOf('customer', 'text', [
        null,
        await nameOf(after),
      ]),
    },
    {
      ...orderSubject(after),
      kind: 'moved',
      differences: differenceOf('customer', 'text', [
        await nameOf(before),
        null,
      ]),
    },
  ];
}

export const deletedOrderLine = (order: Order): LineFacts => ({
  ...orderSubject(order),
  kind: 'deleted',
  differences: lastStatusOf(order),
});

/** The lines that a write to an order leaves: its status and price, its shoots, and its customer. */
export async function orderLines(
  source: RecordSource,
  before: Order,
  after: Order | null,
): Promise<LineFacts[]> {
  if (!after) {
    const line = deletedOrderLine(before);
    line.differences?.push(
      ...unlinkedBy(await removalOf(source, 'orders', before)),
    );
    return [line];
  }

  const versions: Versions = [before, after];
  const statuses = versions.map(({ status }) => ORDER_STATUS_LABELS[status]);
  const differencesOf = {
    order: [
      ...differenceOf('status', 'text', statuses),
      ...(await priceDifference(source, versions)),
    ],
    shoot: pairItems(before.events, after.events, ({ type }) => type).flatMap(
      shootDifferences,
    ),
  };
  const lines = await handoverLines(source, versions);
  for (const subject of ['order', 'shoot'] as const) {
    const differences = differencesOf[subject];
    if (differences.length > 0)
      lines.push({
        ...orderSubject(after),
        subject,
        kind: 'edited',
        differences,
      });
  }
  return lines;
}
