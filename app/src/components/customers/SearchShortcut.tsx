import type { ReactNode } from 'react';

/** A phone has no key that goes to search. */
export const SearchShortcut = (): ReactNode => null;
