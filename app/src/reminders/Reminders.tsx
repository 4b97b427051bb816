import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useSession } from '@/hooks/useSession';
import { onReminderTap } from '@/platform/notifications';
import { useReminders } from './useReminders';

/** Keeps the reminders set, and opens the record of one that is tapped. Mount it after the screens. */
export function Reminders(): ReactNode {
  useReminders(useSession().sync);
  useEffect(
    () =>
      onReminderTap(({ orderId, documentId }) => {
        if (orderId) router.push(`/orders/${orderId}`);
        else if (documentId) router.push(`/documents/${documentId}`);
      }),
    [],
  );
  return null;
}
