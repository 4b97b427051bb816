import type { Period } from '@pbm/shared/dashboard/period';
import { router } from 'expo-router';
import { useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAfterPaint } from '@/hooks/useAfterPaint';
import { useStudio } from '@/hooks/useStudio';
import { taxReceived } from '../books/taxReceived';
import { Stepper } from '../calendar/Stepper';
import { SettingRow } from '../settings/SettingRow';
import { layout } from '../ui/layout';
import { ScrollScreen } from '../ui/ScrollScreen';
import { optionsOf, Segments } from '../ui/Segments';
import { BookingCounts } from './BookingCounts';
import { CashFlowSection } from './CashFlowSection';
import { FirstServicePrompt } from './FirstServicePrompt';
import { MoneyTiles } from './MoneyTiles';
import { PendingSection } from './PendingSection';
import { useCashRecords } from './useCashRecords';
import { usePeriod } from './usePeriod';

const PERIODS = optionsOf<Period>({
  month: 'Month',
  quarter: 'Quarter',
  year: 'Year',
});

export function DashboardScreen(): ReactNode {
  const studio = useStudio();
  const { period, range, name, choose, step } = usePeriod();
  const cash = useCashRecords(studio, range);
  // The tiles are drawn first, without waiting for the lists under them.
  const painted = useAfterPaint();
  // Orders are looked at last, since that reads every one of them from storage.
  const isNew =
    studio.all('catalog').length === 0 &&
    (studio.all('customers').length === 0 ||
      (painted && studio.all('orders').length === 0));
  const settled = useDeferredValue(studio);
  const tax = painted ? taxReceived(studio, range) : 0;
  return (
    <ScrollScreen>
      {isNew && <FirstServicePrompt />}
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
        <MoneyTiles studio={studio} cash={cash} tax={tax} />
      </View>
      {painted && (
        <>
          <PendingSection studio={settled} />
          <CashFlowSection cash={cash} period={period} range={range} />
          <BookingCounts orders={settled.all('orders')} />
          <SettingRow
            icon="book-outline"
            title="Books"
            subtitle="Invoices, tax, money received and debts, for any dates"
            onPress={() => router.push('/dashboard/books')}
          />
        </>
      )}
    </ScrollScreen>
  );
}
