import dayjs from 'dayjs';
import { toInstant, type Day, type Instant } from '../../helpers/dates/day';
import { formatTime, formatWeekday } from '../../helpers/dates/formatDate';
import { isTimeZone, zoneClock } from '../../helpers/dates/zoneClock';

/** When a shoot starts, and the zone that it happens in. Without one it reads in the device's. */
export interface ShootStart {
  startsAt: Instant;
  timeZone: string | null;
}

export interface ShootSpan extends ShootStart {
  endsAt: Instant | null;
}

/** Whom a time is written for. */
export interface Reader {
  locale: string;
  timeZone: string;
}

/** A day and a time, as `YYYY-MM-DDTHH:mm`. */
export type ClockReading = string;

// An older phone may not know a zone that has been renamed.
const known = (timeZone: string | null): string | undefined =>
  timeZone && isTimeZone(timeZone) ? timeZone : undefined;

export function readClock(
  instant: Instant,
  timeZone: string | null,
): ClockReading {
  const zone = known(timeZone);
  return zone
    ? toInstant(zoneClock(zone).toWall(Date.parse(instant))).slice(0, 16)
    : dayjs(instant).format('YYYY-MM-DDTHH:mm');
}

/** When a zone's clocks show a reading. Null for one that they skip as they go forward. */
export function instantOf(
  reading: ClockReading,
  timeZone: string | null,
): Instant | null {
  const zone = known(timeZone);
  const instant = toInstant(
    zone
      ? zoneClock(zone).toMoment(Date.parse(`${reading}Z`))
      : dayjs(reading).valueOf(),
  );
  return readClock(instant, timeZone) === reading ? instant : null;
}

export const dayIn = (instant: Instant, timeZone: string | null): Day =>
  readClock(instant, timeZone).slice(0, 10);

export const shootDay = ({ startsAt, timeZone }: ShootStart): Day =>
  dayIn(startsAt, timeZone);

/** A shoot that ends at midnight stays in its own day. */
export const lastShootDay = ({ startsAt, endsAt, timeZone }: ShootSpan): Day =>
  dayIn(endsAt ? toInstant(Date.parse(endsAt) - 1) : startsAt, timeZone);

/** "Rome" for Europe/Rome. A name such as Etc/GMT+5 has no place in it, and stays whole. */
export const placeOfZone = (timeZone: string): string =>
  timeZone.replace(/^(?!Etc\/).*\//i, '').replaceAll('_', ' ');

export const formatTimeIn = (
  instant: Instant,
  timeZone: string | null,
  { locale }: Reader,
): string => formatTime(instant, locale, known(timeZone));

/** Adds "Rome time" to the times of a shoot that is not in the reader's zone. */
export function withZoneNamed(
  times: string,
  timeZone: string | null,
  reader: Reader,
): string {
  const [zone, own] = [known(timeZone), known(reader.timeZone)];
  if (!zone || (own && zoneClock(own).name === zoneClock(zone).name))
    return times;
  return `${times} ${placeOfZone(zone)} time`;
}

/** Such as "Sat 12 Jun 2027, 15:00 to 22:00 Rome time". The end is left out unless it is given. */
export function formatShoot(
  { startsAt, endsAt, timeZone }: ShootStart & Partial<ShootSpan>,
  reader: Reader,
): string {
  const startDay = dayIn(startsAt, timeZone);
  const format = (instant: Instant, knownDay?: Day): string => {
    const day = dayIn(instant, timeZone);
    const time = formatTimeIn(instant, timeZone, reader);
    return day === knownDay ? time : `${formatWeekday(day)}, ${time}`;
  };
  const end = endsAt ? ` to ${format(endsAt, startDay)}` : '';
  return withZoneNamed(format(startsAt) + end, timeZone, reader);
}
