import { linesTotal, netAmount } from '@pbm/shared/documents/documentTotal';
import { formatRate } from '@pbm/shared/money/formatMoney';
import type { BillingDocument } from '@pbm/shared/records/types';
import type { ReactNode } from 'react';
import { LOCALE } from '@/platform/locale';
import { FigureRow } from '../ui/FigureRow';
import { Column } from '../ui/layout';

export function DocumentSums({
  document,
}: {
  document: BillingDocument;
}): ReactNode {
  const { lines, discount, taxRate, total } = document;
  return (
    <Column padded gap="xs">
      {(discount > 0 || taxRate > 0) && (
        <FigureRow label="Subtotal" value={linesTotal(lines)} />
      )}
      {discount > 0 && <FigureRow label="Discount" value={-discount} />}
      {taxRate > 0 && (
        <FigureRow
          label={`Tax ${formatRate(taxRate, LOCALE)}`}
          value={total - netAmount(document)}
        />
      )}
      <FigureRow label="Total" value={total} strong />
    </Column>
  );
}
