import { atom } from 'jotai';
import type { ReactElement } from 'react';
import type { SyncStatus } from '@/sync/StudioSync';

export interface Toast {
  message: string;
  /** It belongs to the screen that it was offered on, and its toast goes with that. */
  action?: { label: string; onPress: () => void };
  /** A failure's message outlasts its screen, without the action. */
  isFailure?: boolean;
  /** For news of syncing, which belongs to no screen. The toast goes as soon as this is false. */
  holds?: (status: SyncStatus) => boolean;
}

export const toastAtom = atom<Toast | null>(null);

/** The bottom sheet on show: an element that renders a `Sheet`. */
export const sheetAtom = atom<ReactElement | null>(null);

/** Where the last tap was, for as long as another there would make it a double tap. */
export const lastTapAtom = atom<{ x: number; y: number } | null>(null);
