import {
  DELIVERABLE_KINDS,
  type CatalogType,
} from '@pbm/shared/model/records/kinds';
import type { CatalogItem } from '@pbm/shared/model/records/types';
import { requiredName } from '@pbm/shared/helpers/input/fields';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useMoney } from '@/hooks/useMoney';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useSheet } from '@/hooks/useSheet';
import { AmountField } from '../forms/AmountField';
import { FieldRow } from '../forms/FieldFrame';
import { FormSheet } from '../forms/FormSheet';
import { SegmentField } from '../forms/SegmentField';
import { TextField } from '../forms/TextField';
import { amountText, optionalAmount, typedAmount } from '../forms/typedValues';
import { optionsOf } from '../ui/Segments';
import { ArchiveButton } from './ArchiveButton';
import { DELIVERABLE_LABELS } from './catalogLabels';

interface Props {
  type: CatalogType;
  item?: CatalogItem;
}

const KINDS = optionsOf(DELIVERABLE_LABELS);

export function ItemSheet({ type, item }: Props): ReactNode {
  const { digits } = useMoney();
  const { close } = useSheet();
  const form = useRecordForm({
    resource: 'catalog',
    id: item?.id,
    origin: { type },
    schema: z.object({
      name: requiredName('Name'),
      kind: z.enum(DELIVERABLE_KINDS).nullable(),
      price: typedAmount(digits),
      cost: optionalAmount(digits),
    }),
    defaults: {
      name: item?.name ?? '',
      kind: type === 'deliverable' ? (item?.kind ?? 'album') : null,
      price: item ? amountText(item.price, digits) : '',
      cost: item ? amountText(item.cost, digits) : '',
    },
    onSaved: close,
  });
  return (
    <FormSheet
      title={`${item ? 'Edit' : 'New'} ${type}`}
      form={form}
      after={
        item && <ArchiveButton resource="catalog" id={item.id} onDone={close} />
      }
    >
      <TextField name="name" label="Name" />
      {type === 'deliverable' && (
        <SegmentField name="kind" label="Kind" options={KINDS} />
      )}
      <FieldRow>
        <AmountField name="price" label="Price" basis={150} />
        <AmountField
          name="cost"
          label="Cost"
          hint="Only you see this."
          basis={150}
        />
      </FieldRow>
    </FormSheet>
  );
}
