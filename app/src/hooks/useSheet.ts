import { useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { sheetAtom } from '@/atoms/overlays';

export interface SheetControls {
  /** Shows a sheet in place of any that is open. */
  open: (sheet: ReactElement) => void;
  close: () => void;
}

export function useSheet(): SheetControls {
  const setSheet = useSetAtom(sheetAtom);
  return { open: setSheet, close: () => setSheet(null) };
}
