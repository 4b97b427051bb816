import type { Customer } from '@pbm/shared/model/records/types';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { PayerButtons } from '../customers/PayerButtons';
import { TextField } from '../forms/TextField';
import { billToAsTyped, type TypedDocument } from './typedDocument';

/** Who pays. The customer and their contacts are one tap each, and anyone else can be typed. */
export function BillToFields({ customer }: { customer?: Customer }): ReactNode {
  const { setValue } = useFormContext<TypedDocument>();
  const chosen = useWatch<TypedDocument, 'billTo.name'>({
    name: 'billTo.name',
  });
  return (
    <>
      <TextField name="billTo.name" label="Bill to" />
      <PayerButtons
        customer={customer}
        chosen={chosen}
        onChoose={(payer) =>
          setValue('billTo', billToAsTyped(payer), { shouldDirty: true })
        }
      />
      <TextField name="billTo.address" label="Billing address" multiline />
    </>
  );
}
