import { formatDay } from '@pbm/shared/helpers/dates/formatDate';
import {
  AS_RECORDED,
  EARLIEST_DUE,
  HELD,
  TIP,
} from '@pbm/shared/rules/payments/splitTransfer';
import type { OpenInvoice } from '@pbm/shared/rules/payments/unpaidInvoices';
import { numberLabel } from '@pbm/shared/model/records/labels';
import { joinDetails } from '@pbm/shared/helpers/joinDetails';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useMoney } from '@/hooks/useMoney';
import { PickerField } from '../forms/PickerField';
import { SegmentField } from '../forms/SegmentField';
import { ThemedText } from '../ui/ThemedText';

const WITHOUT_INVOICE = [
  {
    value: HELD,
    label: 'Hold it',
    detail: 'Held until you use it on an invoice, or refund it.',
  },
  {
    value: TIP,
    label: 'Tip',
    detail: 'A gift: not billed, not owed and not taxed.',
  },
];

interface Props {
  unpaid: readonly OpenInvoice[];
  isCorrection: boolean;
  onPicked: (to: string) => void;
}

/** Where a payment goes. With one invoice there is nothing to choose. */
export function DestinationField({
  unpaid,
  isCorrection,
  onPicked,
}: Props): ReactNode {
  const { format } = useMoney();
  const to = useWatch<Record<string, string>, 'to'>({ name: 'to' });
  const invoices = unpaid.map(({ invoice, outstanding, dues }) => ({
    value: invoice.id,
    label: joinDetails(
      numberLabel(invoice),
      invoice.status === 'draft' && 'Draft',
      `${format(outstanding)} left`,
    ),
    detail: joinDetails(
      invoice.orderTitle,
      `Due ${formatDay(dues[0]?.dueDate ?? invoice.dueDate)}`,
    ),
  }));
  const aside = WITHOUT_INVOICE.find(({ value }) => value === to);

  if (!isCorrection && invoices.length === 0) {
    return (
      <SegmentField
        name="to"
        label="Without an invoice"
        options={WITHOUT_INVOICE}
        hint={aside?.detail}
      />
    );
  }
  if (!isCorrection && invoices.length === 1 && !aside) {
    return <ThemedText color="muted">{invoices[0]?.label}</ThemedText>;
  }
  return (
    <PickerField
      name="to"
      label="Goes to"
      options={[
        isCorrection
          ? { value: AS_RECORDED, label: 'Where it is now' }
          : { value: EARLIEST_DUE, label: 'Earliest due first' },
        ...invoices,
        ...WITHOUT_INVOICE,
      ]}
      onPicked={onPicked}
    />
  );
}
