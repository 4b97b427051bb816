import { priceOf } from '@pbm/shared/rules/documents/documentTotal';
import { copyOrder } from '@pbm/shared/rules/orders/copyOrder';
import { ratedOrder } from '@pbm/shared/rules/orders/OrderRecords';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useMoney } from '@/hooks/useMoney';
import { useStudio } from '@/hooks/useStudio';
import { newId } from '@/platform/newId';
import type { Studio } from '@/sync/Studio';
import { CustomerField } from '../customers/CustomerField';
import { LiveTotal } from '../documents/LiveTotal';
import { readPricing, type TypedLine } from '../documents/typedLines';
import { AmountField } from '../forms/AmountField';
import { DateField } from '../forms/DateField';
import { FieldRow } from '../forms/FieldFrame';
import { Fold } from '../forms/Fold';
import { FormScreen } from '../forms/FormScreen';
import { SegmentField } from '../forms/SegmentField';
import { TextField } from '../forms/TextField';
import { MissingRecord } from '../ui/MissingRecord';
import { optionsOf } from '../ui/Segments';
import { ThemedText } from '../ui/ThemedText';
import { EventsEditor } from './EventsEditor';
import { OrderLinesEditor } from './OrderLinesEditor';
import { orderRecords } from './orderRecords';
import { useOrderForm, type OrderStart } from './useOrderForm';

/** The form's address: an order to edit, one to copy, or the customer of a new one. */
type Params = Partial<Record<'id' | 'copyOf' | 'customerId', string>>;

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
  start,
  studio,
}: {
  start: OrderStart;
  studio: Studio;
}): ReactNode {
  const { order, copy, who, taxRate, taxIncluded } = start;
  const { defaultTaxRate } = studio.user;
  const form = useOrderForm(start);
  const hasTax = taxRate > 0 || defaultTaxRate > 0;
  const isUnusual =
    taxRate !== defaultTaxRate ||
    Boolean((order ?? copy)?.discount || order?.notes);
  return (
    <FormScreen
      title={order ? 'Edit order' : copy ? 'Copy order' : 'New order'}
      form={form}
      summary={<OrderTotal taxIncluded={taxIncluded} />}
    >
      <CustomerField
        studio={studio}
        offersNew={who === 'new' || order !== undefined}
      />
      <TextField
        name="title"
        label="Title"
        placeholder="Wedding at the old mill"
      />
      {!order && (
        <SegmentField name="status" label="Status" options={FIRST_STATUSES} />
      )}
      <ThemedText role="heading" variant="heading">
        Events
      </ThemedText>
      <EventsEditor orderId={order?.id} />
      <ThemedText role="heading" variant="heading">
        Lines
      </ThemedText>
      <OrderLinesEditor studio={studio} />
      <Fold
        label={`Discount, ${hasTax ? 'tax, ' : ''}notes and day taken`}
        names={['discount', 'taxRate', 'notes', 'date']}
        startsOpen={isUnusual}
      >
        <FieldRow>
          <AmountField name="discount" label="Discount" basis={160} />
          {hasTax && (
            <AmountField
              rate
              name="taxRate"
              label="Tax rate (%)"
              hint={taxIncluded ? 'In the prices' : 'On top'}
              basis={100}
            />
          )}
        </FieldRow>
        <TextField
          name="notes"
          label="Notes"
          hint="Only you see them."
          multiline
        />
        <DateField name="date" label="Order taken" />
      </Fold>
    </FormScreen>
  );
}

function startOf(
  studio: Studio,
  { id, copyOf, customerId = '' }: Params,
): OrderStart | undefined {
  const sourceId = id ?? copyOf;
  if (!sourceId) {
    const { defaultTaxRate: taxRate, pricesIncludeTax: taxIncluded } =
      studio.user;
    return {
      who: customerId ? 'known' : 'new',
      customerId,
      taxRate,
      taxIncluded,
    };
  }
  const order = studio.get('orders', sourceId);
  if (!order) return undefined;
  const rated = ratedOrder(orderRecords(studio, order));
  return {
    customerId: order.customerId,
    taxRate: rated.taxRate,
    taxIncluded: rated.taxIncluded,
    ...(id
      ? { who: 'known', order }
      : { who: 'new', copy: copyOrder(rated, newId) }),
  };
}

export function OrderFormScreen(): ReactNode {
  const params = useLocalSearchParams<Params>();
  const studio = useStudio();
  const [start] = useState(() => startOf(studio, params));
  return start ? (
    <OrderForm start={start} studio={studio} />
  ) : (
    <MissingRecord noun="order" />
  );
}
