import { openDB, type DBSchema, type IDBPDatabase } from 'idb';
import type { KeyValueStorage, Tabs } from '../sync/KeyValueStorage';
import type * as Native from './storage';

const NAME = 'photographer-business-manager';

interface Schema extends DBSchema {
  values: { key: string; value: string };
}

let opened: Promise<IDBPDatabase<Schema>> | undefined;

const database = (): Promise<IDBPDatabase<Schema>> =>
  (opened ??= openDB<Schema>(NAME, 1, {
    upgrade: (created) => void created.createObjectStore('values'),
    terminated: () => (opened = undefined),
  }));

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
  async read(keys) {
    const { store } = (await database()).transaction('values');
    const values = await Promise.all(keys.map((key) => store.get(key)));
    return values.map((value) => value ?? null);
  },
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
