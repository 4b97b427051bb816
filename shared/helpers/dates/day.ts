import dayjs from 'dayjs';

/** A calendar day, `YYYY-MM-DD`. It has no time zone, and sorts as text. */
export type Day = string;

/** A moment, as ISO 8601 in UTC with milliseconds. It sorts as text. */
export type Instant = string;

export const DAY_MS = 24 * 60 * 60 * 1000;

/** The day that a moment falls on in this device's time zone. */
export const localDay = (moment: Date | Instant | number): Day =>
  dayjs(moment).format('YYYY-MM-DD');

export const utcDay = (instant: Instant): Day => instant.slice(0, 10);

export const toInstant = (ms: number): Instant => new Date(ms).toISOString();

export const addDays = (day: Day, days: number): Day =>
  utcDay(toInstant(Date.parse(day) + days * DAY_MS));

export const daysBetween = (from: Day, to: Day): number =>
  Math.round((Date.parse(to) - Date.parse(from)) / DAY_MS);

export const later = (a: Instant, b: Instant): Instant => (a > b ? a : b);

/** Orders days, instants and ids, without a locale's collation. */
export const compareText = (a: string, b: string): number =>
  a < b ? -1 : a > b ? 1 : 0;
