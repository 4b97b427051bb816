import { sumBy } from '@pbm/shared/helpers/money/amount';
import { linesTotal } from '@pbm/shared/rules/documents/documentTotal';
import { orderItems } from '@pbm/shared/rules/orders/orderItems';
import type { ReactNode } from 'react';
import { useMoney } from '@/hooks/useMoney';
import { readPricing } from '../documents/typedLines';
import { FieldGroup } from '../forms/FieldGroup';
import { Amount } from '../ui/Amount';
import { Button } from '../ui/Button';
import { layout, Row } from '../ui/layout';
import { ThemedText } from '../ui/ThemedText';
import type { TypedOrderLine } from './typedOrderLines';

interface Props {
  name: string;
  lines: TypedOrderLine[];
  onOpen: () => void;
  onRemove: () => void;
}

/** A package in the order form: what it holds, and its price. */
export function PackageCard({
  name,
  lines,
  onOpen,
  onRemove,
}: Props): ReactNode {
  const { digits } = useMoney();
  const read =
    readPricing({ lines, discount: '', taxRate: '' }, digits)?.lines ?? [];
  const contents = orderItems(read).map(
    (item) => `${sumBy(item, ({ qty }) => qty)} × ${item[0].description}`,
  );
  return (
    <FieldGroup title={name} onRemove={onRemove}>
      <ThemedText>{contents.join('\n')}</ThemedText>
      <Row wrap>
        <Button
          small
          kind="secondary"
          label="Change its lines"
          onPress={onOpen}
        />
        <Amount strong value={linesTotal(read)} style={layout.trailing} />
      </Row>
    </FieldGroup>
  );
}
