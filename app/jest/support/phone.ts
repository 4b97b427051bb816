/** What the device holds outside the app. It outlives a restart of the app, but not a test. */
export const phone = {
  online: true,
  isExpoGo: false,
  /** Android's keystore can no longer decrypt what was stored before. */
  lostKeys: new Set<string>(),
  keychain: new Map<string, string>(),
  notifications: new Map(),
  connectionListeners: new Set<(state: { isConnected: boolean }) => void>(),
};
