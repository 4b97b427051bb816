import { compareText } from '@pbm/shared/helpers/dates/day';
import { formatDay } from '@pbm/shared/helpers/dates/formatDate';
import {
  customerStatement,
  type Period,
} from '@pbm/shared/views/history/customerStatement';
import { standingByDate } from '@pbm/shared/views/history/standingLines';
import { statementPaper } from '@pbm/shared/views/papers/statementPaper';
import { useState, type ReactNode } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useAttempt } from '@/hooks/useAttempt';
import { useMoney } from '@/hooks/useMoney';
import { useSharePaper } from '@/hooks/useSharePaper';
import { useSheet } from '@/hooks/useSheet';
import { useStudio } from '@/hooks/useStudio';
import { useToday } from '@/hooks/useToday';
import { SPACE } from '@/theme/tokens';
import { LetterheadHint } from '../documents/LetterheadHint';
import { DateField } from '../forms/DateField';
import { FieldRow } from '../forms/FieldFrame';
import { PickerField } from '../forms/PickerField';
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
  orderId: firstOrderId = '',
}: {
  customerId: string;
  /** The order that it opens on. Left out, it covers them all. */
  orderId?: string;
}): ReactNode {
  const studio = useStudio();
  const today = useToday();
  const { format } = useMoney();
  const sheet = useSheet();
  const attempt = useAttempt();
  const sharePaper = useSharePaper();
  const year = Number(today.slice(0, 4));
  const [span, setSpan] = useState<keyof typeof SPANS>('all');
  const form = useForm({
    defaultValues: { from: `${year}-01-01`, to: today, orderId: firstOrderId },
  });
  const { from, to, orderId } = useWatch({ control: form.control });

  const period: Period = {
    all: {},
    thisYear: wholeYear(year),
    lastYear: wholeYear(year - 1),
    custom: { from: from || undefined, to: to || undefined },
  }[span];
  const backwards = Boolean(
    period.from && period.to && period.to < period.from,
  );
  const scope = { ...period, orderId: orderId || undefined };
  const records = studio.recordsOf(customerId);
  const statement = customerStatement(records, scope, studio.user);
  const orders = [...records.orders]
    .sort((a, b) => compareText(b.date, a.date))
    .map(({ id, title, date }) => ({
      value: id,
      label: title,
      detail: formatDay(date),
    }));
  const { unsent } = studio.totalsOf(customerId, today);
  const customer = studio.get('customers', customerId);

  async function share(): Promise<void> {
    if (!customer) return;
    // It waits for no number: a client who asks what they owe gets an answer with no signal.
    await sharePaper(
      [],
      (context, latest) =>
        statementPaper(context, customer, latest.recordsOf(customerId), scope),
      { subject: 'statement', recordId: scope.orderId ?? customerId },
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
      <FormProvider {...form}>
        {span === 'custom' && (
          <FieldRow>
            <DateField name="from" label="From" basis={150} />
            <DateField name="to" label="To" basis={150} />
          </FieldRow>
        )}
        {(orders.length > 1 || firstOrderId !== '') && (
          <PickerField
            name="orderId"
            label="Covers"
            options={[{ value: '', label: 'All orders' }, ...orders]}
          />
        )}
      </FormProvider>
      {backwards ? (
        <Banner
          alert
          tone="danger"
          message="The last day cannot be before the first."
        />
      ) : (
        <Column gap="xs">
          {period.from && (
            <FigureRow label="Brought forward" value={statement.opening} />
          )}
          <FigureRow label="Closing balance" value={statement.closing} strong />
          <ThemedText
            variant="small"
            color="muted"
            style={{ marginTop: SPACE.sm }}
          >
            As of today
          </ThemedText>
          {standingByDate(statement.standing, today).map((line) => (
            <FigureRow
              key={line.label}
              label={line.label}
              value={line.amount}
              strong={line.strong}
            />
          ))}
        </Column>
      )}
      {unsent > 0 && (
        <Banner
          tone="warning"
          message={`${format(unsent)} is in drafts, which a statement shows as still to invoice, unless their order is only an enquiry.`}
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
