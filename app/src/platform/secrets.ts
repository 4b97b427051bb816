import * as SecureStore from 'expo-secure-store';
import { storage } from './storage';

export const secrets = {
  /** Android throws once its keystore has lost the key. The value is then as good as gone. */
  get: (key: string): Promise<string | null> =>
    SecureStore.getItemAsync(key).catch(() => null),

  async set(key: string, value: string): Promise<void> {
    await SecureStore.setItemAsync(key, value);
    // For `areLeftOver`. A storage that is too full to take it is not empty either.
    await storage.write('has-secrets', 'yes').catch(() => undefined);
  },

  /** Whether an earlier install stored them. iOS keeps the keychain of a removed app, but not its storage. */
  areLeftOver: async (): Promise<boolean> =>
    (await storage.keys('')).length === 0,
};
