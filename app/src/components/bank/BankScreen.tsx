import { joinDetails } from '@pbm/shared/helpers/joinDetails';
import type { BankChoices } from '@pbm/shared/model/imports/BankStatement';
import { ENCODING_LABELS } from '@pbm/shared/model/imports/FileChoices';
import type { ReactNode } from 'react';
import { isQuestion, QUESTIONS } from '../imports/importWords';
import { ActionBar } from '../ui/ActionBar';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Column } from '../ui/layout';
import { PickerButton } from '../ui/PickerButton';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScrollScreen } from '../ui/ScrollScreen';
import { optionsOf } from '../ui/Segments';
import { ThemedText } from '../ui/ThemedText';
import { StatementRows } from './StatementRows';
import { useStatement, type Reading } from './useStatement';

interface Props {
  reading: Reading;
  onChoose: (choices: BankChoices) => void;
}

function Question({ reading: { refusal, asked }, onChoose }: Props): ReactNode {
  if (!refusal) return null;
  const { field = '', code, message } = refusal;
  const answers = isQuestion(field)
    ? QUESTIONS[field].options
    : asked?.options?.map(({ id, text }) => ({ value: id, label: text }));
  return (
    <Column padded gap="sm">
      <Banner
        alert
        tone={code === 'choice_needed' ? 'warning' : 'danger'}
        message={message}
      />
      {asked?.examples?.map((cells, at) => (
        <ThemedText key={at} variant="small">
          {joinDetails(...cells)}
        </ThemedText>
      ))}
      {answers?.map(({ value, label }) => (
        <Button
          key={value}
          kind="secondary"
          label={label}
          onPress={() => onChoose({ [field]: value })}
        />
      ))}
    </Column>
  );
}

function Corrections({
  reading: { reply, choices },
  onChoose,
}: Props): ReactNode {
  return (
    <Column padded gap="xs">
      {choices.moneyIn && (
        <Button
          kind="plain"
          label="This is not the money in"
          onPress={() => onChoose({ moneyIn: undefined })}
        />
      )}
      {reply?.sheets
        .filter((sheet) => sheet !== reply.sheet)
        .map((sheet) => (
          <Button
            key={sheet}
            kind="plain"
            label={`Read the sheet “${sheet}”`}
            onPress={() => onChoose({ sheet })}
          />
        ))}
      {reply?.encoding && (
        <PickerButton
          kind="plain"
          label="Names look wrong"
          picker={() => ({
            title: 'The file’s letters',
            options: optionsOf(ENCODING_LABELS),
            value: reply.encoding ?? undefined,
            onPick: (encoding) => onChoose({ encoding }),
          })}
        />
      )}
    </Column>
  );
}

export function BankScreen(): ReactNode {
  const { reading, chooseFile, choose } = useStatement();
  const read = reading === 'under way' ? null : reading;
  return (
    <>
      <ScreenHeader title="Bank statement" />
      {read?.reply ? (
        <StatementRows
          statement={read.reply}
          footer={<Corrections reading={read} onChoose={choose} />}
          onChooseFile={chooseFile}
        />
      ) : (
        <>
          <ScrollScreen>
            {read ? (
              <Question reading={read} onChoose={choose} />
            ) : (
              <EmptyState
                icon="business-outline"
                title="See who has paid"
                message="Download a statement from your bank as CSV or Excel, and choose it here. Only the payments that you tick are recorded, and the file is not kept."
              />
            )}
          </ScrollScreen>
          <ActionBar>
            <Button
              kind={read ? 'secondary' : 'primary'}
              label={read ? 'Choose another file' : 'Choose a file'}
              busy={reading === 'under way'}
              onPress={chooseFile}
            />
          </ActionBar>
        </>
      )}
    </>
  );
}
