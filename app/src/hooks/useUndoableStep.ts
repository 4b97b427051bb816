import { atom, useStore } from 'jotai';
import { AppState } from 'react-native';
import { toastAtom, type Toast } from '@/atoms/overlays';
import type { Edit } from '@/sync/StudioSync';
import { useAtomNow } from './useAtomNow';
import { useAttempt } from './useAttempt';
import { useSession } from './useSession';

const UNDO_MS = 4000;

export interface UndoableStep {
  /** What a screen passes to `useIsStepWaiting`, to show the step as taken meanwhile. */
  key: string;
  message: string;
  edits: Edit[];
  /** Whether something has happened meanwhile that leaves no step to take. */
  isOvertaken?: () => boolean;
}

const waitingKeyAtom = atom<string | null>(null);

export const useWaitingKey = (): string | null => useAtomNow(waitingKeyAtom);

export const useIsStepWaiting = (key: string): boolean =>
  useWaitingKey() === key;

/**
 * For a step that cannot be taken back: shows a toast with Undo, and takes the step as the toast
 * goes, also after the screen has closed. Leaving the app takes it at once, since the app may be ended.
 */
export function useUndoableStep(): (step: UndoableStep) => void {
  const store = useStore();
  const { sync } = useSession();
  const attempt = useAttempt();

  return ({ key, message, edits, isOvertaken }) => {
    const { take, drop } = sync.postpone(...edits);
    let isUndone = false;
    const toast: Toast = {
      message,
      action: { label: 'Undo', onPress: () => (isUndone = true) },
    };
    const hide = (): void => store.set(toastAtom, null);
    const stopWaiting = (): void =>
      store.set(waitingKeyAtom, (waiting) =>
        waiting === key ? null : waiting,
      );

    store.set(toastAtom, toast);
    store.set(waitingKeyAtom, key);
    const timer = setTimeout(hide, UNDO_MS);
    const leaving = AppState.addEventListener('change', (state) => {
      if (state === 'background') hide();
    });
    const unsubscribe = store.sub(toastAtom, () => {
      unsubscribe();
      leaving.remove();
      clearTimeout(timer);
      // The toast goes just before its action is called.
      queueMicrotask(() =>
        attempt(() =>
          (isUndone || isOvertaken?.() ? drop() : take()).finally(stopWaiting),
        ),
      );
    });
  };
}
