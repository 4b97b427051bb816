import type {
  FileLayout,
  ImportChoices,
} from '@pbm/shared/model/imports/ImportReport';
import type { ReactNode } from 'react';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Column } from '../ui/layout';
import { ThemedText } from '../ui/ThemedText';
import { FileReading } from './FileReading';
import { ImportQuestions } from './ImportQuestions';
import { ImportSummary } from './ImportSummary';
import { isQuestion, QUESTIONS } from './importWords';
import { KindQuestion } from './KindQuestion';
import type { Reading } from './useImport';

interface Props {
  reading: Reading;
  onChoose: (choices: ImportChoices) => void;
}

/** A file before it is imported: its kind first, then its questions, what it adds and how it is read. */
export function FilePreview({ reading, onChoose }: Props): ReactNode {
  const { file, reply, refusal, asked, choices, questions } = reading;
  const layout = reply ?? (asked?.columns && (asked as FileLayout));
  const asksKind = layout && !choices.kind;
  const field = refusal?.field;
  return (
    <>
      <Column padded gap="sm">
        <ThemedText color="muted">{file.name}</ThemedText>
        {refusal && (!asksKind || field === 'kind') && (
          <Banner
            alert
            tone={refusal.code === 'choice_needed' ? 'warning' : 'danger'}
            message={refusal.message}
          />
        )}
        {!asksKind &&
          isQuestion(field) &&
          QUESTIONS[field].options.map(({ value, label }) => (
            <Button
              key={value}
              kind="secondary"
              label={label}
              onPress={() => onChoose({ [field]: value })}
            />
          ))}
      </Column>
      {asksKind ? (
        <KindQuestion
          file={file}
          looksLike={layout.looksLike}
          onChoose={(kind) => onChoose({ kind })}
        />
      ) : (
        <>
          <ImportQuestions
            questions={questions}
            answers={choices.answers ?? {}}
            onAnswer={(answers) => onChoose({ answers })}
          />
          {reply && <ImportSummary report={reply} />}
        </>
      )}
      {layout && (
        <FileReading layout={layout} choices={choices} onChoose={onChoose} />
      )}
    </>
  );
}
