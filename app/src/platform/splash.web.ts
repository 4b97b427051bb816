import type * as Native from './splash';

// The page itself draws it, long before this script arrives.
export const hideSplash: typeof Native.hideSplash = () =>
  document.getElementById('splash')?.remove();
