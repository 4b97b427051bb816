import type { Milli } from '../../helpers/money/amount';
import { byIssue } from '../../rules/orders/orderBilling';
import type { BillingDocument, Order, User } from '../../model/records/types';
import type { Labelled } from './PaperContent';

/** An order's title as its client last saw it, since it may have been renamed in private. */
export const titleForClient = (
  order: Order,
  documents: readonly BillingDocument[],
): string =>
  documents
    .filter(({ orderId, issued }) => orderId === order.id && issued)
    .sort(byIssue)
    .at(-1)?.orderTitle ?? order.title;

/** Empty once nothing is owed, so that no client pays twice. */
export const howToPay = (user: User, owed: Milli): Labelled => ({
  label: 'How to pay',
  value: owed > 0 ? user.paymentInstructions : '',
});
