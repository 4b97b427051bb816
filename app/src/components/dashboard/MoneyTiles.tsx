import { cashFigures, type CashRecords } from '@pbm/shared/dashboard/cashFlow';
import { sumBy } from '@pbm/shared/money/amount';
import { countOf } from '@pbm/shared/text/countOf';
import type { ReactNode } from 'react';
import { useMoney } from '@/hooks/useMoney';
import type { Studio } from '@/sync/Studio';
import { Column } from '../ui/layout';
import { openInvoicesOf } from './openInvoicesOf';
import { Tile, TileRow } from './Tile';

interface Props {
  studio: Studio;
  cash: CashRecords;
}

export function MoneyTiles({ studio, cash }: Props): ReactNode {
  const { format } = useMoney();
  const { revenue, expenses, profit } = cashFigures(cash);
  const open = openInvoicesOf(studio);
  return (
    <Column gap="sm">
      <TileRow>
        <Tile
          leading
          label="Profit"
          figure={format(profit)}
          hint="Revenue collected minus expenses"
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
          figure={format(sumBy(open, ({ outstanding }) => outstanding))}
          hint={`As of today, on ${countOf(open.length, 'invoice')}`}
          href="/dashboard/outstanding"
        />
      </TileRow>
    </Column>
  );
}
