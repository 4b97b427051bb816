import { CREATE_BODIES } from '@pbm/shared/model/requests/bodies';
import { useState, type ReactNode } from 'react';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useSession } from '@/hooks/useSession';
import { useSheet } from '@/hooks/useSheet';
import { FormSheet } from '../forms/FormSheet';
import { PersonFields } from './PersonFields';

interface Props {
  /** Takes the new customer, or the one on file who turns out to be meant. */
  onChoose: (customerId: string) => void;
}

/** Adds a customer without leaving the form that needs one. */
export function NewCustomerSheet({ onChoose }: Props): ReactNode {
  const { sync } = useSession();
  const sheet = useSheet();
  // As it was on opening, so that the saved customer is not flagged as their own duplicate.
  const [customers] = useState(() => sync.studio().all('customers'));

  function choose(id: string): void {
    onChoose(id);
    sheet.close();
  }

  const form = useRecordForm({
    resource: 'customers',
    schema: CREATE_BODIES.customers,
    defaults: { name: '', phone: '', email: '' },
    onSaved: choose,
  });
  return (
    <FormSheet title="New customer" submitLabel="Add customer" form={form}>
      <PersonFields
        customers={customers}
        offer={{ label: 'Choose', onPress: choose }}
      />
    </FormSheet>
  );
}
