import { atom } from 'jotai';
import { createScheduler } from '@/platform/notifications';
import { ReminderKeeper } from './ReminderKeeper';
import type { ReminderPermission } from '@/platform/ReminderScheduler';

export const reminderKeeperAtom = atom(
  () => new ReminderKeeper(createScheduler()),
);

export const reminderPermissionAtom = atom<ReminderPermission>('undetermined');
