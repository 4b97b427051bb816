import type * as Native from './secrets';

export const secrets: typeof Native.secrets = {
  get: (key) => Promise.resolve(localStorage.getItem(key)),
  set: (key, value) => Promise.resolve(localStorage.setItem(key, value)),
  // A browser clears a site's data all at once.
  areLeftOver: () => Promise.resolve(false),
};
