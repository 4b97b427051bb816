/** Whether a newer build is on the device, and opens with the next start. A phone's app is replaced whole. */
export const useIsUpdateReady = (): boolean => false;

export const restartApp = (): void => undefined;
