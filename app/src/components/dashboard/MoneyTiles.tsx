import { cashFigures } from '@pbm/shared/views/dashboard/cashFlow';
import { datedIn, type DayRange } from '@pbm/shared/helpers/dates/period';
import type { Milli } from '@pbm/shared/helpers/money/amount';
import { countOf } from '@pbm/shared/helpers/countOf';
import { joinDetails } from '@pbm/shared/helpers/joinDetails';
import type { ReactNode } from 'react';
import { useMoney } from '@/hooks/useMoney';
import type { Studio } from '@/sync/Studio';
import { Column } from '../ui/layout';
import { Tile, TileRow } from './Tile';

interface Props {
  studio: Studio;
  range: DayRange;
  /** The tax that the period's money carries. */
  tax: Milli;
}

export function MoneyTiles({ studio, range, tax }: Props): ReactNode {
  const { format } = useMoney();
  const revenue = studio.revenueIn(range);
  const { expenses } = cashFigures({
    payments: [],
    expenses: datedIn(studio.all('expenses'), range),
  });
  const outstanding = studio.outstanding();
  return (
    <Column gap="sm">
      <TileRow>
        <Tile
          leading
          label="Profit"
          figure={format(revenue - expenses)}
          hint={joinDetails(
            'Revenue collected minus expenses',
            tax !== 0 && `${studio.user.taxName} in it: ${format(tax)}`,
          )}
          href="/dashboard/profit"
        />
      </TileRow>
      <TileRow>
        <Tile
          label="Revenue collected"
          figure={format(revenue)}
          href="/dashboard/revenue"
        />
        <Tile
          label="Expenses"
          figure={format(expenses)}
          href="/dashboard/expenses"
        />
      </TileRow>
      <TileRow>
        <Tile
          label="Outstanding"
          figure={format(outstanding.total)}
          hint={`As of today, from ${countOf(outstanding.customerCount, 'customer')}`}
          href="/dashboard/outstanding"
        />
      </TileRow>
    </Column>
  );
}
