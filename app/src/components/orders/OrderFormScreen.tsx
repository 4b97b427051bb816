import {
  priceOf,
  type TaxTerms,
} from '@pbm/shared/rules/documents/documentTotal';
import { ratedOrder } from '@pbm/shared/rules/orders/OrderRecords';
import type { Order, OrderLine } from '@pbm/shared/model/records/types';
import { longText, requiredName } from '@pbm/shared/helpers/input/fields';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useGoBack } from '@/hooks/useGoBack';
import { useMoney } from '@/hooks/useMoney';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useStudio } from '@/hooks/useStudio';
import { useToday } from '@/hooks/useToday';
import type { Studio } from '@/sync/Studio';
import { CustomerField } from '../customers/CustomerField';
import { LiveTotal } from '../documents/LiveTotal';
import {
  readPricing,
  typedLineShape,
  type TypedLine,
} from '../documents/typedLines';
import { AmountField } from '../forms/AmountField';
import { DateField } from '../forms/DateField';
import { FieldRow } from '../forms/FieldFrame';
import { FormScreen } from '../forms/FormScreen';
import { SegmentField } from '../forms/SegmentField';
import { TextField } from '../forms/TextField';
import {
  amountText,
  optionalAmount,
  typedDay,
  typedRate,
} from '../forms/typedValues';
import { MissingRecord } from '../ui/MissingRecord';
import { optionsOf } from '../ui/Segments';
import { ThemedText } from '../ui/ThemedText';
import { EventsEditor } from './EventsEditor';
import { OrderLinesEditor } from './OrderLinesEditor';
import { orderRecords } from './orderRecords';
import { eventAsTyped, typedEvent } from './typedEvents';
import { orderLineAsTyped } from './typedOrderLines';
import { useMovedShoot } from './useMovedShoot';

const FIRST_STATUSES = optionsOf({ enquiry: 'Enquiry', booked: 'Booked' });

function OrderTotal({ taxIncluded }: { taxIncluded: boolean }): ReactNode {
  const { digits } = useMoney();
  const [lines, discount, rate] = useWatch<
    { lines: TypedLine[]; discount: string; taxRate: string },
    ['lines', 'discount', 'taxRate']
  >({ name: ['lines', 'discount', 'taxRate'] });
  const priced = readPricing({ lines, discount, taxRate: rate }, digits);
  return (
    <LiveTotal price={priced && priceOf({ ...priced, taxIncluded }, digits)} />
  );
}

function OrderForm({
  order,
  customerId,
  studio,
}: {
  order?: Order;
  customerId: string;
  studio: Studio;
}): ReactNode {
  const { digits } = useMoney();
  const today = useToday();
  const goBack = useGoBack();
  const askAboutDates = useMovedShoot(order);
  const { user } = studio;
  const [{ taxRate, taxIncluded }] = useState((): TaxTerms =>
    order
      ? ratedOrder(orderRecords(studio, order))
      : { taxRate: user.defaultTaxRate, taxIncluded: user.pricesIncludeTax },
  );
  const form = useRecordForm({
    resource: 'orders',
    id: order?.id,
    origin: { taxIncluded },
    schema: z.object({
      customerId: z.string().min(1, 'Choose a customer.'),
      title: requiredName('Title'),
      status: z.enum(['enquiry', 'booked']).optional(),
      date: typedDay,
      lines: z.array(
        z.object({
          ...typedLineShape(digits),
          catalogItemId: z.string().nullable(),
          unitCost: optionalAmount(digits),
          delivered: z.boolean(),
          fromPackage: z.custom<OrderLine['fromPackage']>(),
        }),
      ),
      discount: optionalAmount(digits),
      taxRate: typedRate,
      events: z.array(typedEvent),
      notes: longText,
    }),
    defaults: {
      customerId,
      title: order?.title ?? '',
      ...(!order && { status: 'enquiry' as const }),
      date: order?.date ?? today,
      lines: order?.lines.map((line) => orderLineAsTyped(line, digits)) ?? [],
      discount: order?.discount ? amountText(order.discount, digits) : '',
      taxRate: amountText(taxRate, 0),
      events: order?.events.map(eventAsTyped) ?? [],
      notes: order?.notes ?? '',
    },
    alsoSave: ({ events }) => askAboutDates(events),
    onSaved: (id) => (order ? goBack() : router.replace(`/orders/${id}`)),
  });

  return (
    <FormScreen
      title={order ? 'Edit order' : 'New order'}
      form={form}
      summary={<OrderTotal taxIncluded={taxIncluded} />}
    >
      <CustomerField studio={studio} />
      <TextField
        name="title"
        label="Title"
        placeholder="Wedding at the old mill"
      />
      <FieldRow>
        {!order && (
          <SegmentField
            name="status"
            label="Status"
            options={FIRST_STATUSES}
            basis={150}
          />
        )}
        <DateField name="date" label="Order taken" basis={150} />
      </FieldRow>
      <ThemedText role="heading" variant="heading">
        Lines
      </ThemedText>
      <OrderLinesEditor studio={studio} />
      <FieldRow>
        <AmountField name="discount" label="Discount" basis={160} />
        {(taxRate > 0 || user.defaultTaxRate > 0) && (
          <AmountField
            rate
            name="taxRate"
            label="Tax rate (%)"
            hint={taxIncluded ? 'In the prices' : 'On top'}
            basis={100}
          />
        )}
      </FieldRow>
      <ThemedText role="heading" variant="heading">
        Events
      </ThemedText>
      <EventsEditor orderId={order?.id} />
      <TextField
        name="notes"
        label="Notes"
        hint="Only you see them."
        multiline
      />
    </FormScreen>
  );
}

export function OrderFormScreen(): ReactNode {
  const { id, customerId = '' } = useLocalSearchParams<{
    id?: string;
    customerId?: string;
  }>();
  const studio = useStudio();
  const [order] = useState(() => (id ? studio.get('orders', id) : undefined));
  if (id && !order) return <MissingRecord noun="order" />;
  return (
    <OrderForm
      order={order}
      customerId={order?.customerId ?? customerId}
      studio={studio}
    />
  );
}
