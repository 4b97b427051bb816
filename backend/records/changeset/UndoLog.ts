/** Savepoints for what is held in memory. */
export class UndoLog {
  private readonly steps: (() => void)[] = [];

  set<Key, Value>(map: Map<Key, Value>, key: Key, value: Value): void {
    const before = map.get(key);
    this.steps.push(() =>
      before === undefined ? map.delete(key) : map.set(key, before),
    );
    map.set(key, value);
  }

  assign<T extends object>(target: T, values: Partial<T>): void {
    const before = { ...target };
    this.steps.push(() => Object.assign(target, before));
    Object.assign(target, values);
  }

  /** If `job` throws, all that it set is as it was before. */
  async allOrNothing<T>(job: () => Promise<T>): Promise<T> {
    const savepoint = this.steps.length;
    try {
      return await job();
    } catch (error) {
      for (const step of this.steps.splice(savepoint).reverse()) step();
      throw error;
    }
  }
}
