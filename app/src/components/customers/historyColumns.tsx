import { ledgerColumns } from '@pbm/shared/views/history/ledgerColumns';
import type { TimelineEntry } from '@pbm/shared/views/history/joinTransfers';
import type { Milli } from '@pbm/shared/helpers/money/amount';
import type { MoneyFormatter } from '@pbm/shared/helpers/money/formatMoney';
import type { ReactNode } from 'react';
import { View } from '@/platform/primitives';
import { Amount } from '../ui/Amount';
import type { TableColumns } from '../ui/Table';
import type { ThemedTextProps } from '../ui/ThemedText';

const FIGURES = ['Billed', 'Received', 'Balance'];
const NARROWEST = 84;
// Of a digit in the small size, with a little to spare.
const CHARACTER_WIDTH = 8.5;

/** Columns that hold this history's longest amount on one line. */
export function historyColumns(
  history: readonly TimelineEntry[],
  format: MoneyFormatter,
): TableColumns {
  let largest = 0;
  for (const { change, balance } of history)
    largest = Math.max(largest, Math.abs(change), Math.abs(balance));
  const needed = format(-largest).length * CHARACTER_WIDTH;
  return { figures: FIGURES, figureWidth: Math.max(NARROWEST, needed) };
}

/** An entry under Billed, Received and Balance. Each cell names its column, since a row is read as one button. */
export function historyCells(
  entry: TimelineEntry,
  format: MoneyFormatter,
): ReactNode[] {
  const { billed, paid } = ledgerColumns(entry);
  const cell = (
    name: string,
    value: Milli,
    look?: ThemedTextProps,
  ): ReactNode => (
    <View role="group" aria-label={`${name} ${format(value)}`}>
      <Amount value={value} variant="small" {...look} />
    </View>
  );
  return [
    billed !== 0 && cell('Billed', billed),
    paid !== 0 &&
      cell('Received', paid, { color: paid > 0 ? 'success' : 'text' }),
    cell('Balance', entry.balance, { strong: true }),
  ];
}
