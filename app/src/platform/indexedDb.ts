import {
  openDB,
  type DBSchema,
  type IDBPDatabase,
  type IDBPObjectStore,
} from 'idb';

export const DATABASE_NAME = 'photographer-business-manager';

interface Schema extends DBSchema {
  values: { key: string; value: string };
}

type Job<Mode extends IDBTransactionMode, T> = (
  store: IDBPObjectStore<Schema, ['values'], 'values', Mode>,
) => Promise<T>;

let connection: Promise<IDBPDatabase<Schema>> | undefined;

async function attempt<Mode extends IDBTransactionMode, T>(
  mode: Mode,
  job: Job<Mode, T>,
): Promise<T> {
  const used = (connection ??= openDB<Schema>(DATABASE_NAME, 1, {
    upgrade: (created) => void created.createObjectStore('values'),
  }));
  try {
    // By default a browser reports a write as done before it is on the disk.
    const transaction = (await used).transaction('values', mode, {
      durability: 'strict',
    });
    const result = Promise.all([job(transaction.store), transaction.done]);
    // Left to commit by itself, it waits for this page. In WebKit, a page that is left just then locks out the next.
    transaction.commit();
    return (await result)[0];
  } catch (error) {
    if (connection === used) connection = undefined;
    (await used).close();
    throw error;
  }
}

/**
 * Runs `job`, which makes all its requests at once, in one transaction. It has a second try, since
 * WebKit can lose its storage process when an iPhone frees memory, and the old connection never works again.
 */
export const withStore = <Mode extends IDBTransactionMode, T>(
  mode: Mode,
  job: Job<Mode, T>,
): Promise<T> => attempt(mode, job).catch(() => attempt(mode, job));
