import { toCsv } from '@pbm/shared/views/export/toCsv';
import { countOf } from '@pbm/shared/helpers/countOf';
import type { ReactNode } from 'react';
import { useAttempt } from '@/hooks/useAttempt';
import { useMoney } from '@/hooks/useMoney';
import { shareCsv } from '@/platform/shareFile';
import { Banner } from '../ui/Banner';
import { Column } from '../ui/layout';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { ThemedText } from '../ui/ThemedText';
import { TotalsPanel } from '../ui/TotalsPanel';
import { CustomerChanges } from './CustomerChanges';
import { FirstFew } from './FirstFew';
import { amountOf, describeCreated, type Report } from './importWords';

function headline(report: Report): string {
  const completed =
    report.completedCustomers > 0 &&
    `details for ${countOf(report.completedCustomers, 'customer')}`;
  const parts = [describeCreated(report), completed].filter(Boolean).join(', ');
  if (parts) return `${report.id ? 'Added' : 'This adds'} ${parts}`;
  if (report.customers.length > 0)
    return `${report.id ? 'Updated' : 'This updates'} what is here`;
  return report.questions.length > 0
    ? 'Nothing to add until you answer'
    : 'Nothing new to add';
}

function LeftOutRows({ report: { skipped } }: { report: Report }): ReactNode {
  const attempt = useAttempt();
  const { currency } = useMoney();
  const share = (): Promise<void> =>
    shareCsv(
      'Rows left out',
      toCsv(
        ['Row', 'Reason'],
        skipped.map(({ row, reason }) => [`Row ${row}`, reason]),
        currency,
      ),
    );
  return (
    <Section
      title={`${countOf(skipped.length, 'row')} left out`}
      action={{ label: 'Share the list', onPress: () => attempt(share) }}
    >
      <FirstFew rows={skipped}>
        {({ row, reason }) => (
          <ListRow key={row} title={`Row ${row}`} subtitle={reason} />
        )}
      </FirstFew>
    </Section>
  );
}

/** What an import adds, or has added: its counts, its totals, and what it leaves out. */
export function ImportSummary({ report }: { report: Report }): ReactNode {
  const { totals, customers, notices, skipped } = report;
  const hasMoney = Object.values(totals).some(amountOf);
  const held = amountOf(totals.held);
  return (
    <>
      <Column padded gap="sm">
        <ThemedText role="heading" variant="heading">
          {headline(report)}
        </ThemedText>
        {hasMoney && (
          <TotalsPanel
            label="Outstanding"
            value={amountOf(totals.outstanding)}
            progress={{
              billed: amountOf(totals.billed),
              paid: amountOf(totals.paid),
            }}
            figures={held === 0 ? [] : [{ label: 'Held', value: held }]}
          />
        )}
        {hasMoney && customers.some(({ before }) => before) && (
          <ThemedText variant="small" color="muted">
            These are the changes to your totals.
          </ThemedText>
        )}
        {report.matchesTotalRow && (
          <Banner
            tone="success"
            icon="checkmark-circle-outline"
            message="The rows add up to the file’s own total."
          />
        )}
        {notices.map((notice) => (
          <Banner key={notice} tone="warning" message={notice} />
        ))}
      </Column>
      <CustomerChanges customers={customers} />
      {skipped.length > 0 && <LeftOutRows report={report} />}
    </>
  );
}
