import type { Customer } from '@pbm/shared/records/types';
import { CREATE_BODIES } from '@pbm/shared/schemas/bodies';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useGoBack } from '@/hooks/useGoBack';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useSession } from '@/hooks/useSession';
import type { Studio } from '@/sync/Studio';
import { FormScreen } from '../forms/FormScreen';
import { EMAIL_INPUT, TextField } from '../forms/TextField';
import { MissingRecord } from '../ui/MissingRecord';
import { DuplicateWarning } from './DuplicateWarning';

function CustomerForm({
  customer,
  studio,
}: {
  customer?: Customer;
  studio: Studio;
}): ReactNode {
  const id = customer?.id;
  const goBack = useGoBack();
  const form = useRecordForm({
    resource: 'customers',
    id,
    schema: CREATE_BODIES.customers,
    defaults: {
      name: customer?.name ?? '',
      phone: customer?.phone ?? '',
      email: customer?.email ?? '',
      address: customer?.address ?? '',
      notes: customer?.notes ?? '',
    },
    onSaved: (savedId) =>
      id ? goBack() : router.replace(`/customers/${savedId}`),
  });
  return (
    <FormScreen title={id ? 'Edit customer' : 'New customer'} form={form}>
      <TextField
        name="name"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField name="phone" label="Phone" inputMode="tel" />
      <DuplicateWarning field="phone" studio={studio} exceptId={id} />
      <TextField name="email" label="E-mail" {...EMAIL_INPUT} />
      <DuplicateWarning field="email" studio={studio} exceptId={id} />
      <TextField name="address" label="Address" multiline />
      <TextField
        name="notes"
        label="Notes"
        hint="Pinned above their dated notes. Only you see them."
        multiline
      />
    </FormScreen>
  );
}

export function CustomerFormScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { sync } = useSession();
  const [studio] = useState(() => sync.studio());
  const [customer] = useState(() =>
    id ? studio.get('customers', id) : undefined,
  );
  if (id && !customer) return <MissingRecord noun="customer" />;
  return <CustomerForm customer={customer} studio={studio} />;
}
