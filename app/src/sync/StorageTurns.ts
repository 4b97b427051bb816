import { Mutex } from 'async-mutex';
import type { Tabs } from './KeyValueStorage';

/** Lets one job at a time use an account's storage, among this tab's and the others'. No job waits for the network. */
export class StorageTurns {
  closed = false;
  private readonly mutex = new Mutex();

  constructor(
    private readonly prefix: string,
    private readonly tabs: Tabs | undefined,
  ) {}

  read<T>(job: () => Promise<T>): Promise<T> {
    return this.mutex.runExclusive(() => {
      if (this.closed) throw new Error('This sign-in has been closed.');
      return this.tabs?.exclusive(`${this.prefix}storage`, job) ?? job();
    });
  }

  /** Like `read`, and then tells the other tabs. */
  change<T>(job: () => Promise<T>): Promise<T> {
    return this.read(job).finally(() => this.tabs?.announce(this.prefix));
  }

  /** Resolves once nothing more will be written. */
  async close(): Promise<void> {
    this.closed = true;
    await this.mutex.waitForUnlock();
  }
}
