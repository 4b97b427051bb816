import { BLANK_BOOKINGS } from '@pbm/shared/model/imports/columnMeanings';
import { toCsv } from '@pbm/shared/views/export/toCsv';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useAttempt } from '@/hooks/useAttempt';
import { useMoney } from '@/hooks/useMoney';
import { useKeepAwake } from '@/platform/keepAwake';
import { shareCsv } from '@/platform/shareFile';
import { ActionBar } from '../ui/ActionBar';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Column, layout, Row } from '../ui/layout';
import { ProgressBar } from '../ui/ProgressBar';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScrollScreen } from '../ui/ScrollScreen';
import { ThemedText } from '../ui/ThemedText';
import { FilePreview } from './FilePreview';
import { ImportSummary } from './ImportSummary';
import { PastImports } from './PastImports';
import { useImport, type Progress } from './useImport';

function Working({ step, fraction }: Progress): ReactNode {
  useKeepAwake();
  return (
    <Column gap="xs">
      <ThemedText variant="small">{step}…</ThemedText>
      <ProgressBar label="Import" fraction={fraction} />
    </Column>
  );
}

function Welcome(): ReactNode {
  const attempt = useAttempt();
  const { currency } = useMoney();
  const shareBlank = (): Promise<unknown> =>
    shareCsv('Bookings', toCsv(BLANK_BOOKINGS, [], currency));
  return (
    <Column padded>
      <EmptyState
        icon="cloud-upload-outline"
        title="Bring your history"
        message="Choose a CSV or Excel file of customers, bookings, invoices, payments or opening balances, from another product or your own spreadsheet. If you have several, take them in that order. You see a preview first."
      />
      <Button
        kind="plain"
        label="Get a blank sheet of bookings"
        onPress={() => attempt(shareBlank)}
      />
      <Button
        kind="plain"
        label="Match a bank statement"
        onPress={() => router.push('/bank')}
      />
    </Column>
  );
}

export function ImportScreen(): ReactNode {
  const { reading, progress, chooseFile, choose, confirm, reset } = useImport();
  const { answers = {}, ...howItIsRead } = reading?.choices ?? {};
  const { customers = [], questions = [] } = reading?.reply ?? {};
  const done = reading?.reply?.id ? reading.reply : undefined;
  const nextSheet = done?.sheets.find(
    (name) => !reading?.sheetsDone.includes(name),
  );
  const hasWork = customers.length + Object.keys(answers).length > 0;
  return (
    <>
      <ScreenHeader title="Import" />
      {/* A new reading starts at the top, where its questions and totals are. */}
      <ScrollScreen
        key={JSON.stringify([reading?.file.name, howItIsRead, done?.id])}
      >
        {!reading && <Welcome />}
        {reading && !done && (
          <FilePreview reading={reading} onChoose={choose} />
        )}
        {nextSheet && (
          <Column padded>
            <Button
              kind="secondary"
              label={`Go on to the sheet “${nextSheet}”`}
              onPress={() => choose({ sheet: nextSheet })}
            />
          </Column>
        )}
        {done && <ImportSummary report={done} />}
        {(!reading || done) && <PastImports onUndone={reset} />}
      </ScrollScreen>
      <ActionBar>
        {progress ? (
          <Working {...progress} />
        ) : (
          <Row wrap style={layout.content}>
            <Button
              grow
              kind={reading ? 'secondary' : 'primary'}
              label={reading ? 'Choose another file' : 'Choose a file'}
              onPress={chooseFile}
            />
            {reading?.reply && howItIsRead.kind && !done && hasWork && (
              <Button
                grow
                label={questions.length > 0 ? 'Import the rest' : 'Import'}
                // Half down and half later look alike, so this one is never left to a default.
                disabled={questions.some(({ id }) => id === 'counted')}
                onPress={confirm}
              />
            )}
            {done && (
              <Button
                grow
                label="See customers"
                onPress={() => router.dismissTo('/customers')}
              />
            )}
          </Row>
        )}
      </ActionBar>
    </>
  );
}
