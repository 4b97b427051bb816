import type { ReactNode } from 'react';

/** A text whose document numbers do not break at a line's end. Unicode's rules, which phones follow, keep a hyphen with the digit after it. */
export const keepNumbersWhole = (text: string): ReactNode => text;
