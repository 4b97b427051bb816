import type { Period } from '@pbm/shared/helpers/dates/period';
import { router } from 'expo-router';
import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsAllRead } from '@/hooks/useIsAllRead';
import { useStudio } from '@/hooks/useStudio';
import { View } from '@/platform/primitives';
import { useIsWide } from '@/platform/useIsWide';
import { SPACE, WIDE_CONTENT_WIDTH } from '@/theme/tokens';
import { taxReceived } from '../books/taxReceived';
import { Stepper } from '../calendar/Stepper';
import { SettingRow } from '../settings/SettingRow';
import { Column, layout } from '../ui/layout';
import { ScrollScreen } from '../ui/ScrollScreen';
import { optionsOf, Segments } from '../ui/Segments';
import { BookingCounts } from './BookingCounts';
import { CashFlowSection } from './CashFlowSection';
import { FirstServicePrompt } from './FirstServicePrompt';
import { MoneyTiles } from './MoneyTiles';
import { PendingSection } from './PendingSection';
import { usePeriod } from './usePeriod';

const PERIODS = optionsOf<Period>({
  month: 'Month',
  quarter: 'Quarter',
  year: 'Year',
});

export function DashboardScreen(): ReactNode {
  const studio = useStudio();
  const { period, range, name, choose, step } = usePeriod();
  const isWide = useIsWide();
  // The tiles come from stored sums. What goes through every record follows, and never blocks a tap on parsing.
  const isRead = useIsAllRead();
  const isNew =
    studio.all('catalog').length === 0 &&
    (isRead
      ? studio.all('orders').length === 0
      : studio.outstanding().total === 0 &&
        studio.all('customers').length === 0);
  const settled = useDeferredValue(studio);
  const tax = isRead ? taxReceived(settled, range) : 0;
  const pending = isRead && <PendingSection studio={settled} />;
  return (
    <ScrollScreen maxWidth={isWide ? WIDE_CONTENT_WIDTH : undefined}>
      {isNew && <FirstServicePrompt />}
      <View style={styles.columns}>
        <Column style={layout.fill}>
          <View>
            <View style={layout.padded}>
              <Segments
                label="Period"
                options={PERIODS}
                value={period}
                onChange={choose}
              />
            </View>
            <Stepper title={name} unit={period} onStep={step} />
            <MoneyTiles studio={studio} range={range} tax={tax} />
          </View>
          {!isWide && pending}
          {isRead && (
            <>
              <CashFlowSection studio={studio} period={period} range={range} />
              <BookingCounts orders={settled.all('orders')} />
              <SettingRow
                icon="book-outline"
                title="Books"
                subtitle="Invoices, tax, money received and debts, for any dates"
                onPress={() => router.push('/dashboard/books')}
              />
            </>
          )}
        </Column>
        {isWide && <View style={layout.fill}>{pending}</View>}
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: SPACE.md },
});
