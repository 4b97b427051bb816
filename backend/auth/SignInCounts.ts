import { toInstant } from '@pbm/shared/helpers/dates/day';
import { and, eq, inArray, lte, sql } from 'drizzle-orm';
import type { Database } from '../db/Database';
import { signInCounts } from '../db/models/signInCodes';

/** Something that may happen `most` times in `windowMs`, counted from the first. */
export interface Allowance {
  name: string;
  most: number;
  windowMs: number;
}

/** One e-mail address's counts. They are in the database, so they hold across restarts and backends. */
export class SignInCounts {
  constructor(
    private readonly db: Database,
    private readonly email: string,
    private readonly now: number,
  ) {}

  private named(...allowances: Allowance[]): ReturnType<typeof and> {
    return and(
      eq(signInCounts.email, this.email),
      inArray(
        signInCounts.name,
        allowances.map(({ name }) => name),
      ),
    );
  }

  async isUsedUp(...allowances: Allowance[]): Promise<boolean> {
    const rows = await this.db
      .select()
      .from(signInCounts)
      .where(this.named(...allowances));
    return allowances.some(({ name, most }) =>
      rows.some(
        (row) =>
          row.name === name &&
          row.count >= most &&
          row.resetAt > toInstant(this.now),
      ),
    );
  }

  /** Counts one more, and says whether that was within the allowance. */
  async use(allowance: Allowance): Promise<boolean> {
    const { name, most, windowMs } = allowance;
    await this.db
      .delete(signInCounts)
      .where(
        and(
          this.named(allowance),
          lte(signInCounts.resetAt, toInstant(this.now)),
        ),
      );
    const rows = await this.db
      .insert(signInCounts)
      .values({
        email: this.email,
        name,
        count: 1,
        resetAt: toInstant(this.now + windowMs),
      })
      .onConflictDoUpdate({
        target: [signInCounts.email, signInCounts.name],
        set: { count: sql`${signInCounts.count} + 1` },
      })
      .returning();
    return rows.every(({ count }) => count <= most);
  }

  async reset(...allowances: Allowance[]): Promise<void> {
    await this.db.delete(signInCounts).where(this.named(...allowances));
  }
}
