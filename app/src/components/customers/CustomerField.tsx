import { useState, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useToday } from '@/hooks/useToday';
import type { Studio } from '@/sync/Studio';
import { PickerField } from '../forms/PickerField';
import { SegmentField } from '../forms/SegmentField';
import { optionsOf } from '../ui/Segments';
import { customerOptions } from './customerOptions';
import { PersonFields } from './PersonFields';

const WHO = optionsOf({ new: 'New customer', known: 'Existing customer' });

function NewCustomer({ studio }: { studio: Studio }): ReactNode {
  const { setValue } = useFormContext();
  // As they were on opening, so that the saved customer is not flagged as their own duplicate.
  const [customers] = useState(() => studio.all('customers'));
  function choose(id: string): void {
    setValue('who', 'known');
    setValue('customerId', id, { shouldDirty: true, shouldValidate: true });
  }
  return (
    <PersonFields
      autoFocus
      customers={customers}
      offer={{ label: 'Choose', onPress: choose }}
    />
  );
}

/** Whom an order is for: a customer on file, or a new one who is saved with it. */
export function CustomerField({
  studio,
  offersNew,
}: {
  studio: Studio;
  offersNew: boolean;
}): ReactNode {
  const [who, id] = useWatch<Record<string, string>, ['who', 'customerId']>({
    name: ['who', 'customerId'],
  });
  const chosen = studio.get('customers', id);
  const today = useToday();
  return (
    <>
      {offersNew && <SegmentField name="who" label="For" options={WHO} />}
      {who === 'new' ? (
        <NewCustomer studio={studio} />
      ) : (
        <PickerField
          name="customerId"
          label="Customer"
          options={chosen ? [{ value: chosen.id, label: chosen.name }] : []}
          everyOption={() => customerOptions(studio, today)}
          find={(search) => customerOptions(studio, today, search)}
        />
      )}
    </>
  );
}
