import type * as Native from './keepAwake';

// A browser goes on uploading, and may refuse a wake lock.
export const useKeepAwake: typeof Native.useKeepAwake = () => undefined;
