import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

/** The form's button, under any refusal that belongs to no one field. */
export function SubmitButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactNode {
  const { errors, isSubmitting } = useFormState();
  const message = errors.root?.message;
  return (
    <>
      {message ? (
        <Banner
          alert
          tone="danger"
          icon="alert-circle-outline"
          message={message}
        />
      ) : null}
      <Button label={label} busy={isSubmitting} onPress={onPress} />
    </>
  );
}
