/** What a browser adds, since several tabs share its storage. */
export interface Tabs {
  /** Runs `job` while no other tab runs one of the same name. */
  exclusive<T>(name: string, job: () => Promise<T>): Promise<T>;
  /** Tells the other tabs that keys under `prefix` have changed. */
  announce(prefix: string): void;
  watch(prefix: string, listener: () => void): () => void;
}

/** Only a write to a single key is taken to be atomic. */
export interface KeyValueStorage {
  keys(prefix: string): Promise<string[]>;
  /** The values in the order of `keys`, with null for a missing one. */
  read(keys: readonly string[]): Promise<(string | null)[]>;
  write(key: string, value: string): Promise<void>;
  remove(keys: readonly string[]): Promise<void>;
  tabs?: Tabs;
}
