import { compareText, type Day } from '@pbm/shared/helpers/dates/day';
import { sumBy, type Milli } from '@pbm/shared/helpers/money/amount';
import type { Payment } from '@pbm/shared/model/records/types';
import type { ImportPlan } from './ImportPlan';

/** Rows that stand in for money whose own entries a later file may bring. They shrink as those arrive. */
export class Replaceable {
  amount: Milli;
  private readonly plan: ImportPlan;
  /** The next to go is the last. */
  private readonly rows: Payment[];

  constructor(plan: ImportPlan, rows: Payment[]) {
    this.plan = plan;
    this.rows = rows.toSorted((a, b) => compareText(b.date, a.date));
    this.amount = sumBy(rows, (row) => row.amount);
  }

  /** Takes off up to `wanted`, and gives the part taken from each row. A dated row covers only what came by its day. */
  takeParts(wanted: Milli, day?: Day): Payment[] {
    const parts: Payment[] = [];
    let left = wanted;
    for (let row = this.rows.at(-1); row && left > 0; row = this.rows.at(-1)) {
      if (day && !row.undated && day > row.date) break;
      const amount = Math.min(left, row.amount);
      this.plan.reducePayment(row.id, amount);
      this.rows.pop();
      if (amount < row.amount)
        this.rows.push({ ...row, amount: row.amount - amount });
      parts.push({ ...row, amount });
      left -= amount;
      this.amount -= amount;
    }
    return parts;
  }

  take(wanted: Milli, day?: Day): Milli {
    return sumBy(this.takeParts(wanted, day), ({ amount }) => amount);
  }
}
