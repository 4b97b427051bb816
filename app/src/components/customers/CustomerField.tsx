import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useSheet } from '@/hooks/useSheet';
import { useToday } from '@/hooks/useToday';
import type { Studio } from '@/sync/Studio';
import { PickerField } from '../forms/PickerField';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/layout';
import { customerOptions } from './customerOptions';
import { NewCustomerSheet } from './NewCustomerSheet';

/** A form's `customerId`: one of those on file, or a new one. */
export function CustomerField({ studio }: { studio: Studio }): ReactNode {
  const { setValue } = useFormContext<{ customerId: string }>();
  const id = useWatch<{ customerId: string }, 'customerId'>({
    name: 'customerId',
  });
  const chosen = studio.get('customers', id);
  const today = useToday();
  const sheet = useSheet();
  const choose = (made: string): void =>
    setValue('customerId', made, { shouldDirty: true, shouldValidate: true });
  return (
    <Column gap="xs">
      <PickerField
        name="customerId"
        label="Customer"
        options={chosen ? [{ value: chosen.id, label: chosen.name }] : []}
        everyOption={() => customerOptions(studio, today)}
        find={(search) => customerOptions(studio, today, search)}
        empty="Close this, and choose New customer."
      />
      <Row>
        <Button
          small
          kind="plain"
          icon="person-add-outline"
          label="New customer"
          onPress={() => sheet.open(<NewCustomerSheet onChoose={choose} />)}
        />
      </Row>
    </Column>
  );
}
