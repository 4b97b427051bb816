import { compareText } from '@pbm/shared/helpers/dates/day';
import {
  customerStatement,
  type Period,
} from '@pbm/shared/views/history/customerStatement';
import { standingByDate } from '@pbm/shared/views/history/standingLines';
import { countOf } from '@pbm/shared/helpers/countOf';
import { openInvoicesOf } from '@pbm/shared/rules/documents/openInvoicesOf';
import { documentPaper } from '@pbm/shared/views/papers/documentPaper';
import { statementPaper } from '@pbm/shared/views/papers/statementPaper';
import { useState, type ReactNode } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useMoney } from '@/hooks/useMoney';
import { numbersOf, usePapers, type PaperJob } from '@/hooks/usePapers';
import { useSheet } from '@/hooks/useSheet';
import { useStudio } from '@/hooks/useStudio';
import { useToday } from '@/hooks/useToday';
import { SPACE } from '@/theme/tokens';
import { customerFile } from '../documents/customerFile';
import { LetterheadHint } from '../documents/LetterheadHint';
import { DateField } from '../forms/DateField';
import { FieldRow } from '../forms/FieldFrame';
import { PickerField } from '../forms/PickerField';
import { orderOption } from '../orders/orderRecords';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Checkbox } from '../ui/Checkbox';
import { FigureRow } from '../ui/FigureRow';
import { Column, Row } from '../ui/layout';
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
  const papers = usePapers();
  const [takesInvoices, setTakesInvoices] = useState(false);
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
    .map(orderOption);
  const { unsent } = studio.totalsOf(customerId, today);
  const theirOwn = studio.get('customers', customerId)
    ? openInvoicesOf(customerFile(studio, customerId))
    : [];
  const invoices = theirOwn.filter(
    (invoice) => !orderId || invoice.orderId === orderId,
  );
  const takenAlong = takesInvoices ? invoices : [];

  const job: PaperJob = {
    make(context, latest) {
      const file = customerFile(latest, customerId);
      return [
        statementPaper(context, file.customer, file, scope),
        ...takenAlong.map((invoice) =>
          documentPaper(
            context,
            latest.get('documents', invoice.id) ?? invoice,
            file,
          ),
        ),
      ];
    },
    // Alone, it waits for no number: a client who asks what they owe gets an answer with no signal.
    waitsFor: numbersOf(takenAlong),
    logged: { subject: 'statement', recordId: scope.orderId ?? customerId },
    onShared: sheet.close,
    endsWithSheet: true,
  };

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
      {invoices.length > 0 && (
        <Checkbox
          label={`Add the ${countOf(invoices.length, 'open invoice')} billed to them`}
          checked={takesInvoices}
          onChange={setTakesInvoices}
        />
      )}
      <Row wrap>
        <Button
          kind="secondary"
          label="Print"
          icon="print-outline"
          disabled={backwards}
          onPress={() => papers.print(job)}
        />
        <Button
          grow
          label="Share statement"
          icon="share-outline"
          disabled={backwards}
          onPress={() => papers.share(job)}
        />
      </Row>
    </Sheet>
  );
}
