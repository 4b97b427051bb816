import type { Reminder } from '@pbm/shared/views/calendar/Reminder';
import { expect, test, vi } from 'vitest';
import { ArrayScheduler } from '../platform/ArrayScheduler';
import { ReminderKeeper } from './ReminderKeeper';

const reminder = (id: string, changes = {}): Reminder => ({
  id,
  ownerId: 'owner',
  targetType: 'event',
  targetId: id,
  fireAt: '2999-01-01T09:00:00.000Z',
  sent: false,
  title: 'Wedding',
  body: 'Ceremony',
  orderId: 'order',
  documentId: null,
  ...changes,
});

function setUp(scheduler = new ArrayScheduler()) {
  const keeper = new ReminderKeeper(scheduler);
  const schedule = vi.spyOn(scheduler, 'schedule');
  const update = (...wanted: Reminder[]) => keeper.update(() => wanted);
  return { scheduler, keeper, schedule, update };
}

test('only what changed is set again', async () => {
  const { scheduler, schedule, update } = setUp();
  await update(reminder('same'), reminder('renamed'), reminder('gone'));
  schedule.mockClear();

  const renamed = reminder('renamed', { title: 'Elopement' });
  await update(reminder('same'), renamed);
  expect(schedule.mock.calls).toEqual([[renamed]]);
  expect(scheduler.reminders).toEqual([reminder('same'), renamed]);
});

test('a launch sets everything again, and drops what an earlier one left', async () => {
  const earlier = setUp();
  await earlier.update(reminder('kept'), reminder('stale'));

  const { scheduler, schedule, update } = setUp(earlier.scheduler);
  schedule.mockClear();
  await update(reminder('kept'));
  expect(schedule).toHaveBeenCalledOnce();
  expect(await scheduler.scheduledIds()).toEqual(['kept']);
});

test('a failed pass is made good by the next', async () => {
  const { scheduler, schedule, update } = setUp();
  schedule.mockRejectedValueOnce(new Error('Busy'));
  await expect(update(reminder('a'))).rejects.toThrow('Busy');
  await update(reminder('a'));
  expect(await scheduler.scheduledIds()).toEqual(['a']);
});

test('clearing waits for a pass that is under way', async () => {
  const { scheduler, keeper, update } = setUp();
  await Promise.all([update(reminder('a'), reminder('b')), keeper.clear()]);
  expect(scheduler.reminders).toEqual([]);
});

test('a device without reminders does not derive them', async () => {
  const { keeper } = setUp(new ArrayScheduler('unavailable'));
  const derive = vi.fn(() => []);
  expect(await keeper.update(derive)).toBe('unavailable');
  expect(derive).not.toHaveBeenCalled();
});
