import { sumBy } from '@pbm/shared/helpers/money/amount';
import type { MoneyFormatter } from '@pbm/shared/helpers/money/formatMoney';
import { countOf } from '@pbm/shared/helpers/countOf';
import type { CustomerQuery, Studio } from '@/sync/Studio';

/** What a list leaves out because it belongs to hidden customers: matches, money that is owed, or everyone. */
export function hiddenNotice(
  studio: Studio,
  query: CustomerQuery,
  isEmpty: boolean,
  format: MoneyFormatter,
): string | null {
  const { filter, search } = query;
  if (filter === 'hidden') return null;
  const hidden = studio.customerRows({ ...query, filter: 'hidden' });
  const about = (count: number, one: string, several: string): string | null =>
    count > 0
      ? `${countOf(count, 'hidden customer')} ${count === 1 ? one : several}`
      : null;
  if (search) return about(hidden.length, 'matches', 'match');

  const figure = filter === 'overdue' ? 'overdue' : 'outstanding';
  const owing = hidden.filter(({ totals }) => totals[figure] > 0);
  const sum = format(sumBy(owing, ({ totals }) => totals[figure]));
  const debt =
    filter === 'overdue'
      ? about(owing.length, `has ${sum} overdue`, `have ${sum} overdue`)
      : about(owing.length, `owes ${sum}`, `owe ${sum}`);
  const areAllHidden = isEmpty && filter === 'all' && hidden.length > 0;
  return debt ?? (areAllHidden ? 'All your customers are hidden' : null);
}
