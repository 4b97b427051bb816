import type { ReactNode } from 'react';

/** The system draws a phone's alerts. */
export const DialogHost = (): ReactNode => null;
