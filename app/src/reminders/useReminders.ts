import { toInstant } from '@pbm/shared/helpers/dates/day';
import type { Payment } from '@pbm/shared/model/records/types';
import {
  deriveReminders,
  type ReminderSources,
} from '@pbm/shared/views/calendar/deriveReminders';
import type { Reminder } from '@pbm/shared/views/calendar/Reminder';
import { useStore } from 'jotai';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { toastAtom } from '@/atoms/overlays';
import { sessionAtom } from '@/atoms/session';
import { currentTimeZone } from '@/platform/calendar';
import { reportCrash } from '@/platform/crashReports';
import { LOCALE } from '@/platform/locale';
import type { Studio } from '@/sync/Studio';
import type { StudioSync } from '@/sync/StudioSync';
import { reminderKeeperAtom, reminderPermissionAtom } from './reminderAtoms';

// Lets the screen answer a save first, and gathers a run of changes into one pass.
const SETTLE_MS = 400;

type Records = Pick<ReminderSources, 'user' | 'orders' | 'documents'> & {
  payments: readonly Payment[];
};

const recordsOf = (studio: Studio): Records => ({
  user: studio.user,
  orders: studio.all('orders'),
  documents: studio.all('documents'),
  payments: studio.all('payments'),
});

const sameRecords = (a: Records, b: Records): boolean =>
  a.user === b.user &&
  a.orders === b.orders &&
  a.documents === b.documents &&
  a.payments === b.payments;

const remindersOf = (studio: Studio): Reminder[] =>
  deriveReminders({
    ...recordsOf(studio),
    rowsOf: (id) => studio.list('payments', 'documentId', id),
    now: toInstant(Date.now()),
    timeZone: currentTimeZone(),
    locale: LOCALE,
  });

/** Sets the device's reminders at launch, after a change, and on leaving or coming back to the app. */
export function useReminders(sync: StudioSync): void {
  const store = useStore();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let seen: Records | undefined;

    function update(): void {
      clearTimeout(timer);
      // Signing out has cleared the reminders, and they must stay cleared.
      if (store.get(sessionAtom)?.sync !== sync) return;
      store
        .get(reminderKeeperAtom)
        .update(() => {
          seen = recordsOf(sync.studio());
          return remindersOf(sync.studio());
        })
        .then((permission) => store.set(reminderPermissionAtom, permission))
        .catch((error: unknown) => {
          reportCrash(error);
          store.set(toastAtom, {
            message: 'This phone could not set your reminders.',
            action: { label: 'Retry', onPress: update },
            isFailure: true,
          });
        });
    }

    function updateIfChanged(): void {
      if (!seen || !sameRecords(seen, recordsOf(sync.studio()))) update();
    }

    // Even the comparison waits, since it lists every order and document.
    function updateSoon(): void {
      clearTimeout(timer);
      timer = setTimeout(
        () => void sync.allRead.then(updateIfChanged),
        SETTLE_MS,
      );
    }

    // Settings shows the answer, and would jump if that came with the first update.
    store
      .get(reminderKeeperAtom)
      .permission()
      .then((permission) => store.set(reminderPermissionAtom, permission))
      .catch(reportCrash);
    updateSoon();
    // Timers stop in the background, so leaving the app does not wait.
    const wake = AppState.addEventListener('change', update);
    const stop = sync.subscribe(updateSoon);
    return () => {
      clearTimeout(timer);
      wake.remove();
      stop();
    };
  }, [store, sync]);
}
