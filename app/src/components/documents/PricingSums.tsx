import { pricingSums } from '@pbm/shared/rules/documents/pricingSums';
import type { ReactNode } from 'react';
import { LOCALE } from '@/platform/locale';
import { FigureRow } from '../ui/FigureRow';
import { Column } from '../ui/layout';

interface Props {
  priced: Parameters<typeof pricingSums>[0];
  taxName: string;
}

export const PricingSums = ({ priced, taxName }: Props): ReactNode => (
  <Column padded gap="xs">
    {pricingSums(priced, taxName, LOCALE).map(({ label, amount, strong }) => (
      <FigureRow key={label} label={label} value={amount} strong={strong} />
    ))}
  </Column>
);
