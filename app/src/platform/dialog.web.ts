import { useSetAtom } from 'jotai';
import type * as Native from './dialog';
import { dialogAtom } from './openDialog';

export const useDialog: typeof Native.useDialog = () => {
  const setDialog = useSetAtom(dialogAtom);
  return (dialog) =>
    new Promise((resolve) => setDialog({ ...dialog, resolve }));
};
