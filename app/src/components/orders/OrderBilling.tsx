import { priceOf } from '@pbm/shared/documents/documentTotal';
import { invoicesOf } from '@pbm/shared/orders/orderBilling';
import { ratedOrder } from '@pbm/shared/orders/OrderRecords';
import type { Order } from '@pbm/shared/records/types';
import type { ReactNode } from 'react';
import { useMoney } from '@/hooks/useMoney';
import { useSheet } from '@/hooks/useSheet';
import { useToday } from '@/hooks/useToday';
import { View } from '@/platform/primitives';
import type { Studio } from '@/sync/Studio';
import { PricingSums } from '../documents/PricingSums';
import { HeldSheet } from '../payments/HeldSheet';
import { Banner } from '../ui/Banner';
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

/** What is left of an order that is paid in parts. One with a single invoice for its price has no need of it. */
export function OrderPanel({ order, studio }: Props): ReactNode {
  const { invoiced, credited, paid, outstanding, toInvoice } = billingOf(
    studio,
    order,
  );
  const invoices = invoicesOf(
    order,
    studio.list('documents', 'orderId', order.id),
  );
  const isInParts =
    invoices.length > 1 ||
    invoices.some(({ instalments }) => toInvoice > 0 || instalments.length > 0);
  if (!isInParts) return null;
  return (
    <TotalsPanel
      label="Left to pay"
      value={outstanding + toInvoice}
      progress={{ billed: invoiced - credited, paid, toInvoice }}
    />
  );
}

/** How far an order's price has been invoiced and paid. Every figure includes tax. */
export function OrderBilling({ order, studio }: Props): ReactNode {
  const { customerId, status } = order;
  const { format } = useMoney();
  const sheet = useSheet();
  const billing = billingOf(studio, order);
  const { held } = studio.totalsOf(customerId, useToday());
  const figures = [
    ['Invoiced', billing.invoiced, true],
    ['Written off', billing.credited],
    ['Paid', billing.paid, true],
    ['Outstanding', billing.outstanding],
    ['Still to invoice', billing.toInvoice],
  ] as const;
  return (
    <>
      <View>
        {figures.map(
          ([label, value, always]) =>
            (always ?? value > 0) && (
              <FigureRow key={label} small label={label} value={value} />
            ),
        )}
      </View>
      {billing.overInvoiced > 0 && status !== 'cancelled' && (
        <Banner
          tone="warning"
          message={`${format(billing.overInvoiced)} more is invoiced than the agreed total.`}
        />
      )}
      {held > 0 && (
        <Banner
          tone="success"
          icon="wallet-outline"
          message={`${format(held)} is held for this customer.`}
          action={{
            label: 'Open',
            onPress: () => sheet.open(<HeldSheet customerId={customerId} />),
          }}
        />
      )}
    </>
  );
}
