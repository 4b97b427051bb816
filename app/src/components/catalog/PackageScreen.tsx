import type { CatalogItem, Package } from '@pbm/shared/model/records/types';
import { requiredName } from '@pbm/shared/helpers/input/fields';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useGoBack } from '@/hooks/useGoBack';
import { useMoney } from '@/hooks/useMoney';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useStudio } from '@/hooks/useStudio';
import { AmountField } from '../forms/AmountField';
import { FormScreen } from '../forms/FormScreen';
import { TextField } from '../forms/TextField';
import { amountText, typedAmount, typedQuantity } from '../forms/typedValues';
import { MissingRecord } from '../ui/MissingRecord';
import { ArchiveButton } from './ArchiveButton';
import { PackageItems } from './PackageItems';

interface Props {
  pkg?: Package;
  catalog: readonly CatalogItem[];
}

function PackageForm({ pkg, catalog }: Props): ReactNode {
  const { digits } = useMoney();
  const goBack = useGoBack();
  const form = useRecordForm({
    resource: 'packages',
    id: pkg?.id,
    schema: z.object({
      name: requiredName('Name'),
      items: z
        .array(z.object({ catalogItemId: z.string(), qty: typedQuantity }))
        .min(1, 'Add at least one item.'),
      price: typedAmount(digits),
    }),
    defaults: {
      name: pkg?.name ?? '',
      items: (pkg?.items ?? []).map((item) => ({
        ...item,
        qty: String(item.qty),
      })),
      price: pkg ? amountText(pkg.price, digits) : '',
    },
    onSaved: goBack,
  });
  return (
    <FormScreen title={pkg ? 'Edit package' : 'New package'} form={form}>
      <TextField name="name" label="Name" />
      <PackageItems catalog={catalog} />
      <AmountField
        name="price"
        label="Package price"
        hint="On an order, this is spread over the items in proportion to their prices."
      />
      {pkg && <ArchiveButton resource="packages" id={pkg.id} onDone={goBack} />}
    </FormScreen>
  );
}

export function PackageScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const studio = useStudio();
  const pkg = id ? studio.get('packages', id) : undefined;
  if (id && !pkg) return <MissingRecord noun="package" />;
  return <PackageForm pkg={pkg} catalog={studio.all('catalog')} />;
}
