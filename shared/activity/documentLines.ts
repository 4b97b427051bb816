import { formatDay } from '../dates/formatDate';
import { toDecimal, type Milli } from '../money/amount';
import { DOCUMENT_STATUS_LABELS } from '../records/labels';
import type { BillingDocument, DocumentLine } from '../records/types';
import type { RecordSource } from '../writes/write';
import type { Difference, LineFacts } from './ChangeLine';
import { differenceOf, pairItems, type Pair } from './differences';
import { amountText, documentSubject } from './subjects';

type Money = (amount: Milli) => string;
type Versions = [before: BillingDocument, after: BillingDocument];

function lineDifferences(pair: Pair<DocumentLine>, money: Money): Difference[] {
  const [before, after] = pair;
  const item = { item: (after ?? before)?.description };
  if (!before || !after) {
    const sums = pair.map((line) => line && money(line.qty * line.unitPrice));
    return differenceOf('line', 'amount', sums, item);
  }
  const both = (read: (line: DocumentLine) => string): string[] =>
    [before, after].map(read);
  return [
    differenceOf(
      'wording',
      'words',
      both((line) => line.description),
    ),
    differenceOf(
      'contents',
      'words',
      both((line) => line.contents),
      item,
    ),
    differenceOf(
      'quantity',
      'text',
      both((line) => `${line.qty}`),
      item,
    ),
    differenceOf(
      'price',
      'amount',
      both((line) => money(line.unitPrice)),
      item,
    ),
  ].flat();
}

function instalmentDifferences(
  [before, after]: Versions,
  money: Money,
): Difference[] {
  const pairs = pairItems(
    before.instalments,
    after.instalments,
    (each) => each.dueDate,
  );
  return pairs.flatMap((pair) => {
    const [was, is] = pair;
    const days = pair.flatMap((each) => each?.dueDate ?? []);
    const amounts = pair.map((each) => each && money(each.amount));
    const label = `instalment due ${formatDay(days.at(-1) ?? '')}`;
    return [
      ...(was && is ? differenceOf('instalment', 'day', days) : []),
      ...differenceOf(label, 'amount', amounts),
    ];
  });
}

const taxTerms = ({ taxRate, taxIncluded }: BillingDocument): string =>
  `${toDecimal(taxRate, 0)}%${taxIncluded ? ' included' : ''}`;

/** The details that a refresh takes afresh. */
const issuedDetails = ({ issued, orderTitle }: BillingDocument): string =>
  [orderTitle, issued?.businessName, issued?.businessAddress, issued?.taxId]
    .filter(Boolean)
    .join(', ');

/** What a client who holds the first would see changed in the second. */
function paperDifferences(versions: Versions, money: Money): Difference[] {
  const [before, after] = versions;
  const both = (
    read: (each: BillingDocument) => string | null,
  ): (string | null)[] => versions.map(read);
  const due = after.kind === 'invoice' ? 'due date' : 'valid-until date';
  const shoots = (
    read: (shoot: { startsAt: string; location: string }) => string,
  ): (string | null)[] =>
    both(({ issued }) => (issued?.shoots[0] ? read(issued.shoots[0]) : null));
  return [
    differenceOf(
      'total',
      'amount',
      both(({ total }) => money(total)),
    ),
    ...pairItems(before.lines, after.lines, (line) => line.description).map(
      (pair) => lineDifferences(pair, money),
    ),
    differenceOf(
      'discount',
      'amount',
      both(({ discount }) => money(discount)),
    ),
    differenceOf('tax', 'text', both(taxTerms)),
    differenceOf(
      'issue date',
      'day',
      both(({ issueDate }) => issueDate),
    ),
    differenceOf(
      due,
      'day',
      both(({ dueDate }) => dueDate),
    ),
    instalmentDifferences(versions, money),
    differenceOf(
      'payer',
      'words',
      both(({ billTo }) => billTo.name),
    ),
    differenceOf(
      'address',
      'words',
      both(({ billTo }) => billTo.address),
    ),
    differenceOf(
      'notes',
      'words',
      both(({ notes }) => notes),
    ),
    ...(before.issued
      ? [
          differenceOf('heading', 'words', both(issuedDetails)),
          differenceOf(
            'shoot',
            'instant',
            shoots(({ startsAt }) => startsAt),
          ),
          differenceOf(
            'place',
            'words',
            shoots(({ location }) => location),
          ),
        ]
      : []),
  ].flat();
}

const isAnswered = ({ status }: BillingDocument): boolean =>
  status === 'accepted' || status === 'declined';

/** The lines that a write to a document leaves. A draft is the owner's own, so editing one leaves none. */
export function documentLines(
  source: RecordSource,
  before: BillingDocument,
  after: BillingDocument | null,
): LineFacts[] {
  const subject = documentSubject(source, after ?? before);
  // A draft gets its number from the backend, which then makes the line.
  if (!after) return before.number ? [{ ...subject, kind: 'deleted' }] : [];

  const versions: Versions = [before, after];
  const statuses = versions.map(({ status }) => DOCUMENT_STATUS_LABELS[status]);
  const differences = [
    ...(isAnswered(after) ? differenceOf('status', 'text', statuses) : []),
    ...(before.sentAt || isAnswered(before)
      ? paperDifferences(versions, (amount) => amountText(source, amount))
      : []),
  ];
  const lines: LineFacts[] = [];
  if (differences.length > 0)
    lines.push({ ...subject, kind: 'edited', differences });
  if (after.status === 'void' && before.status !== 'void')
    lines.push({ ...subject, kind: 'voided' });
  return lines;
}
