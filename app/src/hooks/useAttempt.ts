import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import { useStore } from 'jotai';
import { useEffect, useRef, useState } from 'react';
import { toastAtom, type Toast } from '@/atoms/overlays';
import { Unreachable } from '@/sync/callApi';
import { NotSynced } from '@/sync/NotSynced';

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
    if (error instanceof NotSynced)
      return toast({ message: error.message, holds: error.holds });
    if (error instanceof Refusal) return toast({ message: error.message });
    toast({
      message: describeFailure(error),
      isFailure: true,
      action: { label: 'Retry', onPress: () => attempt(action, toast) },
    });
  });
}

interface FailureToast {
  show: (toast: Toast) => void;
  /** Takes it away, unless another toast has taken its place. */
  withdraw: () => void;
}

function failureToast(store: ReturnType<typeof useStore>): FailureToast {
  let last: Toast | undefined;
  return {
    show: (toast) => store.set(toastAtom, (last = toast)),
    withdraw() {
      if (store.get(toastAtom) === last) store.set(toastAtom, null);
    },
  };
}

function useFailureToast(): FailureToast {
  const store = useStore();
  return useState(() => failureToast(store))[0];
}

/**
 * Runs what a tap asks for. A refusal shows its reason in a toast; any other failure also offers Retry.
 * The toast goes with the next try.
 */
export function useAttempt(): Attempt {
  const { show, withdraw } = useFailureToast();
  return (action) => {
    withdraw();
    attempt(action, show);
  };
}

/** The same for a form's save. Its Retry also goes when the form is closed. */
export function useFormAttempt(): Attempt {
  const { show, withdraw } = useFailureToast();
  const isOpen = useRef(true);
  useEffect(() => {
    isOpen.current = true;
    return () => {
      isOpen.current = false;
      withdraw();
    };
  }, [withdraw]);

  return (action) => {
    withdraw();
    attempt(action, (toast) =>
      show(isOpen.current ? toast : { ...toast, action: undefined }),
    );
  };
}
