import { localDay } from '@pbm/shared/helpers/dates/day';
import { formatDay } from '@pbm/shared/helpers/dates/formatDate';
import { act, screen, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';
import * as Notifications from 'expo-notifications';
import { Alert, AppState, Linking, Platform } from 'react-native';
import type { ApiClient } from '../../tests/support/ApiClient';
import {
  goTo,
  newAccount,
  setOnline,
  signInAs,
  tap,
  type,
} from './support/actions';
import { backend } from './support/backend';
import { openApp } from './support/openApp';
import { phone } from './support/phone';

const today = dayjs().startOf('day');

/** A local time of day, some days from today. */
const at = (days: number, hour: number) =>
  today.add(days, 'day').hour(hour).valueOf();
const iso = (moment: number) => new Date(moment).toISOString();
const dueIn = (days: number) => ({
  issueDate: localDay(at(0, 12)),
  dueDate: localDay(at(days, 12)),
});

const shoot = (account: ApiClient, days: number, fields = {}) =>
  account.order({ events: [{ startsAt: iso(at(days, 10)) }], ...fields });

const scheduled = () =>
  [...phone.notifications.values()].sort(
    (a, b) => a.trigger.date - b.trigger.date,
  );

const expectTimes = (...times: number[]) =>
  waitFor(() =>
    expect(scheduled().map(({ trigger }) => iso(trigger.date))).toEqual(
      times.map(iso),
    ),
  );

/** Brings the app to the front, which also syncs it. */
const comeBack = () =>
  act(async () => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock
      .calls) {
      listener('active');
    }
  });

/** A phone that has not been asked yet, and will give this answer. */
function unaskedPhone(answer: 'granted' | 'denied') {
  const state = {
    // As each system reports it before the first prompt.
    status: Platform.OS === 'ios' ? 'undetermined' : 'denied',
    canAskAgain: true,
  };
  const read = async () => state as Notifications.NotificationPermissionsStatus;
  jest.spyOn(Notifications, 'getPermissionsAsync').mockImplementation(read);
  const prompt = jest
    .spyOn(Notifications, 'requestPermissionsAsync')
    .mockImplementation(() => {
      // Android allows a second prompt.
      Object.assign(state, {
        status: answer,
        canAskAgain: Platform.OS !== 'ios',
      });
      return read();
    });
  return { state, prompt };
}

/** Presses a button of the system's alert. */
const answer = (label: string) =>
  act(async () => {
    const buttons = jest.mocked(Alert.alert).mock.lastCall?.[2];
    buttons?.find(({ text }) => text === label)?.onPress?.();
  });

const tapOn = (request: unknown) =>
  ({ notification: { request } }) as Notifications.NotificationResponse;

beforeEach(() => {
  jest.spyOn(Alert, 'alert');
  unaskedPhone('granted');
});

test.each([
  [8, [at(1, 10), at(2, 8)]],
  [15, [at(2, 8)]],
])(
  'check 3: an event tomorrow at 10:00, seen at %i:00',
  async (hour, times) => {
    const realNow = Date.now;
    const offset = at(1, hour) - realNow();
    Date.now = () => realNow() + offset;
    try {
      const account = await newAccount();
      await shoot(account, 2);
      await signInAs(account);
      await expectTimes(...times);
      expect(scheduled()[0]).toMatchObject({
        content: { title: 'Wedding', body: expect.stringMatching(/10:00\sAM/) },
        trigger: {
          type: 'date',
          channelId: Platform.select({ android: 'reminders' }),
        },
      });

      await goTo('/calendar');
      if (dayjs(at(2, 10)).date() === 1) await tap('Next month');
      await screen.findByLabelText(
        new RegExp(`^${formatDay(iso(at(2, 10)))}, 1 event`),
      );
    } finally {
      Date.now = realNow;
    }
  },
);

test('reminders follow an edit, a payment, a cancellation and a deletion', async () => {
  const account = await newAccount();
  const wedding = await shoot(account, 10);
  const portraits = await shoot(account, 20, { title: 'Portraits' });
  const invoice = await account.invoice(500, dueIn(40));
  await account.edit('documents', invoice.id, { status: 'sent' });
  await signInAs(account);
  await expectTimes(at(9, 10), at(10, 8), at(19, 10), at(20, 8), at(37, 9));

  // Moved on another phone.
  const events = [{ ...wedding.events[0], startsAt: iso(at(12, 16)) }];
  await account.edit('orders', wedding.id, { events });
  await comeBack();
  await expectTimes(at(11, 16), at(12, 14), at(19, 10), at(20, 8), at(37, 9));

  await setOnline(false);
  await goTo(`/orders/form?id=${wedding.id}`);
  await type('Title', 'Elopement');
  await tap('Save');
  await waitFor(() => expect(scheduled()[0].content.title).toBe('Elopement'));

  await goTo(`/documents/${invoice.id}`);
  await tap('Record payment');
  await tap('Save payment');
  await expectTimes(at(11, 16), at(12, 14), at(19, 10), at(20, 8));

  await goTo(`/orders/${wedding.id}`);
  await tap('More actions');
  await tap(/^Cancel order/);
  await answer('Cancel order');
  await expectTimes(at(19, 10), at(20, 8));

  await goTo(`/orders/${portraits.id}`);
  await tap('More actions');
  await tap(/^Delete order/);
  await answer('Delete');
  await expectTimes();
});

test('only the soonest 60 are set, and the next moves up', async () => {
  const account = await newAccount();
  const days = Array.from({ length: 31 }, (_, index) => index + 5);
  const first = await shoot(account, 3);
  await account.order({
    events: days.map((day) => ({ startsAt: iso(at(day, 10)) })).reverse(),
  });
  const soonest = (all: number[]) =>
    all.flatMap((day) => [at(day - 1, 10), at(day, 8)]).slice(0, 60);
  await signInAs(account);
  await expectTimes(...soonest([3, ...days]));

  await account.remove('orders', first.id);
  await comeBack();
  await expectTimes(...soonest(days));
});

test('permission is asked for once, when first needed; a refusal shows in Settings until it is lifted', async () => {
  const { state, prompt } = unaskedPhone('denied');
  const listed = jest.spyOn(Notifications, 'getAllScheduledNotificationsAsync');
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const account = await newAccount();
  await signInAs(account);
  await waitFor(() => expect(listed).toHaveBeenCalled());
  await goTo('/settings');
  expect(prompt).not.toHaveBeenCalled();
  expect(screen.queryByText(/^Reminders are off/)).toBeNull();

  await shoot(account, 3);
  await comeBack();
  await screen.findByText(/^Reminders are off/);
  await comeBack();
  expect(scheduled()).toEqual([]);
  await goTo('/');
  await screen.findByText('Events in the next 7 days');

  await goTo('/settings');
  await tap('Turn on');
  expect(openSettings).toHaveBeenCalled();
  state.status = 'granted';
  await comeBack();
  await expectTimes(at(2, 10), at(3, 8));
  expect(screen.queryByText(/^Reminders are off/)).toBeNull();
  expect(prompt).toHaveBeenCalledTimes(1);
});

test('a tap opens its record, also when it launches the app', async () => {
  const listen = jest.spyOn(
    Notifications,
    'addNotificationResponseReceivedListener',
  );
  const account = await newAccount();
  await shoot(account, 10);
  await account.invoice(500, dueIn(40));
  await signInAs(account);
  await expectTimes(at(9, 10), at(10, 8), at(37, 9));
  const [event, , due] = scheduled();

  await act(async () => listen.mock.lastCall?.[0](tapOn(due)));
  await screen.findByRole('button', { name: 'Record payment' });

  screen.unmount();
  jest
    .spyOn(Notifications, 'getLastNotificationResponse')
    .mockReturnValueOnce(tapOn(event));
  openApp();
  await screen.findByRole('button', { name: 'Advance to Booked' });
});

test.each(['signing out', 'deleting the account'])(
  '%s clears the reminders',
  async (how) => {
    const account = await newAccount();
    await shoot(account, 10);
    await signInAs(account);
    await expectTimes(at(9, 10), at(10, 8));
    jest.mocked(Notifications.dismissAllNotificationsAsync).mockClear();

    await goTo('/settings');
    if (how === 'signing out') {
      await tap(/^Sign out/);
      await answer('Sign out');
    } else {
      await tap('Delete account');
      await tap('Send code');
      await screen.findByLabelText('Code');
      await type('Code', await backend.codeFor((await account.me()).email));
      await tap('Delete everything');
    }
    await screen.findByRole('button', { name: 'Send code' });
    await comeBack();
    await expectTimes();
    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  },
);
