import { getOrAdd } from '../getOrAdd';
import { DAY_MS } from './day';

/**
 * Converts between moments and a time zone's wall clock, both in milliseconds.
 * A wall time is the number that the same reading would have in UTC.
 */
export interface ZoneClock {
  /** The same for each spelling of one zone. */
  name: string;
  toWall(moment: number): number;
  /** A reading that occurs twice is the first one; one that is skipped moves on by the gap. */
  toMoment(wall: number): number;
}

// No zone has changed its clocks and changed them back within this time.
const SPAN_MS = 6 * DAY_MS;
const REMEMBERED_SPANS = 5000;

// Not dayjs's timezone plugin, which relies on date parsing and `formatToParts` that Hermes gets wrong.
function newClock(timeZone: string): ZoneClock {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });

  function readOffset(moment: number): number {
    const text = format.format(moment);
    const [month = 1, day, year = 0, hour = 0, minute] =
      text.match(/\d+/g)?.map(Number) ?? [];
    // Some engines call midnight 24, and iOS can impose the phone's 12-hour clock.
    const hours = /[AP]M/i.test(text)
      ? (hour % 12) + (/PM/i.test(text) ? 12 : 0)
      : hour % 24;
    const wall = Date.UTC(year, month - 1, day, hours, minute);
    return wall - Math.floor(moment / 60_000) * 60_000;
  }

  // Intl is slow on a phone, so it is asked once a span, except where the clocks change.
  const spanOffsets = new Map<number, number>();
  function offsetFrom(span: number): number {
    const offset = spanOffsets.get(span) ?? readOffset(span * SPAN_MS);
    if (spanOffsets.size > REMEMBERED_SPANS) spanOffsets.clear();
    spanOffsets.set(span, offset);
    return offset;
  }

  function offsetAt(moment: number): number {
    const span = Math.floor(moment / SPAN_MS);
    const offset = offsetFrom(span);
    return offset === offsetFrom(span + 1) ? offset : readOffset(moment);
  }

  return {
    name: format.resolvedOptions().timeZone,
    toWall: (moment) => moment + offsetAt(moment),
    toMoment(wall) {
      const before = offsetAt(wall - DAY_MS);
      const after = offsetAt(wall + DAY_MS);
      const isAfterChange =
        offsetAt(wall - before) !== before && offsetAt(wall - after) === after;
      return wall - (isAfterChange ? after : before);
    },
  };
}

const clocks = new Map<string, ZoneClock>();

/** Throws a RangeError for an unknown zone. */
export const zoneClock = (timeZone: string): ZoneClock =>
  getOrAdd(clocks, timeZone.toLowerCase(), () => newClock(timeZone));

/** Whether this is an IANA name that this device knows. Some engines also take an offset, which others cannot read. */
export function isTimeZone(name: string): boolean {
  try {
    return /^[a-z][\w+/-]*$/i.test(name) && Boolean(zoneClock(name));
  } catch {
    return false;
  }
}
