import { countOf } from '@pbm/shared/helpers/countOf';
import { groupBy } from '@pbm/shared/helpers/groupBy';
import type { ImportQuestion } from '@pbm/shared/model/imports/ImportReport';
import type { ReactNode } from 'react';
import { View } from '@/platform/primitives';
import { Column } from '../ui/layout';
import { RadioRow } from '../ui/RadioRow';
import { Section } from '../ui/Section';
import { ThemedText } from '../ui/ThemedText';
import { FirstFew } from './FirstFew';

type Answers = Record<string, string>;

interface Props {
  questions: ImportQuestion[];
  answers: Answers;
  onAnswer: (answers: Answers) => void;
}

const SORT_TITLES: Partial<Answers> = {
  customer: 'The same customer?',
  payment: 'The same payment?',
  changed: 'Changed since',
  job: 'The same job?',
  number: 'Unknown invoices',
  repeat: 'Repeated rows',
  status: 'Unknown statuses',
};

/** What only the user knows, with questions of one sort together. */
export function ImportQuestions({
  questions,
  answers,
  onAnswer,
}: Props): ReactNode {
  function drawQuestion({
    id,
    rows,
    text,
    options,
  }: ImportQuestion): ReactNode {
    const [question, ...sides] = text.split('\n');
    const where =
      rows.length === 1 ? `Row ${rows[0]}` : countOf(rows.length, 'row');
    return (
      <View key={id} role="radiogroup" aria-label={question}>
        <ThemedText strong>{question}</ThemedText>
        <ThemedText variant="small" color="muted">
          {[where, ...sides].join('\n')}
        </ThemedText>
        {options.map((option) => (
          <RadioRow
            key={option.id}
            title={option.text}
            subtitle=""
            checked={answers[id] === option.id}
            onPress={() => onAnswer({ ...answers, [id]: option.id })}
          />
        ))}
      </View>
    );
  }

  const sorts = groupBy(questions, ({ id }) => id.split(':')[0] ?? '');
  return Array.from(sorts, ([sort, own]) => {
    const open = own.filter(({ id }) => !answers[id]);
    const likeliest = open.map(
      ({ id, options }) => [id, options[0]?.id ?? ''] as const,
    );
    const forAll = {
      label: 'The same for all',
      spoken: 'The same for all: the first choice of each',
      onPress: () => onAnswer({ ...answers, ...Object.fromEntries(likeliest) }),
    };
    return (
      <Section
        key={sort}
        title={SORT_TITLES[sort] ?? 'About this file'}
        action={open.length > 1 ? forAll : undefined}
      >
        <Column padded gap="md">
          {open.length > 1 && (
            <ThemedText variant="small" color="muted">
              “The same for all” takes the first choice of these {open.length}.
            </ThemedText>
          )}
          <FirstFew rows={own}>{drawQuestion}</FirstFew>
        </Column>
      </Section>
    );
  });
}
