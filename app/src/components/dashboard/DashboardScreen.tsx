import type { Period } from '@pbm/shared/dashboard/period';
import { useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStudio } from '@/hooks/useStudio';
import type { Studio } from '@/sync/Studio';
import { Stepper } from '../calendar/Stepper';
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
  const isNew =
    studio.all('catalog').length + studio.all('orders').length === 0;
  // The tiles are drawn first, without waiting for the lists under them.
  const settled = useDeferredValue<Studio | null>(studio, null);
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
        <MoneyTiles studio={studio} cash={cash} />
      </View>
      {settled && (
        <>
          <PendingSection studio={settled} />
          <CashFlowSection cash={cash} period={period} range={range} />
          <BookingCounts orders={settled.all('orders')} />
        </>
      )}
    </ScrollScreen>
  );
}
