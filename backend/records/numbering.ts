import {
  formatNumber,
  type DocumentNumber,
  type NextNumbers,
} from '@pbm/shared/rules/documents/documentNumber';
import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../db/Database';
import { numberCounters } from '../db/models/numberCounters';
import { documents } from '../db/models/records';

const target = [
  numberCounters.ownerId,
  numberCounters.kind,
  numberCounters.year,
];

/** Names the counter that a number comes from. */
export const counterOf = ({ kind, year }: DocumentNumber): string =>
  kind + year;

export const readCounters = (
  db: Database,
  ownerId: string,
): Promise<DocumentNumber[]> =>
  db.select().from(numberCounters).where(eq(numberCounters.ownerId, ownerId));

/** The ids of the documents that have a number. */
export async function holdersOf(
  db: Database,
  ownerId: string,
  number: string,
): Promise<string[]> {
  const rows = await db
    .select({ id: documents.id })
    .from(documents)
    .where(and(eq(documents.ownerId, ownerId), eq(documents.number, number)));
  return rows.map(({ id }) => id);
}

export async function nextNumbers(
  db: Database,
  ownerId: string,
  year: number,
): Promise<NextNumbers> {
  const counters = (await readCounters(db, ownerId)).filter(
    (each) => each.year === year,
  );
  const next = (kind: DocumentNumber['kind']): string =>
    formatNumber({
      kind,
      year,
      serial: (counters.find((each) => each.kind === kind)?.serial ?? 0) + 1,
    });
  return { invoice: next('invoice'), quotation: next('quotation') };
}

/** Makes sure that none of `numbers` is given out from now on. */
export async function raiseCounters(
  tx: Database,
  ownerId: string,
  numbers: readonly DocumentNumber[],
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
      set: { serial: sql`greatest(${numberCounters.serial}, excluded.serial)` },
    });
}
