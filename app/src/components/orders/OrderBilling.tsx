import { priceOf } from '@pbm/shared/rules/documents/documentTotal';
import type { Milli } from '@pbm/shared/helpers/money/amount';
import { invoicesOf } from '@pbm/shared/rules/orders/orderBilling';
import { ratedOrder } from '@pbm/shared/rules/orders/OrderRecords';
import type { Order } from '@pbm/shared/model/records/types';
import { standingOf } from '@pbm/shared/rules/standing/standing';
import { resultLine } from '@pbm/shared/views/history/standingLines';
import type { ReactNode } from 'react';
import { useMoney } from '@/hooks/useMoney';
import { useSheet } from '@/hooks/useSheet';
import { useToday } from '@/hooks/useToday';
import { View } from '@/platform/primitives';
import type { Studio } from '@/sync/Studio';
import { PricingSums } from '../documents/PricingSums';
import { HeldBanner } from '../payments/HeldBanner';
import { HeldSheet } from '../payments/HeldSheet';
import { FigureRow } from '../ui/FigureRow';
import { TotalsPanel } from '../ui/TotalsPanel';
import { billingOf, orderRecords } from './orderRecords';

interface Props {
  order: Order;
  studio: Studio;
}

/** How the lines come to the agreed total, where tax or a discount makes that a question. */
export function OrderSums({ order, studio }: Props): ReactNode {
  const { digits } = useMoney();
  const rated = ratedOrder(orderRecords(studio, order));
  if (order.lines.length === 0) return null;
  if (rated.taxRate === 0 && order.discount === 0) return null;
  return (
    <PricingSums
      priced={{ ...rated, ...priceOf(rated, digits) }}
      taxName={studio.user.taxName}
    />
  );
}

/** What is left of an order that is paid in parts, or from held money. One with a single invoice for its price has no need of it. */
export function OrderPanel({ order, studio }: Props): ReactNode {
  const standing = standingOf(studio.recordsOf(order.customerId), studio.user, {
    only: [order.id],
  });
  const { outstanding, toInvoice, held } = standing;
  const invoices = invoicesOf(
    order,
    studio.list('documents', 'orderId', order.id),
  );
  const isInParts =
    invoices.length > 1 ||
    invoices.some(({ instalments }) => toInvoice > 0 || instalments.length > 0);
  if (!isInParts && (held === 0 || outstanding + toInvoice === 0)) return null;
  const { label, amount } = resultLine(standing);
  const figures = [
    { label: 'Still to invoice', value: toInvoice },
    { label: 'Held', value: held },
  ].filter(({ value }) => value > 0);
  return (
    <TotalsPanel
      label={label}
      value={amount}
      progress={standing}
      figures={figures}
    />
  );
}

/** How far an order's price has been invoiced and paid. Every figure includes tax. */
export function OrderBilling({ order, studio }: Props): ReactNode {
  const { invoiced, credited, paid, outstanding, toInvoice, overInvoiced } =
    billingOf(studio, order);
  const unlessZero = (label: string, value: Milli): ReactNode =>
    value > 0 && <FigureRow small label={label} value={value} />;
  return (
    <View>
      <FigureRow small label="Invoiced" value={invoiced} />
      {order.status !== 'cancelled' &&
        unlessZero('More than agreed', overInvoiced)}
      {unlessZero('Written off', credited)}
      <FigureRow small label="Paid" value={paid} />
      {unlessZero('Outstanding', outstanding)}
      {unlessZero('Still to invoice', toInvoice)}
    </View>
  );
}

/** Held money is the customer's, and is used or refunded from its own sheet. */
export function HeldLine({ order: { customerId }, studio }: Props): ReactNode {
  const sheet = useSheet();
  const { held } = studio.totalsOf(customerId, useToday());
  if (held === 0) return null;
  return (
    <HeldBanner
      held={held}
      label="Open"
      onPress={() => sheet.open(<HeldSheet customerId={customerId} />)}
    />
  );
}
