import { periodRange } from '@pbm/shared/helpers/dates/period';
import type { Day } from '@pbm/shared/helpers/dates/day';
import { formatMonth } from '@pbm/shared/helpers/dates/formatDate';
import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSheet } from '@/hooks/useSheet';
import { View } from '@/platform/primitives';
import { SPACE } from '@/theme/tokens';
import { Button } from '../ui/Button';
import { Row } from '../ui/layout';
import { Sheet } from '../ui/Sheet';
import { Stepper } from './Stepper';

interface Props {
  /** A day of the month that is in view. */
  shown: Day;
  onPick: (firstDay: Day) => void;
}

export function MonthSheet({ shown, onPick }: Props): ReactNode {
  const { close } = useSheet();
  const [years, setYears] = useState(0);
  const january = periodRange('year', shown, years).from;
  const months = Array.from(
    { length: 12 },
    (_, index) => periodRange('month', january, index).from,
  );
  return (
    <Sheet title="Go to a month">
      <View style={styles.year}>
        <Stepper
          title={january.slice(0, 4)}
          unit="year"
          onStep={(steps) => setYears(years + steps)}
        />
      </View>
      <Row wrap>
        {months.map((month) => (
          <View key={month} style={styles.month}>
            <Button
              small
              kind={
                month === periodRange('month', shown).from
                  ? 'primary'
                  : 'secondary'
              }
              label={dayjs(month).format('MMM')}
              spoken={formatMonth(month)}
              onPress={() => {
                close();
                onPick(month);
              }}
            />
          </View>
        ))}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  year: { marginHorizontal: -SPACE.md },
  month: { flexBasis: '28%', flexGrow: 1 },
});
