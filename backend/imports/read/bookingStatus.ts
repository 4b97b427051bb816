import type { CellReader, Reading } from './CellReader';
import type { BookingEntry } from './entries';
import type { EntryRow } from './entryRows';
import { askStatus } from './rowStatus';
import { readJobStatus, readStatus } from './words';

export const statusWords = (cells: CellReader, row: EntryRow): string[] => [
  cells.text(row, 'status'),
  cells.text(row, 'secondStatus'),
];

export const unbookedAs = (
  cells: CellReader,
  row: EntryRow,
): 'cancelled' | 'enquiry' | undefined =>
  (['cancelled', 'enquiry'] as const).find((status) =>
    statusWords(cells, row).map(readJobStatus).includes(status),
  );

export function readStanding(
  { cells, findings }: Reading,
  row: EntryRow,
  hasMoney: boolean,
): BookingEntry['status'] | 'paid' {
  if (
    !cells.has(
      'status',
      'deposit',
      'depositPaid',
      'paid',
      'balance',
      'balancePaid',
    )
  ) {
    return findings.ask({
      id: 'booked',
      rows: [row.number],
      lines: [
        'Are these jobs booked?',
        'No column gives a status or a deposit.',
      ],
      options: [
        ['booked', 'They are bookings'],
        ['enquiry', 'They are enquiries'],
      ],
    });
  }
  const words = statusWords(cells, row);
  const unbooked = unbookedAs(cells, row);
  if (unbooked) return unbooked;
  if (/^booked/i.test(cells.heading('status')))
    return cells.flag(row, 'status') === false ? 'enquiry' : 'booked';
  if (words.map(readStatus).includes('paid')) return 'paid';
  const [word] = words;
  if (!word || hasMoney || readJobStatus(word) || readStatus(word))
    return 'booked';
  return askStatus(findings, row, word, [
    ['booked', 'Booked'],
    ['paid', 'Paid in full'],
    ['enquiry', 'An enquiry'],
    ['cancelled', 'Cancelled'],
  ]);
}
