/** What the device holds outside the app. It outlives a restart of the app, but not a test. */
export const phone = {
  online: true,
  keychain: new Map<string, string>(),
  notifications: new Map(),
  connectionListeners: new Set<(state: { isConnected: boolean }) => void>(),
};
