import type { Day } from '../../helpers/dates/day';
import type { DayRange } from '../../helpers/dates/period';
import { PAYMENT_KINDS } from '../../model/records/kinds';
import { DOCUMENT_STATUS_LABELS } from '../../model/records/labels';
import { newLine, type ChangeLine } from '../../writes/activity/ChangeLine';
import { differenceOf } from '../../writes/activity/differences';
import { documentSubject } from '../../writes/activity/subjects';
import { readableLines } from '../history/readableLines';
import { voidedOn, type BookSource, type BookTerms } from './BookRecords';

// The labels of the differences that can move a figure. A new address or due date cannot.
const MOVES_A_FIGURE = /^(total|tax|issue date|amount.*|moved|kind|date)$/;

function movesAFigure({ kind, subject, differences }: ChangeLine): boolean {
  const isMoney = [...PAYMENT_KINDS, 'expense'].includes(subject);
  if (kind === 'deleted') return isMoney;
  return (
    kind === 'edited' &&
    (isMoney || subject === 'invoice') &&
    differences.some(({ label }) => MOVES_A_FIGURE.test(label))
  );
}

/** The record's date, and where the line changed that, the other one too. */
const daysOf = ({ date, differences }: ChangeLine): (string | null)[] => [
  date,
  ...differences.flatMap(({ label, from, to }) =>
    label === 'date' || label === 'issue date' ? [from, to] : [],
  ),
];

/** A draft of the period that was sent after its end adds to it. Sending stores no line, so one is made here. */
function draftsSentLate(
  source: BookSource,
  lastDay: Day,
  { dayOf }: BookTerms,
): ChangeLine[] {
  const { draft, sent } = DOCUMENT_STATUS_LABELS;
  const differences = differenceOf('status', 'text', [draft, sent]);
  return source.all('documents').flatMap((each) => {
    const { id, kind, issueDate, createdAt, sentAt } = each;
    if (
      kind !== 'invoice' ||
      issueDate > lastDay ||
      !sentAt ||
      sentAt < lastDay
    )
      return [];
    if (dayOf(sentAt) <= lastDay || dayOf(createdAt) > lastDay) return [];
    const facts = { ...documentSubject(source, each), differences };
    return newLine(
      { ...facts, kind: 'edited' },
      id,
      sentAt,
      source.user.currency,
    );
  });
}

/** The change lines that have corrected a period since it ended, oldest first. */
export function correctionsOf(
  source: BookSource,
  { from, to }: DayRange,
  terms: BookTerms,
): ChangeLine[] {
  // A voiding takes payments off its invoice, but the books keep them there until that day.
  function isPartOfVoiding(line: ChangeLine): boolean {
    const id = line.formerDocumentId ?? line.documentId;
    const invoice = source.get('documents', id ?? '');
    return (
      line.subject === 'payment' &&
      invoice?.paidBeforeVoid.some(({ date }) => date === line.date) === true &&
      voidedOn(invoice, terms) === terms.dayOf(line.createdAt)
    );
  }
  return readableLines(
    source
      .all('activity')
      .filter((line) => movesAFigure(line) && terms.dayOf(line.createdAt) > to)
      .concat(draftsSentLate(source, to, terms)),
    (line) =>
      daysOf(line).some((day) => day && day >= from && day <= to) &&
      !isPartOfVoiding(line),
  );
}
