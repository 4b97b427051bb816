import type { ReactNode } from 'react';

/** Keeps a sheet's button in sight above the keyboard. A phone's own sheet rises with the keyboard, and needs no help. */
export const SheetFooter = ({ children }: { children: ReactNode }): ReactNode =>
  children;
