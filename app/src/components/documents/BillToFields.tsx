import type { Customer } from '@pbm/shared/records/types';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { TextField } from '../forms/TextField';
import { Button } from '../ui/Button';
import { Row } from '../ui/layout';
import type { TypedDocument } from './typedDocument';

/** Who pays. The customer and their contacts are one tap each, and anyone else can be typed. */
export function BillToFields({ customer }: { customer?: Customer }): ReactNode {
  const { setValue } = useFormContext<TypedDocument>();
  const chosen = useWatch<TypedDocument, 'billTo.name'>({
    name: 'billTo.name',
  });
  const payers = customer
    ? [customer, ...customer.contacts.map((each) => ({ ...each, address: '' }))]
    : [];
  const others = payers.filter(({ name }) => name !== chosen);
  return (
    <>
      <TextField name="billTo.name" label="Bill to" />
      {others.length > 0 && (
        <Row wrap>
          {others.map(({ id, name, address }) => (
            <Button
              key={id}
              small
              kind="secondary"
              icon="person-outline"
              label={name}
              onPress={() =>
                setValue(
                  'billTo',
                  { name, address: address ?? '' },
                  { shouldDirty: true },
                )
              }
            />
          ))}
        </Row>
      )}
      <TextField name="billTo.address" label="Billing address" multiline />
    </>
  );
}
