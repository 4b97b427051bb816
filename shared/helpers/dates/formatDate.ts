import dayjs from 'dayjs';
import type { Day, Instant } from './day';

// Months are spelt out, so that no date can be read in two ways.
export const formatDay = (day: Day | Instant): string =>
  dayjs(day).format('D MMM YYYY');

export const formatWeekday = (day: Day | Instant): string =>
  dayjs(day).format('ddd D MMM YYYY');

export const formatShortDay = (day: Day): string => dayjs(day).format('D MMM');

export const formatMonth = (day: Day): string => dayjs(day).format('MMMM YYYY');

export const formatTime = (
  instant: Instant,
  locale: string,
  timeZone?: string,
): string =>
  new Date(instant).toLocaleTimeString(locale, {
    timeZone,
    hour: 'numeric',
    minute: '2-digit',
  });

export const formatInstant = (instant: Instant, locale: string): string =>
  `${formatWeekday(instant)}, ${formatTime(instant, locale)}`;
