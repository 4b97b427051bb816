import type { Customer } from '@pbm/shared/model/records/types';
import { CREATE_BODIES } from '@pbm/shared/model/requests/bodies';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useGoBack } from '@/hooks/useGoBack';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useSession } from '@/hooks/useSession';
import type { Studio } from '@/sync/Studio';
import { Fold } from '../forms/Fold';
import { FormScreen } from '../forms/FormScreen';
import { TextField } from '../forms/TextField';
import { MissingRecord } from '../ui/MissingRecord';
import { contactAsTyped, ContactsEditor } from './ContactsEditor';
import type { DuplicateOffer } from './DuplicateWarning';
import { PersonFields } from './PersonFields';

// The form stays underneath, so a look at the other customer costs nothing that was typed.
const OPEN: DuplicateOffer = {
  label: 'Open',
  onPress: (id) => router.push(`/customers/${id}`),
};

function CustomerForm({
  customer,
  studio,
}: {
  customer?: Customer;
  studio: Studio;
}): ReactNode {
  const id = customer?.id;
  const [others] = useState(() =>
    studio.all('customers').filter((each) => each.id !== id),
  );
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
      taxId: customer?.taxId ?? '',
      notes: customer?.notes ?? '',
      contacts: customer?.contacts.map(contactAsTyped) ?? [],
    },
    onSaved: (savedId) =>
      id ? goBack() : router.replace(`/customers/${savedId}`),
  });
  return (
    <FormScreen title={id ? 'Edit customer' : 'New customer'} form={form}>
      <PersonFields autoFocus={!id} customers={others} offer={OPEN} />
      <TextField name="address" label="Address" multiline />
      <TextField
        name="notes"
        label="Notes"
        hint="Pinned above their dated notes. Only you see them."
        multiline
      />
      <Fold label="Contacts and tax number" names={['contacts', 'taxId']}>
        <TextField
          name="taxId"
          label="Tax number"
          hint="For a company. It is printed on their new invoices."
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <ContactsEditor />
      </Fold>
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
