import { addDays, compareText } from '@pbm/shared/helpers/dates/day';
import { nextStatus } from '@pbm/shared/rules/orders/orderStatus';
import type { RecordOf, Resource } from '@pbm/shared/model/records/resources';
import type { Studio } from '../../../app/src/sync/Studio';
import type { Edit } from '../../../app/src/sync/StudioSync';
import {
  create,
  invoiceFor,
  newJob,
  oneLine,
  paymentOn,
  remove,
  update,
} from './edits';
import type { Random } from './seededRandom';

type Action = [weight: number, edits: () => Edit | Edit[]];

/** No screen offers a customer who has been merged into another. */
export const isOnScreens = (record: object): boolean =>
  !Reflect.get(record, 'mergedInto');

/** One save that a user might make, looking at `studio`. The rules may well refuse it. */
export function randomEdits(studio: Studio, random: Random): Edit[] {
  const { below, chance, pick, uuid } = random;
  const any = <R extends Resource>(
    resource: R,
  ): RecordOf[R] & { resource: R } => ({
    ...pick(
      studio
        .all(resource)
        .filter(isOnScreens)
        .toSorted((a, b) => compareText(a.id, b.id)),
    ),
    resource,
  });
  const text = (): string => `Text ${uuid().slice(0, 8)}`;
  const day = (): string => addDays('2027-01-01', below(90));
  const money = (most: number): string =>
    ((1 + below(most * 100)) / 100).toFixed(2);
  const row = (most: number, more = {}): Edit =>
    paymentOn(any('documents'), money(most), { date: day(), ...more }, uuid());
  const document = (more = {}): Edit => {
    const issueDate = day();
    const terms = {
      issueDate,
      dueDate: addDays(issueDate, 14),
      discount: pick([0, 0, 5]),
      taxRate: pick([0, 10, 8.875]),
    };
    return invoiceFor(
      any('orders'),
      money(1500),
      { ...terms, ...more },
      uuid(),
    );
  };

  const actions: Action[] = [
    [1, () => newJob(1000, uuid).edits],
    [2, () => update(any('customers'), { name: text() })],
    [1, () => update(any('customers'), { notes: text() })],
    [1, () => update(any('customers'), { deletedAt: null })],
    [1, () => remove(any('customers'))],
    [
      1,
      () =>
        create(
          'orders',
          { customerId: any('customers').id, title: text() },
          uuid(),
        ),
    ],
    [1, () => update(any('orders'), { title: text() })],
    [1, () => update(any('orders'), { customerId: any('customers').id })],
    [
      2,
      () => {
        const order = any('orders');
        const next = chance(0.7) ? nextStatus(order.status) : null;
        return update(order, { status: next ?? 'cancelled' });
      },
    ],
    [1, () => remove(any('orders'))],
    [3, () => document()],
    [1, () => document({ kind: 'quotation' })],
    [2, () => document({ sourceQuotationId: any('documents').id })],
    [3, () => update(any('documents'), { lines: oneLine(money(1500)) })],
    [2, () => update(any('documents'), { status: 'sent' })],
    [2, () => update(any('documents'), { status: 'void' })],
    [1, () => remove(any('documents'))],
    [8, () => row(900)],
    [1, () => [row(500), row(500)]],
    [3, () => row(300, { kind: 'refund', credited: chance(0.5) })],
    [4, () => row(300, { kind: 'credit' })],
    [2, () => update(any('payments'), { amount: money(900) })],
    [2, () => remove(any('payments'))],
    [
      1,
      () =>
        create(
          'notes',
          { customerId: any('customers').id, date: day(), text: text() },
          uuid(),
        ),
    ],
    [1, () => update(any('notes'), { text: text() })],
    [1, () => remove(any('notes'))],
  ];
  const weighted = actions.flatMap(([weight, edits]) =>
    Array.from({ length: weight }, () => edits),
  );
  for (;;) {
    try {
      return [pick(weighted)()].flat();
    } catch (error) {
      // The studio has nothing of the kind that this action needs.
      if (!(error instanceof RangeError)) throw error;
    }
  }
}
