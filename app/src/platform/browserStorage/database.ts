import { openDB, type DBSchema, type IDBPDatabase } from 'idb';

export const NAME = 'photographer-business-manager';

interface Schema extends DBSchema {
  values: { key: string; value: string };
}

let opened: Promise<IDBPDatabase<Schema>> | undefined;

export const database = (): Promise<IDBPDatabase<Schema>> =>
  (opened ??= openDB<Schema>(NAME, 1, {
    upgrade: (created) => void created.createObjectStore('values'),
    terminated: () => (opened = undefined),
  }));

export async function readValues(
  keys: readonly string[],
): Promise<(string | null)[]> {
  const { store } = (await database()).transaction('values');
  const values = await Promise.all(keys.map((key) => store.get(key)));
  return values.map((value) => value ?? null);
}
