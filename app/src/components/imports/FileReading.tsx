import {
  MEANING_LABELS,
  type Meaning,
} from '@pbm/shared/model/imports/columnMeanings';
import { ENCODING_LABELS } from '@pbm/shared/model/imports/FileChoices';
import {
  DEFAULT_SHOOT_TIME,
  type FileLayout,
  type ImportChoices,
} from '@pbm/shared/model/imports/ImportReport';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { SettingRow } from '../settings/SettingRow';
import { ListRow } from '../ui/ListRow';
import { Picker } from '../ui/Picker';
import { Section } from '../ui/Section';
import { optionsOf } from '../ui/Segments';
import { ThemedText } from '../ui/ThemedText';
import { KIND_LABELS, QUESTIONS, type Question } from './importWords';

interface Props {
  layout: FileLayout;
  choices: ImportChoices;
  onChoose: (choices: ImportChoices) => void;
}

type Picking = Omit<ComponentProps<typeof Picker>, 'onClose'>;

const UNUSED = 'unused';
const COLUMN_LABELS = { [UNUSED]: 'Not used', ...MEANING_LABELS };

const HALF_HOURS = Array.from({ length: 36 }, (_, at) => {
  const time = `${6 + Math.floor(at / 2)}:${at % 2 ? '30' : '00'}`.padStart(
    5,
    '0',
  );
  return { value: time, label: time };
});

/** How a file was understood, with each part open to correction. */
export function FileReading({ layout, choices, onChoose }: Props): ReactNode {
  const [picking, setPicking] = useState<Picking | null>(null);
  const { columns, samples, sheets, sheet, encoding } = layout;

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
      onPick: (value) => onChoose({ sheet: value }),
    });
  }

  if (choices.kind === 'bookings') {
    settings.push({
      title: 'Shoots without a time start at',
      options: HALF_HOURS,
      value: choices.shootTime ?? DEFAULT_SHOOT_TIME,
      onPick: (shootTime) => onChoose({ shootTime }),
    });
  }
  if (encoding && choices.kind) {
    settings.push({
      title: 'Encoding, if names look wrong',
      options: optionsOf(ENCODING_LABELS),
      value: encoding,
      onPick: (value) => onChoose({ encoding: value }),
    });
  }
  if (settings.length === 0 && !choices.kind) return null;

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
      {choices.kind && (
        <SettingRow
          title="The file lists"
          subtitle={KIND_LABELS[choices.kind]}
          onPress={() => onChoose({ kind: undefined, answers: {} })}
        />
      )}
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
        .filter(([heading]) => choices.kind && samples[heading])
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
