import type { User } from '@pbm/shared/model/records/types';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useAtomNow } from '@/hooks/useAtomNow';
import { useAttempt } from '@/hooks/useAttempt';
import { useSheet } from '@/hooks/useSheet';
import { View } from '@/platform/primitives';
import { reminderPermissionAtom } from '@/reminders/reminderAtoms';
import { Banner } from '../ui/Banner';
import type { IconName } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Section } from '../ui/Section';
import { CalendarFeedSheet } from './CalendarFeedSheet';
import { describeLeads } from './leadTimes';
import {
  LEAD_SETTINGS,
  LeadTimesSheet,
  type LeadSetting,
} from './LeadTimesSheet';
import { SettingRow } from './SettingRow';

export function ReminderSettings({ user }: { user: User }): ReactNode {
  const permission = useAtomNow(reminderPermissionAtom);
  const sheet = useSheet();
  const attempt = useAttempt();

  const leadRow = (setting: LeadSetting, icon: IconName): ReactNode => (
    <SettingRow
      icon={icon}
      title={LEAD_SETTINGS[setting].title}
      subtitle={describeLeads(user[setting])}
      onPress={() =>
        sheet.open(<LeadTimesSheet setting={setting} leads={user[setting]} />)
      }
    />
  );

  return (
    <Section title="Reminders">
      <View style={layout.padded}>
        {permission === 'denied' && (
          <Banner
            tone="warning"
            icon="notifications-off-outline"
            message="Reminders are off, because this app may not show notifications. The dashboard still lists what is pending."
            action={{
              label: 'Turn on',
              onPress: () => attempt(() => Linking.openSettings()),
            }}
          />
        )}
        {permission === 'unavailable' && (
          <Banner
            tone="muted"
            icon="phone-portrait-outline"
            message="A browser shows no reminders, but your calendar can remind you of shoots."
          />
        )}
      </View>
      {leadRow('reminderLeads', 'alarm-outline')}
      {leadRow('dueReminderLeads', 'hourglass-outline')}
      <SettingRow
        icon="calendar-outline"
        title="Shoots in your calendar"
        subtitle="Apple, Google or Outlook"
        onPress={() => sheet.open(<CalendarFeedSheet />)}
      />
    </Section>
  );
}
