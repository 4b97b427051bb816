// The one function that the web twins take from it. It ships no types.
declare module 'react-dom' {
  import type { ReactNode, ReactPortal } from 'react';

  export function createPortal(children: ReactNode, into: Element): ReactPortal;
}
