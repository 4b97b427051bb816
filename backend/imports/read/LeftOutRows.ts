import type { SkippedRow } from '@pbm/shared/model/imports/ImportReport';
import { LeftOut } from './problems';
import type { Row } from './Sheet';

/** Collects the rows that cannot be taken, each with its reason. */
export class LeftOutRows {
  readonly list: SkippedRow[] = [];

  add({ number }: Row, reason: string): void {
    this.list.push({ row: number, reason });
  }

  /** What `read` gives, or nothing if it leaves the rows out. */
  attempt<T>(rows: Row[], read: () => T[]): T[] {
    try {
      return read();
    } catch (error) {
      if (!(error instanceof LeftOut)) throw error;
      for (const row of rows) this.add(row, error.message);
      return [];
    }
  }

  readEach<R extends Row, T>(rows: R[], read: (row: R) => T[]): T[] {
    return rows.flatMap((row) => this.attempt([row], () => read(row)));
  }
}
