import {
  MEANING_LABELS,
  type Meaning,
} from '@pbm/shared/model/imports/columnMeanings';
import type {
  FileLayout,
  ImportChoices,
} from '@pbm/shared/model/imports/ImportReport';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { SettingRow } from '../settings/SettingRow';
import { ListRow } from '../ui/ListRow';
import { Picker } from '../ui/Picker';
import { Section } from '../ui/Section';
import { optionsOf } from '../ui/Segments';
import { ThemedText } from '../ui/ThemedText';
import { QUESTIONS, type Question } from './importWords';

interface Props {
  layout: FileLayout;
  /** What was chosen, and what the file was taken to list. */
  choices: ImportChoices;
  onChoose: (choices: ImportChoices) => void;
}

type Picking = Omit<ComponentProps<typeof Picker>, 'onClose'>;

const UNUSED = 'unused';
const COLUMN_LABELS = { [UNUSED]: 'Not used', ...MEANING_LABELS };

/** How a file was understood, with each part open to correction. */
export function FileReading({ layout, choices, onChoose }: Props): ReactNode {
  const [picking, setPicking] = useState<Picking | null>(null);
  const { columns, samples, sheets, sheet } = layout;

  const settings: Picking[] = (Object.keys(QUESTIONS) as Question[]).flatMap(
    (name) =>
      choices[name]
        ? {
            ...QUESTIONS[name],
            value: choices[name],
            onPick: (value: string) => onChoose({ [name]: value }),
          }
        : [],
  );
  if (sheet && sheets.length > 1) {
    settings.unshift({
      title: 'Sheet',
      options: sheets.map((name) => ({ value: name, label: name })),
      value: sheet,
      onPick: (value) =>
        onChoose({ sheet: value, columns: {}, kind: undefined }),
    });
  }

  function pickMeaning(heading: string): void {
    setPicking({
      title: `What is “${heading}”?`,
      options: optionsOf(COLUMN_LABELS),
      value: columns[heading] ?? UNUSED,
      onPick: (value) =>
        onChoose({
          columns: {
            ...choices.columns,
            [heading]: value === UNUSED ? null : (value as Meaning),
          },
        }),
    });
  }

  return (
    <Section title="How it is read" hint="Tap to correct">
      {settings.map((setting) => (
        <SettingRow
          key={setting.title}
          title={setting.title}
          subtitle={
            setting.options.find(({ value }) => value === setting.value)?.label
          }
          onPress={() => setPicking(setting)}
        />
      ))}
      {Object.entries(columns)
        .filter(([heading]) => samples[heading])
        .map(([heading, meaning]) => (
          <ListRow
            key={heading}
            title={heading}
            subtitle={samples[heading]}
            trailing={
              <ThemedText
                variant="small"
                strong={meaning !== null}
                color={meaning ? 'brand' : 'muted'}
              >
                {COLUMN_LABELS[meaning ?? UNUSED]}
              </ThemedText>
            }
            onPress={() => pickMeaning(heading)}
          />
        ))}
      {picking && <Picker {...picking} onClose={() => setPicking(null)} />}
    </Section>
  );
}
