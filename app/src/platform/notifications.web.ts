import { ArrayScheduler } from './ArrayScheduler';
import type * as Native from './notifications';

// A closed browser tab cannot wake at a set time.
export const createScheduler: typeof Native.createScheduler = () =>
  new ArrayScheduler('unavailable');

export const onReminderTap: typeof Native.onReminderTap = () => () => undefined;
