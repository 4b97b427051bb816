import type { Printout } from '@pbm/shared/views/papers/Paper';

export interface PdfJob extends Omit<Printout, 'fileName'> {
  /** In points. */
  page: { width: number; height: number };
}

export type PdfResult =
  | { bytes: Uint8Array<ArrayBuffer> }
  /** What the user has to change, or wait for. */
  | { refusal: string }
  | { fault: string };
