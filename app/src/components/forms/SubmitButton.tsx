import { useEffect, useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

// A save on the device is over sooner, and a spinner would only flash and delay it.
const SPINNER_AFTER_MS = 300;

function useIsSlow(isRunning: boolean): boolean {
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    if (!isRunning) return;
    const timer = setTimeout(() => setSlow(true), SPINNER_AFTER_MS);
    return () => {
      clearTimeout(timer);
      setSlow(false);
    };
  }, [isRunning]);
  return isSlow;
}

/** The form's button, under any refusal that belongs to no one field. */
export function SubmitButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactNode {
  const { errors, isSubmitting } = useFormState();
  const isSlow = useIsSlow(isSubmitting);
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
      <Button label={label} busy={isSlow} onPress={onPress} />
    </>
  );
}
