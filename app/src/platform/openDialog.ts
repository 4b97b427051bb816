import { atom } from 'jotai';
import type { Dialog } from './dialog';

type OpenDialog = Dialog & { resolve: (choice: number | null) => void };

/** The question on show in a browser, which has no system alert with named buttons. */
export const dialogAtom = atom<OpenDialog | null>(null);
