// The one function that the web twins take from each library, neither of which ships types.
declare module 'react-native-web' {
  import type { HTMLAttributes, ReactElement } from 'react';

  export function unstable_createElement(
    tag: string,
    props: { style: unknown },
  ): ReactElement<HTMLAttributes<HTMLElement>>;
}

declare module 'react-dom' {
  import type { ReactNode, ReactPortal } from 'react';

  export function createPortal(children: ReactNode, into: Element): ReactPortal;
}
