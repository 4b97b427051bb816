/** Whether a newer build is on the device, and opens with the next start. A phone's app is replaced whole. */
export const useIsUpdateReady = (): boolean => false;

export const restartApp = (): void => undefined;

/** Has a browser store the app, so that it opens with no connection. Returns a way to stop looking for updates. */
export const keepAppOffline = (): (() => void) => () => undefined;
