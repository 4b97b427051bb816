import { formatRate } from '@pbm/shared/helpers/money/formatMoney';
import { joinDetails } from '@pbm/shared/helpers/joinDetails';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useSheet } from '@/hooks/useSheet';
import { useStudio } from '@/hooks/useStudio';
import { LOCALE } from '@/platform/locale';
import { ScrollScreen } from '../ui/ScrollScreen';
import { Section } from '../ui/Section';
import { AccountSettings } from './AccountSettings';
import { SettingRow } from './SettingRow';
import { MoneySheet } from './MoneySheet';
import { NumbersSetting } from './NumbersSetting';
import { ReminderSettings } from './ReminderSettings';
import { ThemeSwitch } from './ThemeSwitch';

export function SettingsScreen(): ReactNode {
  const sheet = useSheet();
  const { user } = useStudio();
  return (
    <ScrollScreen>
      <Section title="Business">
        <SettingRow
          icon="storefront-outline"
          title="Business details"
          subtitle={user.businessName || 'Name, logo, address and terms'}
          onPress={() => router.push('/settings/business')}
        />
        <SettingRow
          icon="card-outline"
          title="How to pay"
          subtitle="The link and QR code on your invoices"
          onPress={() => router.push('/settings/pay')}
        />
        <SettingRow
          icon="pricetags-outline"
          title="Catalogue"
          subtitle="Services, deliverables and packages"
          onPress={() => router.push('/catalog')}
        />
        <SettingRow
          icon="cash-outline"
          title="Currency and tax"
          subtitle={joinDetails(
            user.currency,
            `${formatRate(user.defaultTaxRate, LOCALE)} tax`,
            user.pricesIncludeTax && 'Included in prices',
          )}
          onPress={() => sheet.open(<MoneySheet />)}
        />
        <NumbersSetting />
      </Section>
      <Section title="Theme">
        <ThemeSwitch user={user} />
      </Section>
      <ReminderSettings user={user} />
      <AccountSettings email={user.email} />
    </ScrollScreen>
  );
}
