import type { Reader } from '@pbm/shared/rules/orders/shootTimes';
import { getCalendars } from 'expo-localization';
import { LOCALE } from './locale';

/** 0 for Sunday. Expo counts from 1, and does not say in a browser. */
export const FIRST_WEEKDAY = (getCalendars()[0].firstWeekday ?? 2) - 1;

/** Read afresh each time, since a phone travels. */
export const currentTimeZone = (): string =>
  getCalendars()[0].timeZone ?? 'UTC';

export const thisReader = (): Reader => ({
  locale: LOCALE,
  timeZone: currentTimeZone(),
});
