import type { Reminder } from '@pbm/shared/views/calendar/Reminder';
import { Mutex } from 'async-mutex';
import type {
  ReminderPermission,
  ReminderScheduler,
} from '@/platform/ReminderScheduler';

/** iOS keeps only 64 waiting notifications. */
const MAX_SCHEDULED = 60;

const fingerprint = ({ fireAt, title, body }: Reminder): string =>
  JSON.stringify([fireAt, title, body]);

/** Keeps a scheduler in line with the records, one job at a time. */
export class ReminderKeeper {
  // Empty at launch, so that everything is set again: stopping an Android app drops
  // its alarms, although they stay listed.
  private readonly scheduled = new Map<string, string>();
  private readonly turns = new Mutex();

  constructor(private readonly scheduler: ReminderScheduler) {}

  /** `derive` gives the reminders to come, soonest first. Permission is asked for once there is one. */
  update(derive: () => Reminder[]): Promise<ReminderPermission> {
    return this.turns.runExclusive(async () => {
      let permission = await this.scheduler.permission();
      if (permission === 'unavailable') return permission;
      const wanted = derive().slice(0, MAX_SCHEDULED);
      if (permission === 'undetermined' && wanted.length > 0) {
        permission = await this.scheduler.requestPermission();
      }
      await this.keepOnly(permission === 'granted' ? wanted : []);
      return permission;
    });
  }

  permission(): Promise<ReminderPermission> {
    return this.turns.runExclusive(() => this.scheduler.permission());
  }

  clear(): Promise<void> {
    return this.turns.runExclusive(() => {
      this.scheduled.clear();
      return this.scheduler.clear();
    });
  }

  private async keepOnly(wanted: readonly Reminder[]): Promise<void> {
    const wantedIds = new Set(wanted.map(({ id }) => id));
    const waiting = new Set(await this.scheduler.scheduledIds());
    for (const id of waiting) {
      if (!wantedIds.has(id)) await this.scheduler.cancel(id);
    }
    for (const reminder of wanted) {
      const { id } = reminder;
      const print = fingerprint(reminder);
      if (waiting.has(id) && this.scheduled.get(id) === print) continue;
      await this.scheduler.schedule(reminder);
      this.scheduled.set(id, print);
    }
  }
}
