import { useDialog } from '@/platform/dialog';

export interface Question {
  title: string;
  message?: string;
  /** The button that goes ahead. */
  confirm: string;
  /** The button that does not. */
  cancel?: string;
  destructive?: boolean;
}

export function useConfirm(): (question: Question) => Promise<boolean> {
  const ask = useDialog();
  return async ({ confirm, destructive, ...text }) =>
    (await ask({ ...text, choices: [{ label: confirm, destructive }] })) === 0;
}

export const DISCARD_QUESTION: Question = {
  title: 'Discard your changes?',
  confirm: 'Discard',
  cancel: 'Keep editing',
  destructive: true,
};
