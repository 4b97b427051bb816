import type { Day } from '../../helpers/dates/day';
import { formatDay } from '../../helpers/dates/formatDate';
import {
  dueLabel,
  dueState,
  invoiceDues,
} from '../../rules/documents/invoiceDues';
import type { PartDetails } from '../../rules/documents/paperDetails';
import { sumBy, type Milli } from '../../helpers/money/amount';
import type { MoneyFormatter } from '../../helpers/money/formatMoney';
import type { BillingDocument, Payment } from '../../model/records/types';
import { joinDetails } from '../../helpers/joinDetails';
import type { PaperPanel } from './PaperContent';

/** Where a part invoice stands in its order's price. */
export function wholeOrderPanel(
  { bought, agreed, earlier }: PartDetails,
  total: Milli,
  money: MoneyFormatter,
): PaperPanel {
  const toCome = agreed - sumBy(earlier, (each) => each.total) - total;
  return {
    heading: 'Your order',
    text: bought,
    sums: [
      { label: 'Agreed total', value: money(agreed) },
      ...earlier.map((each) => ({
        label: `${each.number ?? 'Invoice'}, ${formatDay(each.issueDate)}`,
        value: money(each.total),
      })),
      { label: 'This invoice', value: money(total) },
      { label: 'Still to be invoiced', value: money(toCome), strong: true },
    ],
  };
}

export const instalmentsPanel = (
  document: BillingDocument,
  rows: readonly Payment[],
  today: Day,
  money: MoneyFormatter,
): PaperPanel => ({
  heading: 'Instalments',
  sums: invoiceDues(document, rows).map((due) => ({
    label: joinDetails(
      dueLabel(document, due),
      due.left > 0 && due.left < due.amount && `${money(due.left)} left`,
      dueState(document, due, today),
    ),
    value: money(due.amount),
  })),
});
