import type { DocumentPickerAsset } from 'expo-document-picker';
import { atom } from 'jotai';

/** A file that was picked under Import and turned out to be a bank statement. */
export const bankFileAtom = atom<DocumentPickerAsset | null>(null);
