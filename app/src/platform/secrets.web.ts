import type * as Native from './secrets';

export const secrets: typeof Native.secrets = {
  get: (key) => Promise.resolve(localStorage.getItem(key)),
  set: (key, value) => Promise.resolve(localStorage.setItem(key, value)),
};
