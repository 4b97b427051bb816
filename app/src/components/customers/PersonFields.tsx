import type { ComponentProps, ReactNode } from 'react';
import { EMAIL_INPUT, NAME_INPUT, TextField } from '../forms/TextField';
import { DuplicateWarning } from './DuplicateWarning';

/** A customer's name, phone and e-mail, each with a warning where someone on file has the like. */
export function PersonFields(
  warning: Omit<ComponentProps<typeof DuplicateWarning>, 'field'>,
): ReactNode {
  return (
    <>
      <TextField name="name" label="Name" {...NAME_INPUT} />
      <DuplicateWarning field="name" {...warning} />
      <TextField name="phone" label="Phone" inputMode="tel" />
      <DuplicateWarning field="phone" {...warning} />
      <TextField name="email" label="E-mail" {...EMAIL_INPUT} />
      <DuplicateWarning field="email" {...warning} />
    </>
  );
}
