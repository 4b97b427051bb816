import { formatDay } from '../../helpers/dates/formatDate';
import { toDecimal, type Milli } from '../../helpers/money/amount';
import { DOCUMENT_STATUS_LABELS } from '../../model/records/labels';
import type { BillingDocument, DocumentLine } from '../../model/records/types';
import type { RecordSource } from '../../model/requests/write';
import type { Difference, LineFacts } from './ChangeLine';
import { differenceOf, pairItems, type Pair } from './differences';
import { lastStatusOf } from './lastStatus';
import { amountText, documentSubject } from './subjects';

type Money = (amount: Milli) => string;
type Versions = [before: BillingDocument, after: BillingDocument];

function lineDifferences(pair: Pair<DocumentLine>, money: Money): Difference[] {
  const [was, is] = pair;
  const item = { item: (is ?? was)?.description };
  if (!was || !is) {
    const sums = pair.map((line) => line && money(line.qty * line.unitPrice));
    return differenceOf('line', 'amount', sums, item);
  }
  const prices = [was.unitPrice, is.unitPrice].map(money);
  return [
    ...differenceOf('wording', 'words', [was.description, is.description]),
    ...differenceOf('contents', 'words', [was.contents, is.contents], item),
    ...differenceOf('quantity', 'text', [was.qty, is.qty].map(String), item),
    ...differenceOf('price', 'amount', prices, item),
  ];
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
  [
    issued?.invoiceHeading,
    orderTitle,
    issued?.businessName,
    issued?.businessAddress,
    issued?.taxId,
  ]
    .filter(Boolean)
    .join(', ');

/** What a client who holds the first would see changed in the second. */
function paperDifferences(versions: Versions, money: Money): Difference[] {
  const [was, is] = versions;
  const due = is.kind === 'invoice' ? 'due date' : 'valid-until date';
  const lines = pairItems(was.lines, is.lines, (line) => line.description);
  return [
    ...differenceOf('total', 'amount', [was.total, is.total].map(money)),
    ...lines.flatMap((pair) => lineDifferences(pair, money)),
    ...differenceOf(
      'discount',
      'amount',
      [was.discount, is.discount].map(money),
    ),
    ...differenceOf('tax', 'text', versions.map(taxTerms)),
    ...differenceOf('issue date', 'day', [was.issueDate, is.issueDate]),
    ...differenceOf(due, 'day', [was.dueDate, is.dueDate]),
    ...instalmentDifferences(versions, money),
    ...differenceOf('payer', 'words', [was.billTo.name, is.billTo.name]),
    ...differenceOf('address', 'words', [
      was.billTo.address,
      is.billTo.address,
    ]),
    ...differenceOf('tax number', 'words', [was.billTo.taxId, is.billTo.taxId]),
    ...differenceOf('reference', 'words', [was.reference, is.reference]),
    ...differenceOf('notes', 'words', [was.notes, is.notes]),
    ...differenceOf('terms', 'words', [was.terms, is.terms]),
    ...(was.issued
      ? differenceOf('heading', 'words', versions.map(issuedDetails))
      : []),
  ];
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
  if (!after)
    return before.number
      ? [{ ...subject, kind: 'deleted', differences: lastStatusOf(before) }]
      : [];

  const versions: Versions = [before, after];
  const statuses = versions.map(({ status }) => DOCUMENT_STATUS_LABELS[status]);
  const differences = [
    ...(isAnswered(after) ? differenceOf('status', 'text', statuses) : []),
    ...(before.sentAt || before.status !== 'draft'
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
