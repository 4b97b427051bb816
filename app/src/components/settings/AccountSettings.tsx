import { formatInstant } from '@pbm/shared/helpers/dates/formatDate';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useSession } from '@/hooks/useSession';
import { useSheet } from '@/hooks/useSheet';
import { useSignOut } from '@/hooks/useSignOut';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { LOCALE } from '@/platform/locale';
import { ExportSetting } from '../books/ExportSetting';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { AddPhoneSheet } from './AddPhoneSheet';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { DevicesSheet } from './DevicesSheet';
import { ServerAddressSheet } from './ServerAddressSheet';
import { SettingRow } from './SettingRow';

export function AccountSettings({ email }: { email: string }): ReactNode {
  const { lastSyncedAt } = useSyncStatus();
  const { serverUrl } = useSession();
  const sheet = useSheet();
  const signOut = useSignOut();
  return (
    <>
      <Section title="Devices">
        <SettingRow
          icon="qr-code-outline"
          title="Add a phone"
          onPress={() => sheet.open(<AddPhoneSheet />)}
        />
        <SettingRow
          icon="phone-portrait-outline"
          title="Signed-in devices"
          onPress={() => sheet.open(<DevicesSheet />)}
        />
        <SettingRow
          icon="sync-outline"
          title="Sync"
          subtitle={
            lastSyncedAt
              ? `Last synced ${formatInstant(lastSyncedAt, LOCALE)}`
              : 'Not synced yet'
          }
          onPress={() => router.push('/sync')}
        />
        <SettingRow
          icon="server-outline"
          title="Server address"
          subtitle={serverUrl}
          onPress={() => sheet.open(<ServerAddressSheet />)}
        />
      </Section>
      <Section title="Account">
        <ExportSetting />
        <ListRow
          icon="log-out-outline"
          title="Sign out"
          subtitle={email}
          onPress={signOut}
        />
        <ListRow
          icon="trash-outline"
          tone="danger"
          title="Delete account"
          onPress={() => sheet.open(<DeleteAccountSheet />)}
        />
      </Section>
    </>
  );
}
