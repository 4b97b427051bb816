import { cashFigures } from '@pbm/shared/dashboard/cashFlow';
import { datedIn, type DayRange } from '@pbm/shared/dashboard/period';
import { sumBy, type Milli } from '@pbm/shared/money/amount';
import { countOf } from '@pbm/shared/text/countOf';
import { joinDetails } from '@pbm/shared/text/joinDetails';
import type { ReactNode } from 'react';
import { useMoney } from '@/hooks/useMoney';
import { useToday } from '@/hooks/useToday';
import type { Studio } from '@/sync/Studio';
import { everyCustomer } from '../customers/everyCustomer';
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
  // Customers' totals are kept between changes, so this adds up no invoices.
  const owing = everyCustomer(studio, useToday()).filter(
    ({ totals }) => totals.outstanding > 0,
  );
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
          figure={format(sumBy(owing, ({ totals }) => totals.outstanding))}
          hint={`As of today, from ${countOf(owing.length, 'customer')}`}
          href="/dashboard/outstanding"
        />
      </TileRow>
    </Column>
  );
}
