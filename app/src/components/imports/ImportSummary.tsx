import { toCsv } from '@pbm/shared/views/export/toCsv';
import { parseDecimal } from '@pbm/shared/helpers/money/amount';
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
import { describeCreated } from './importWords';
import type { Report } from './sendImport';

const ROWS_SHOWN = 30;

const amount = (text: string): number => parseDecimal(text) ?? 0;

export const addsAnything = (report: Report): boolean =>
  describeCreated(report) !== '' ||
  report.completedCustomers > 0 ||
  amount(report.totals.billed) !== 0;

function headline(report: Report): string {
  const completed =
    report.completedCustomers > 0 &&
    `details for ${countOf(report.completedCustomers, 'customer')}`;
  const parts = [describeCreated(report), completed].filter(Boolean).join(', ');
  if (!addsAnything(report)) return 'Nothing new to add';
  return `${report.id ? 'Added' : 'This adds'} ${parts || 'to invoices that are here'}`;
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
      action={
        skipped.length > ROWS_SHOWN
          ? { label: 'Share them all', onPress: () => attempt(share) }
          : undefined
      }
    >
      {skipped.slice(0, ROWS_SHOWN).map(({ row, reason }) => (
        <ListRow key={row} title={`Row ${row}`} subtitle={reason} />
      ))}
    </Section>
  );
}

/** What an import adds, or has added: its counts, its totals, and what it leaves out. */
export function ImportSummary({ report }: { report: Report }): ReactNode {
  const { totals, created, notices, skipped } = report;
  const held = amount(totals.held);
  return (
    <>
      <Column padded gap="sm">
        <ThemedText role="heading" variant="heading">
          {headline(report)}
        </ThemedText>
        {created.invoices + created.payments > 0 && (
          <TotalsPanel
            label="Outstanding"
            value={amount(totals.outstanding)}
            progress={{
              billed: amount(totals.billed),
              paid: amount(totals.paid),
            }}
            figures={held === 0 ? [] : [{ label: 'Held', value: held }]}
          />
        )}
        {report.kind === 'payments' && addsAnything(report) && (
          <ThemedText variant="small" color="muted">
            These are the changes to your totals. A payment that an imported
            invoice already counts as paid only gets its date.
          </ThemedText>
        )}
        {notices.map((notice) => (
          <Banner key={notice} tone="warning" message={notice} />
        ))}
      </Column>
      {skipped.length > 0 && <LeftOutRows report={report} />}
    </>
  );
}
