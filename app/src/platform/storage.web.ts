import type { KeyValueStorage, Tabs } from '../sync/KeyValueStorage';
import { database, NAME, readValues } from './browserStorage/database';
import { takeReadAtLaunch } from './browserStorage/readAtLaunch';
import type * as Native from './storage';

let ownChannel: BroadcastChannel | undefined;

// A channel does not hear itself, so a tab sends and listens on the same one.
const channel = (): BroadcastChannel =>
  (ownChannel ??= new BroadcastChannel(NAME));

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
  keys: async (prefix) =>
    (await database()).getAllKeys(
      'values',
      IDBKeyRange.bound(prefix, `${prefix}\uffff`),
    ),
  read: readValues,
  takeReadAtLaunch,
  async write(key, value) {
    // By default a browser reports a write as done before it is on the disk.
    const { store, done } = (await database()).transaction(
      'values',
      'readwrite',
      { durability: 'strict' },
    );
    await Promise.all([store.put(value, key), done]);
  },
  async remove(keys) {
    const { store, done } = (await database()).transaction(
      'values',
      'readwrite',
    );
    await Promise.all([...keys.map((key) => store.delete(key)), done]);
  },
};

export const keepStorage: typeof Native.keepStorage = async () => {
  if (isSecureContext) await navigator.storage.persist();
};
