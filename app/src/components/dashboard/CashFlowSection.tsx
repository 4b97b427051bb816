import {
  bestAndWorst,
  cashFlow,
  type CashFlowStep,
} from '@pbm/shared/views/dashboard/cashFlow';
import type { DayRange, Period } from '@pbm/shared/helpers/dates/period';
import {
  formatMonth,
  formatShortDay,
} from '@pbm/shared/helpers/dates/formatDate';
import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { useMoney } from '@/hooks/useMoney';
import { useToday } from '@/hooks/useToday';
import { FIRST_WEEKDAY } from '@/platform/calendar';
import { View } from '@/platform/primitives';
import type { Studio } from '@/sync/Studio';
import { Amount } from '../ui/Amount';
import { FigureRow } from '../ui/FigureRow';
import { Column, Row } from '../ui/layout';
import { Section } from '../ui/Section';
import { optionsOf, Segments } from '../ui/Segments';
import { CashFlowBars } from './CashFlowBars';
import { useCashRecords } from './useCashRecords';

interface Props {
  studio: Studio;
  period: Period;
  range: DayRange;
}

const STEPS = optionsOf<CashFlowStep>({ week: 'By week', month: 'By month' });

function wordsFor(
  step: CashFlowStep,
  { from, to }: DayRange,
): { label: string; name: string } {
  if (step === 'month') {
    return { label: dayjs(from).format('MMM'), name: formatMonth(from) };
  }
  const label = formatShortDay(from);
  return {
    label,
    name: from === to ? label : `${label} to ${formatShortDay(to)}`,
  };
}

export function CashFlowSection({ studio, period, range }: Props): ReactNode {
  const cash = useCashRecords(studio, range);
  const { format } = useMoney();
  const today = useToday();
  const [chosenStep, setStep] = useState<CashFlowStep>('month');
  const [asFigures, setAsFigures] = useState(false);
  if (cash.payments.length + cash.expenses.length === 0) {
    return (
      <Section
        title="Cash flow"
        empty={`No payments or expenses in this ${period}.`}
      />
    );
  }

  const step = period === 'month' ? 'week' : chosenStep;
  const bars = cashFlow(cash, range, step, FIRST_WEEKDAY).map((bar) => ({
    ...bar,
    ...wordsFor(step, bar),
  }));
  const extremes = bestAndWorst(bars, today);
  const spoken = bars.map(({ name, net }) => `${name}: ${format(net)}`);
  return (
    <Section
      title="Cash flow"
      action={{
        label: asFigures ? 'Show chart' : 'Show figures',
        onPress: () => setAsFigures(!asFigures),
      }}
    >
      <Column padded gap="sm">
        {period !== 'month' && (
          <Segments
            label="Cash flow"
            options={STEPS}
            value={step}
            onChange={setStep}
          />
        )}
        {asFigures ? (
          bars.map(({ name, net }) => (
            <FigureRow key={name} label={name} value={net} small />
          ))
        ) : (
          <View
            accessible
            role="img"
            aria-label={`Cash flow by ${step}. ${spoken.join('; ')}`}
          >
            <CashFlowBars bars={bars} />
          </View>
        )}
        {extremes && (
          <Row wrap style={{ justifyContent: 'space-between' }}>
            <Amount
              prefix={`Best ${step}`}
              value={extremes.best}
              variant="caption"
            />
            <Amount
              prefix={`Worst ${step}`}
              value={extremes.worst}
              variant="caption"
            />
          </Row>
        )}
      </Column>
    </Section>
  );
}
