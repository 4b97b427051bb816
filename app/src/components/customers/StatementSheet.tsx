import {
  customerStatement,
  type Period,
} from '@pbm/shared/history/customerStatement';
import { statementPaper } from '@pbm/shared/papers/statementPaper';
import { countOf } from '@pbm/shared/text/countOf';
import { useState, type ReactNode } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useAttempt } from '@/hooks/useAttempt';
import { useMoney } from '@/hooks/useMoney';
import { useSharePaper } from '@/hooks/useSharePaper';
import { useSheet } from '@/hooks/useSheet';
import { useStudio } from '@/hooks/useStudio';
import { useToday } from '@/hooks/useToday';
import { LetterheadHint } from '../documents/LetterheadHint';
import { DateField } from '../forms/DateField';
import { FieldRow } from '../forms/FieldFrame';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { FigureRow } from '../ui/FigureRow';
import { Column } from '../ui/layout';
import { optionsOf, Segments } from '../ui/Segments';
import { Sheet } from '../ui/Sheet';
import { ThemedText } from '../ui/ThemedText';

const SPANS = {
  all: 'All time',
  thisYear: 'This year',
  lastYear: 'Last year',
  custom: 'Dates',
};

const wholeYear = (year: number): Period => ({
  from: `${year}-01-01`,
  to: `${year}-12-31`,
});

export function StatementSheet({
  customerId,
}: {
  customerId: string;
}): ReactNode {
  const studio = useStudio();
  const today = useToday();
  const { format } = useMoney();
  const sheet = useSheet();
  const attempt = useAttempt();
  const sharePaper = useSharePaper();
  const year = Number(today.slice(0, 4));
  const [span, setSpan] = useState<keyof typeof SPANS>('all');
  const dates = useForm({
    defaultValues: { from: `${year}-01-01`, to: today },
  });
  const { from, to } = useWatch({ control: dates.control });

  const period: Period = {
    all: {},
    thisYear: wholeYear(year),
    lastYear: wholeYear(year - 1),
    custom: { from: from || undefined, to: to || undefined },
  }[span];
  const backwards = Boolean(
    period.from && period.to && period.to < period.from,
  );
  const { opening, entries, closing } = customerStatement(
    studio.recordsOf(customerId),
    period,
  );
  const { unsent } = studio.totalsOf(customerId, today);
  const customer = studio.get('customers', customerId);

  async function share(): Promise<void> {
    if (!customer) return;
    // It waits for no number: a client who asks what they owe gets an answer with no signal.
    await sharePaper([], (context, latest) =>
      statementPaper(
        context,
        customer,
        customerStatement(latest.recordsOf(customerId), period),
        period,
      ),
    );
    sheet.close();
  }

  return (
    <Sheet title="Statement">
      <Segments
        role="radio"
        label="Period"
        options={optionsOf(SPANS)}
        value={span}
        onChange={setSpan}
      />
      {span === 'custom' && (
        <FormProvider {...dates}>
          <FieldRow>
            <DateField name="from" label="From" basis={150} />
            <DateField name="to" label="To" basis={150} />
          </FieldRow>
        </FormProvider>
      )}
      {backwards ? (
        <Banner
          alert
          tone="danger"
          message="The last day cannot be before the first."
        />
      ) : (
        <Column gap="xs">
          <FigureRow label="Opening balance" value={opening} />
          <ThemedText color="muted">
            {countOf(entries.length, 'line')} of invoices and payments
          </ThemedText>
          <FigureRow label="Closing balance" value={closing} strong />
        </Column>
      )}
      {unsent > 0 && (
        <Banner
          tone="warning"
          message={`${format(unsent)} is in drafts, which a statement leaves out.`}
        />
      )}
      <LetterheadHint studio={studio} />
      <Button
        label="Share statement"
        icon="share-outline"
        disabled={backwards}
        onPress={() => attempt(share)}
      />
    </Sheet>
  );
}
