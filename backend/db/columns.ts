import type { Instant } from '@pbm/shared/helpers/dates/day';
import {
  bigint,
  customType,
  type PgBigInt53BuilderInitial,
} from 'drizzle-orm/pg-core';

export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (text) => new Date(text).toISOString(),
});

/** Amounts, byte counts and sequence numbers: past 32 bits, and within a safe JavaScript integer. */
export const wideInteger = (): PgBigInt53BuilderInitial<''> =>
  bigint({ mode: 'number' });
