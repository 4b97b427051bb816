import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../sync/KeyValueStorage';

export const storage: KeyValueStorage = {
  async keys(prefix) {
    const keys = await AsyncStorage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix));
  },
  async read(keys) {
    if (keys.length === 0) return [];
    const values = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => values.get(key) ?? null);
  },
  write: (key, value) => AsyncStorage.setItem(key, value),
  async remove(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};

/** Asks that the storage is not cleared to make room. A phone never clears an app's. */
export const keepStorage = (): Promise<void> => Promise.resolve();
