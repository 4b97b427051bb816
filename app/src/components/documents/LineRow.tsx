import { lineTotal } from '@pbm/shared/documents/documentTotal';
import type { DocumentLine } from '@pbm/shared/records/types';
import type { ReactNode } from 'react';
import { useMoney } from '@/hooks/useMoney';
import { Amount } from '../ui/Amount';
import { ListRow } from '../ui/ListRow';

export function LineRow({
  line,
  leading,
}: {
  line: Omit<DocumentLine, 'contents'>;
  leading?: ReactNode;
}): ReactNode {
  const { format } = useMoney();
  return (
    <ListRow
      leading={leading}
      title={line.description}
      subtitle={`${line.qty} × ${format(line.unitPrice)}`}
      trailing={<Amount value={lineTotal(line)} />}
    />
  );
}
