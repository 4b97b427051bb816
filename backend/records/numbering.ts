import { invalid } from '@pbm/shared/helpers/errors/Refusal';
import {
  formatNumber,
  type DocumentNumber,
} from '@pbm/shared/rules/documents/documentNumber';
import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../db/Database';
import { numberCounters } from '../db/models/numberCounters';
import { RECORD_TABLES } from './recordTables';

const { ownerId: owner, kind, year, serial, skippedTo } = numberCounters;
const target = [owner, kind, year];

export type Counter = Pick<DocumentNumber, 'kind' | 'year'>;
export type Numbered = 'documents' | 'payments';

/** Names the counter that a number comes from. */
export const counterOf = ({ kind, year }: Counter): string => kind + year;

/** For each counter, the last number that was given out or skipped. */
export const readCounters = (
  db: Database,
  ownerId: string,
): Promise<DocumentNumber[]> =>
  db
    .select({
      kind,
      year,
      serial: sql<number>`greatest(${serial}, ${skippedTo})`,
    })
    .from(numberCounters)
    .where(eq(owner, ownerId))
    .orderBy(kind, year);

/** The number that follows all of `taken` on one counter. */
export function numberAfter(
  taken: readonly DocumentNumber[],
  counter: Counter,
): DocumentNumber {
  const serials = taken
    .filter((each) => counterOf(each) === counterOf(counter))
    .map(({ serial }) => serial);
  return { ...counter, serial: Math.max(0, ...serials) + 1 };
}

/** The ids of the records that have a number. */
export async function holdersOf(
  db: Database,
  ownerId: string,
  resource: Numbered,
  number: string,
): Promise<string[]> {
  const table = RECORD_TABLES[resource];
  const rows = await db
    .select({ id: sql<string>`${table.id}` })
    .from(table)
    .where(and(eq(table.ownerId, ownerId), sql`number = ${number}`));
  return rows.map(({ id }) => id);
}

/** Makes sure that none of `numbers` is given out from now on. */
export async function raiseCounters(
  tx: Database,
  ownerId: string,
  numbers: readonly (DocumentNumber & { skippedTo?: number })[],
): Promise<void> {
  const highest = new Map(
    numbers
      .toSorted((a, b) => a.serial - b.serial)
      .map((number) => [counterOf(number), { ...number, ownerId }]),
  );
  if (highest.size === 0) return;
  await tx
    .insert(numberCounters)
    .values([...highest.values()])
    .onConflictDoUpdate({
      target,
      set: {
        serial: sql`greatest(${serial}, excluded.serial)`,
        skippedTo: sql`greatest(${skippedTo}, excluded."skippedTo")`,
      },
    });
}

/** Makes `next` the next number. A skip can be taken back, but not below a number that was given out. Run it in a transaction. */
export async function setNextNumber(
  tx: Database,
  ownerId: string,
  next: DocumentNumber,
): Promise<void> {
  const skip = { skippedTo: next.serial - 1 };
  const given = await tx
    .insert(numberCounters)
    .values({ ...next, ...skip, ownerId, serial: 0 })
    .onConflictDoUpdate({ target, set: skip })
    .returning();
  const lowest = numberAfter(given, next);
  if (next.serial < lowest.serial) {
    throw invalid(
      next.kind,
      `No number is given out twice. Use ${formatNumber(lowest)} or a higher one.`,
    );
  }
}
