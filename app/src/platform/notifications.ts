import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';
import type {
  ReminderPermission,
  ReminderScheduler,
} from './ReminderScheduler';

/** Expo Go refuses to make a channel, and shows reminders on one of its own. */
const ownChannel = (): string | undefined =>
  Platform.OS === 'android' && !isRunningInExpoGo() ? 'reminders' : undefined;

// iOS rounds a date down to the second, and refuses one that is then not ahead.
const MIN_NOTICE_MS = 2000;

const targetSchema = z.object({
  orderId: z.guid().optional(),
  documentId: z.guid().optional(),
});

export type ReminderTarget = z.infer<typeof targetSchema>;

/** Android shows its permission prompt only once a channel exists. */
async function openChannel(): Promise<void> {
  const channel = ownChannel();
  if (!channel) return;
  await Notifications.setNotificationChannelAsync(channel, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Local notifications. No push token is ever asked for. */
export function createScheduler(): ReminderScheduler {
  // Without a handler, a reminder that falls due while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  let asked = false;

  // Android 13 says "denied" before it has ever asked, so only `canAskAgain` tells.
  async function permission(): Promise<ReminderPermission> {
    await openChannel();
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === 'granted') return 'granted';
    return canAskAgain && !asked ? 'undetermined' : 'denied';
  }

  return {
    permission,

    async requestPermission() {
      asked = true;
      await Notifications.requestPermissionsAsync();
      return permission();
    },

    async schedule({ id, fireAt, title, body, orderId, documentId }) {
      const date = Date.parse(fireAt);
      if (date < Date.now() + MIN_NOTICE_MS) return;
      const data = orderId ? { orderId } : { documentId };
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date,
          channelId: ownChannel(),
        },
      });
    },

    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

    async scheduledIds() {
      const waiting = await Notifications.getAllScheduledNotificationsAsync();
      return waiting.map(({ identifier }) => identifier);
    },

    async clear() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
      Notifications.clearLastNotificationResponse();
    },
  };
}

/** Calls back for each tap, and at once for the tap that launched the app. Returns a way to stop. */
export function onReminderTap(
  listener: (target: ReminderTarget) => void,
): () => void {
  function handle(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    const { data } = response.notification.request.content;
    listener(targetSchema.safeParse(data).data ?? {});
  }
  handle(Notifications.getLastNotificationResponse());
  const taps = Notifications.addNotificationResponseReceivedListener(handle);
  return () => taps.remove();
}
