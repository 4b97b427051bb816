import type { Day } from '../../helpers/dates/day';
import {
  dueLabel,
  dueState,
  invoiceDues,
} from '../../rules/documents/invoiceDues';
import type { MoneyFormatter } from '../../helpers/money/formatMoney';
import type { BillingDocument, Payment } from '../../model/records/types';
import { joinDetails } from '../../helpers/joinDetails';
import type { PaperPanel } from './PaperContent';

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
