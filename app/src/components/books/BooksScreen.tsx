import { AGE_LABELS, AGES } from '@pbm/shared/views/books/agedDebts';
import {
  LIST_TITLES,
  bookListCsv,
  type BookList,
} from '@pbm/shared/views/books/bookLists';
import { booksFor, bookTotals } from '@pbm/shared/views/books/books';
import { bookRecords } from '@pbm/shared/views/books/BookRecords';
import { correctionsOf } from '@pbm/shared/views/books/corrections';
import type { TaxedSum } from '@pbm/shared/views/books/salesEntries';
import type { DayRange } from '@pbm/shared/helpers/dates/period';
import { localDay } from '@pbm/shared/helpers/dates/day';
import { formatDay } from '@pbm/shared/helpers/dates/formatDate';
import { sumBy, type Milli } from '@pbm/shared/helpers/money/amount';
import {
  amountHeld,
  amountPaid,
  amountTipped,
} from '@pbm/shared/rules/payments/rowFigures';
import type { Payment } from '@pbm/shared/model/records/types';
import type { ReactNode } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useAttempt } from '@/hooks/useAttempt';
import { useMoney } from '@/hooks/useMoney';
import { useStudio } from '@/hooks/useStudio';
import { useToday } from '@/hooks/useToday';
import { shareCsv } from '@/platform/shareFile';
import { ChangeRow } from '../activity/ChangeRow';
import { usePeriod } from '../dashboard/usePeriod';
import { DateField } from '../forms/DateField';
import { FieldRow } from '../forms/FieldFrame';
import { Banner } from '../ui/Banner';
import { FigureRow } from '../ui/FigureRow';
import { FirstRowsFirst } from '../ui/FirstRowsFirst';
import { Column, layout } from '../ui/layout';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScrollScreen } from '../ui/ScrollScreen';
import { Section } from '../ui/Section';
import { ThemedText } from '../ui/ThemedText';

type Figure = [label: string, value: Milli, strong?: boolean];

function BookSections({ range }: { range: DayRange }): ReactNode {
  const studio = useStudio();
  const today = useToday();
  const { digits } = useMoney();
  const attempt = useAttempt();
  const { taxName } = studio.user;
  const terms = { digits, dayOf: localDay };
  const books = booksFor(bookRecords(studio), range, terms);
  const { invoiced, credited, received, expenses, aged, held } =
    bookTotals(books);
  const corrections = correctionsOf(studio, range, terms);

  const taxed = ({ net, tax, total }: TaxedSum): Figure[] => [
    ['Net', net],
    [taxName, tax],
    ['Total', total, true],
  ];
  const part = (label: string, of: (row: Payment) => Milli): Figure => [
    label,
    sumBy(books.money, ({ row }) => of(row)),
  ];
  const apart = [
    part('Change in held money', amountHeld),
    part('Tips', amountTipped),
  ];

  const section = (
    list: BookList,
    figures: Figure[],
    hint?: string,
  ): ReactNode => (
    <Section
      title={LIST_TITLES[list]}
      action={{
        label: 'CSV',
        spoken: `Share ${LIST_TITLES[list].toLowerCase()} as CSV`,
        icon: 'share-outline',
        onPress: () =>
          attempt(() =>
            shareCsv(
              `${LIST_TITLES[list]} ${range.from} to ${range.to}`,
              bookListCsv(list, books, studio),
            ),
          ),
      }}
    >
      <Column gap="xs" padded testID={`books-${list}`}>
        {hint && (
          <ThemedText variant="small" color="muted">
            {hint}
          </ThemedText>
        )}
        {figures.map(([label, value, strong], place) => (
          <FigureRow key={place} label={label} value={value} strong={strong} />
        ))}
      </Column>
    </Section>
  );

  return (
    <>
      {corrections.length > 0 && (
        <Section title="Corrected since">
          <ThemedText variant="small" color="muted" style={layout.padded}>
            These were changed after the period ended. The figures below include
            them.
          </ThemedText>
          <FirstRowsFirst rows={corrections}>
            {(line) => <ChangeRow key={line.id} line={line} withYear />}
          </FirstRowsFirst>
        </Section>
      )}
      {section('invoices', taxed(invoiced))}
      {section('credits', taxed(credited))}
      {section('money', [
        part('On invoices', amountPaid),
        ...apart.filter(([, value]) => value !== 0),
        ['Total', received.total, true],
        [`${taxName} received`, received.tax],
      ])}
      {section('expenses', [['Total', expenses, true]])}
      {section(
        'debts',
        [
          ...AGES.map((age): Figure => [AGE_LABELS[age], aged[age]]),
          ['Total', sumBy(AGES, (age) => aged[age]), true],
          ['Held', held],
          [
            'Debt less held',
            sumBy(books.debtors, (each) => each.lessHeld),
            true,
          ],
        ],
        range.to > today
          ? `On ${formatDay(range.to)}, if nothing more is paid`
          : `On ${formatDay(range.to)}`,
      )}
    </>
  );
}

export function BooksScreen(): ReactNode {
  const { range } = usePeriod();
  const today = useToday();
  // Debts are aged at the last day, so the running period stops at today.
  const isRunning = range.from <= today && today < range.to;
  const form = useForm({
    defaultValues: { from: range.from, to: isRunning ? today : range.to },
  });
  const { from, to } = useWatch({ control: form.control });
  return (
    <ScrollScreen>
      <ScreenHeader title="Books" />
      <Column padded>
        <FormProvider {...form}>
          <FieldRow>
            <DateField name="from" label="From" basis={130} />
            <DateField name="to" label="To" basis={130} />
          </FieldRow>
        </FormProvider>
        {!(from && to && from <= to) && (
          <Banner
            alert
            tone="danger"
            message="Choose a first day, and a last day that is not before it."
          />
        )}
      </Column>
      {from && to && from <= to ? <BookSections range={{ from, to }} /> : null}
    </ScrollScreen>
  );
}
