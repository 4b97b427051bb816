import { Refusal } from '@pbm/shared/errors/Refusal';
import { useSetAtom } from 'jotai';
import { useEffect, useRef } from 'react';
import { toastAtom, type Toast } from '@/atoms/overlays';
import { Unreachable } from '@/sync/callApi';
import { useToast } from './useToast';

export const OFFLINE_MESSAGE = "You're offline";

export type Attempt = (action: () => Promise<unknown>) => void;

function describeFailure(error: unknown): string {
  if (error instanceof Unreachable) return error.message;
  const cause = error instanceof Error ? error.message : String(error);
  return `That did not work. ${cause}`;
}

function attempt(
  action: () => Promise<unknown>,
  toast: (toast: Toast) => void,
): void {
  action().catch((error: unknown) => {
    if (error instanceof Refusal) return toast({ message: error.message });
    toast({
      message: describeFailure(error),
      action: { label: 'Retry', onPress: () => attempt(action, toast) },
    });
  });
}

/** Runs what a tap asks for. A refusal shows its reason in a toast; any other failure also offers Retry. */
export function useAttempt(): Attempt {
  const toast = useToast();
  return (action) => attempt(action, toast);
}

/** The same for a form's save. Its Retry goes when the form is closed or saved again. */
export function useFormAttempt(): Attempt {
  const setToast = useSetAtom(toastAtom);
  const isOpen = useRef(true);
  const withdraw = useRef((): void => {});
  useEffect(() => {
    isOpen.current = true;
    return () => {
      isOpen.current = false;
      withdraw.current();
    };
  }, []);

  return (action) => {
    withdraw.current();
    attempt(action, (toast) => {
      setToast(isOpen.current ? toast : { message: toast.message });
      withdraw.current = () =>
        setToast((shown) => (shown === toast ? null : shown));
    });
  };
}
