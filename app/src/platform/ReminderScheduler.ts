import type { Reminder } from '@pbm/shared/views/calendar/Reminder';

/** `unavailable` is a device that cannot show reminders at all. */
export type ReminderPermission =
  'granted' | 'denied' | 'undetermined' | 'unavailable';

export interface ReminderScheduler {
  /** Replaces any reminder with the same id. One whose time has passed is skipped. */
  schedule(reminder: Reminder): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Reads the permission without asking for it. */
  permission(): Promise<ReminderPermission>;
  requestPermission(): Promise<ReminderPermission>;
  scheduledIds(): Promise<string[]>;
  /** Removes every reminder, those already on show too. */
  clear(): Promise<void>;
}
