import type { ComponentProps, ReactNode } from 'react';
import { FieldRow } from '../forms/FieldFrame';
import { EMAIL_INPUT, NAME_INPUT, TextField } from '../forms/TextField';
import { DuplicateWarning } from './DuplicateWarning';

/** A customer's name, phone and e-mail, each with a warning where someone on file has the like. */
export function PersonFields({
  autoFocus,
  ...warning
}: Omit<ComponentProps<typeof DuplicateWarning>, 'field'> & {
  autoFocus: boolean;
}): ReactNode {
  return (
    <>
      <TextField
        name="name"
        label="Name"
        autoFocus={autoFocus}
        {...NAME_INPUT}
      />
      <DuplicateWarning field="name" {...warning} />
      <FieldRow>
        <TextField name="phone" label="Phone" inputMode="tel" basis={150} />
        <TextField name="email" label="E-mail" basis={190} {...EMAIL_INPUT} />
      </FieldRow>
      <DuplicateWarning field="phone" {...warning} />
      <DuplicateWarning field="email" {...warning} />
    </>
  );
}
