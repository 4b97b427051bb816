import { compareText } from '../../helpers/dates/day';
import { invalid } from '../../helpers/errors/Refusal';
import { sumBy } from '../../helpers/money/amount';
import type { BillingDocument } from '../../model/records/types';

export type Instalment = BillingDocument['instalments'][number];

type Plan = Pick<BillingDocument, 'kind' | 'dueDate' | 'total' | 'instalments'>;

// A quotation's date is only how long the offer stands.
const isTooLate = ({ kind, dueDate }: Plan, instalment: Instalment): boolean =>
  kind === 'invoice' && instalment.dueDate > dueDate;

export function checkInstalments(plan: Plan): void {
  let left = plan.total;
  for (const [index, instalment] of plan.instalments.entries()) {
    if (isTooLate(plan, instalment)) {
      throw invalid(
        `instalments.${index}.dueDate`,
        'This cannot be after the due date.',
      );
    }
    left -= instalment.amount;
    if (left <= 0) {
      throw invalid(
        `instalments.${index}.amount`,
        'Instalments must add up to less than the total, because the rest is due last.',
      );
    }
  }
}

/** The instalments by date, without the last ones where they no longer fit. What they held joins the rest. */
export function trimInstalments(plan: Plan): Instalment[] {
  const kept = plan.instalments
    .filter((each) => !isTooLate(plan, each))
    .sort((a, b) => compareText(a.dueDate, b.dueDate));
  while (kept.length && sumBy(kept, ({ amount }) => amount) >= plan.total) {
    kept.pop();
  }
  return kept;
}
