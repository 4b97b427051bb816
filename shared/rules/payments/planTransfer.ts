import { invalid, Refusal } from '../../helpers/errors/Refusal';
import { sumBy } from '../../helpers/money/amount';
import type { MoneyFormatter } from '../../helpers/money/formatMoney';
import type { PaymentMethod } from '../../model/records/kinds';
import { CREATE_BODIES } from '../../model/requests/bodies';
import { parseInput } from '../../helpers/input/parseInput';
import type { RecordEdit } from '../../model/requests/RecordEdit';
import type { EditContext } from './rowEdits';
import {
  AS_RECORDED,
  EARLIEST_DUE,
  sharesOnVoid,
  splitTransfer,
  type SplitChoice,
} from './splitTransfer';
import { transferEdits } from './transferEdits';

/** What a client sent, as a request body would give it. */
export interface SentBody {
  customerId: string;
  amount: string;
  date: string;
  method: PaymentMethod;
  reference?: string;
  paidBy?: string;
}

/** The edits of one save that records or corrects a transfer. It refuses an excess that has nowhere to go. */
export function planTransfer(
  body: SentBody,
  choice: SplitChoice,
  context: EditContext & { format: MoneyFormatter },
): RecordEdit[] {
  const { customerId, method } = body;
  const {
    amount,
    date,
    reference = null,
    paidBy = null,
  } = parseInput(CREATE_BODIES.payments, body);
  const { to, unpaid, stored = [], excessTo } = choice;
  const { shares, excess } = splitTransfer(amount, choice);

  const onVoid = sumBy(sharesOnVoid(choice), (share) => share.amount);
  if (amount < onVoid) {
    throw invalid(
      'amount',
      `This cannot go below the ${context.format(onVoid)} that is on a void invoice.`,
    );
  }
  const isSpread = to === EARLIEST_DUE || to === AS_RECORDED;
  const isMissed = isSpread
    ? shares.length === 0
    : !shares.some((share) => share.to === to);
  if (isMissed && !excessTo) {
    throw invalid('amount', 'This invoice was settled on another device.');
  }
  if (excess > 0) {
    const detail = context.format(amount - excess);
    throw unpaid.length > 1
      ? invalid(
          'amount',
          `That is more than the ${detail} outstanding on these invoices.`,
        )
      : new Refusal('payment_too_large', { field: 'amount', detail });
  }
  return transferEdits(
    { customerId, shares, date, method, reference, paidBy },
    stored,
    context,
  );
}
