import type { Reminder } from '@pbm/shared/views/calendar/Reminder';
import type {
  ReminderPermission,
  ReminderScheduler,
} from './ReminderScheduler';

/** A stand-in that keeps reminders in an array, and grants permission when asked. */
export class ArrayScheduler implements ReminderScheduler {
  reminders: Reminder[] = [];

  constructor(public state: ReminderPermission = 'undetermined') {}

  async schedule(reminder: Reminder): Promise<void> {
    await this.cancel(reminder.id);
    if (Date.parse(reminder.fireAt) > Date.now()) this.reminders.push(reminder);
  }

  async cancel(id: string): Promise<void> {
    this.reminders = this.reminders.filter((each) => each.id !== id);
  }

  async permission(): Promise<ReminderPermission> {
    return this.state;
  }

  async requestPermission(): Promise<ReminderPermission> {
    if (this.state === 'undetermined') this.state = 'granted';
    return this.state;
  }

  async scheduledIds(): Promise<string[]> {
    return this.reminders.map(({ id }) => id);
  }

  async clear(): Promise<void> {
    this.reminders = [];
  }
}
