import { useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { sheetAtom } from '@/atoms/overlays';

export interface SheetControls {
  /** Shows a sheet in place of any that is open. */
  open: (sheet: ReactElement) => void;
  close: () => void;
}

export function useSheet(): SheetControls {
  const setSheet = useSetAtom(sheetAtom);
  return {
    open(sheet) {
      // A sheet rises only above a keyboard that one of its own fields opened.
      Keyboard.dismiss();
      setSheet(sheet);
    },
    close: () => setSheet(null),
  };
}
