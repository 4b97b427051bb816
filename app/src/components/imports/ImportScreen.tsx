import type { ImportChoices } from '@pbm/shared/model/imports/ImportReport';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useKeepAwake } from '@/platform/keepAwake';
import { ActionBar } from '../ui/ActionBar';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Column, layout, Row } from '../ui/layout';
import { ProgressBar } from '../ui/ProgressBar';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScrollScreen } from '../ui/ScrollScreen';
import { ThemedText } from '../ui/ThemedText';
import { FileReading } from './FileReading';
import { addsAnything, ImportSummary } from './ImportSummary';
import { isQuestion, QUESTIONS } from './importWords';
import { PastImports } from './PastImports';
import { useImport, type Preview, type Progress } from './useImport';

function Working({ step, fraction }: Progress): ReactNode {
  useKeepAwake();
  return (
    <Column gap="xs">
      <ThemedText variant="small">{step}…</ThemedText>
      <ProgressBar label="Import" fraction={fraction} />
    </Column>
  );
}

interface PreviewProps {
  preview: Preview;
  onChoose: (choices: ImportChoices) => void;
}

function FilePreview({ preview, onChoose }: PreviewProps): ReactNode {
  const { file, report, refusal, choices } = preview;
  const isAsked = refusal?.code === 'choice_needed';
  const field = refusal?.field;
  return (
    <>
      <Column padded gap="sm">
        <ThemedText color="muted">{file.name}</ThemedText>
        {refusal && (
          <Banner
            alert
            tone={isAsked ? 'warning' : 'danger'}
            message={refusal.message}
          />
        )}
        {isQuestion(field) &&
          QUESTIONS[field].options.map(({ value, label }) => (
            <Button
              key={value}
              kind="secondary"
              label={label}
              onPress={() => onChoose({ [field]: value })}
            />
          ))}
      </Column>
      {report && <ImportSummary report={report} />}
      {preview.layout && (
        <FileReading
          layout={preview.layout}
          choices={{ ...choices, kind: report?.kind ?? choices.kind }}
          onChoose={onChoose}
        />
      )}
    </>
  );
}

export function ImportScreen(): ReactNode {
  const {
    preview,
    done,
    nextSheet,
    progress,
    chooseFile,
    choose,
    confirm,
    reset,
  } = useImport();
  return (
    <>
      <ScreenHeader title="Import" />
      {/* A new reading starts at the top, where its totals or its question are. */}
      <ScrollScreen
        key={JSON.stringify([preview?.file.name, preview?.choices])}
      >
        {preview && (
          <FilePreview
            preview={preview}
            onChoose={progress ? () => undefined : choose}
          />
        )}
        {done && <ImportSummary report={done} />}
        {nextSheet && !progress && (
          <Column padded>
            <Button
              kind="secondary"
              label={`Go on to the sheet “${nextSheet.name}”`}
              onPress={nextSheet.open}
            />
          </Column>
        )}
        {!preview && !done && (
          <EmptyState
            icon="cloud-upload-outline"
            title="Bring your history"
            message="Choose a CSV or Excel file of customers, invoices, payments or opening balances, from another product or your own spreadsheet. If you have several, take them in that order. You see a preview first."
          />
        )}
        {!preview && <PastImports key={done?.id} onUndone={reset} />}
      </ScrollScreen>
      <ActionBar>
        {progress ? (
          <Working {...progress} />
        ) : (
          <Row wrap style={layout.content}>
            <Button
              grow
              kind={preview || done ? 'secondary' : 'primary'}
              label={preview || done ? 'Choose another file' : 'Choose a file'}
              onPress={chooseFile}
            />
            {preview?.report && addsAnything(preview.report) && (
              <Button grow label="Import" onPress={confirm} />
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
