import { createContext } from 'react';

/** What the Enter key does in a one-line field. On a desk, it saves a short form. */
export const EnterContext = createContext<(() => void) | undefined>(undefined);
