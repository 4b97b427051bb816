import type { KeyValueStorage, Tabs } from '../sync/KeyValueStorage';
import { DATABASE_NAME, withStore } from './indexedDb';
import type * as Native from './storage';

let ownChannel: BroadcastChannel | undefined;

// A channel does not hear itself, so a tab sends and listens on the same one.
const channel = (): BroadcastChannel =>
  (ownChannel ??= new BroadcastChannel(DATABASE_NAME));

const tabs: Tabs = {
  // Browsers give locks only to HTTPS and localhost pages.
  exclusive: async (name, job) =>
    isSecureContext ? await navigator.locks.request(name, job) : job(),
  announce: (prefix) => channel().postMessage(prefix),
  watch(prefix, listener) {
    const hear = ({ data }: MessageEvent): void => {
      if (data === prefix) listener();
    };
    channel().addEventListener('message', hear);
    return () => channel().removeEventListener('message', hear);
  },
};

export const storage: KeyValueStorage = {
  tabs,
  keys: (prefix) =>
    withStore('readonly', (store) =>
      store.getAllKeys(IDBKeyRange.bound(prefix, `${prefix}\uffff`)),
    ),
  read: (keys) =>
    withStore('readonly', (store) =>
      Promise.all(keys.map(async (key) => (await store.get(key)) ?? null)),
    ),
  async write(key, value) {
    await withStore('readwrite', (store) => store.put(value, key));
  },
  async remove(keys) {
    await withStore('readwrite', (store) =>
      Promise.all(keys.map((key) => store.delete(key))),
    );
  },
};

export const keepStorage: typeof Native.keepStorage = async () => {
  if (isSecureContext) await navigator.storage.persist();
};
