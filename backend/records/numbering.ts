import {
  formatNumber,
  parseNumber,
  type DocumentNumber,
  type NextNumbers,
} from '@pbm/shared/documents/documentNumber';
import type { BillingDocument } from '@pbm/shared/records/types';
import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../db/Database';
import { numberCounters } from '../db/models/numberCounters';
import { documents } from '../db/models/records';

const target = [
  numberCounters.ownerId,
  numberCounters.kind,
  numberCounters.year,
];

export async function takeNumber(
  tx: Database,
  ownerId: string,
  { kind, issueDate }: BillingDocument,
): Promise<string> {
  const first = {
    ownerId,
    kind,
    year: Number(issueDate.slice(0, 4)),
    serial: 1,
  };
  const [taken = first] = await tx
    .insert(numberCounters)
    .values(first)
    .onConflictDoUpdate({
      target,
      set: { serial: sql`${numberCounters.serial} + 1` },
    })
    .returning();
  return formatNumber(taken);
}

/** A number from before a restore, unless another document has it by now. */
export async function takeNumberAgain(
  tx: Database,
  ownerId: string,
  text = '',
): Promise<string | undefined> {
  const number = parseNumber(text);
  if (!number) return undefined;
  const holders = await tx.$count(
    documents,
    and(eq(documents.ownerId, ownerId), eq(documents.number, text)),
  );
  await raiseCounters(tx, ownerId, [number]);
  return holders === 0 ? text : undefined;
}

export async function nextNumbers(
  tx: Database,
  ownerId: string,
  year: number,
): Promise<NextNumbers> {
  const counters = await tx
    .select()
    .from(numberCounters)
    .where(
      and(eq(numberCounters.ownerId, ownerId), eq(numberCounters.year, year)),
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
      .map((number) => [number.kind + number.year, { ...number, ownerId }]),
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
