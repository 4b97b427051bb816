import type { ReactNode } from 'react';
import { useFormState, type FieldError } from 'react-hook-form';
import { Banner } from '../ui/Banner';

function fieldErrors(errors: unknown): FieldError[] {
  if (typeof errors !== 'object' || errors === null) return [];
  if ('message' in errors) return [errors as FieldError];
  return Object.values(errors).flatMap(fieldErrors);
}

/** A text field at fault takes the focus and scrolls into sight. A picker cannot, so its message shows by the button too. */
export function UnseenError(): ReactNode {
  const { errors, isSubmitted } = useFormState();
  const message = fieldErrors({ ...errors, root: null }).find(
    ({ ref }) => !ref?.focus,
  )?.message;
  return isSubmitted && message ? (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      message={`Not saved. ${message}`}
    />
  ) : null;
}
