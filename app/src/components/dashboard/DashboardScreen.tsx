import type { Period } from '@pbm/shared/dashboard/period';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStudio } from '@/hooks/useStudio';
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
  return (
    <ScrollScreen>
      {studio.all('catalog').length === 0 && <FirstServicePrompt />}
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
      <CashFlowSection cash={cash} period={period} range={range} />
      <BookingCounts orders={studio.all('orders')} />
      <PendingSection studio={studio} />
    </ScrollScreen>
  );
}
