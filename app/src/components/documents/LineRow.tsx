import { lineTotal } from '@pbm/shared/rules/documents/documentTotal';
import type { DocumentLine } from '@pbm/shared/model/records/types';
import { joinDetails } from '@pbm/shared/helpers/joinDetails';
import type { ReactNode } from 'react';
import { useMoney } from '@/hooks/useMoney';
import { Amount } from '../ui/Amount';
import { ListRow } from '../ui/ListRow';

export function LineRow({ line }: { line: DocumentLine }): ReactNode {
  const { format } = useMoney();
  const price = `${line.qty} × ${format(line.unitPrice)}`;
  const subtitle = joinDetails(
    (line.qty > 1 || !line.contents) && price,
    line.contents.replaceAll('\n', ', '),
  );
  return (
    <ListRow
      title={line.description}
      subtitle={subtitle}
      trailing={<Amount value={lineTotal(line)} />}
    />
  );
}
