import { joinDetails } from '@pbm/shared/helpers/joinDetails';
import { sumBy } from '@pbm/shared/helpers/money/amount';
import { linesTotal } from '@pbm/shared/rules/documents/documentTotal';
import {
  isDelivered,
  type OrderItem,
} from '@pbm/shared/rules/orders/orderItems';
import type { ReactNode } from 'react';
import { useMoney } from '@/hooks/useMoney';
import { Amount } from '../ui/Amount';
import { Checkbox } from '../ui/Checkbox';
import { ListRow } from '../ui/ListRow';

interface Props {
  item: OrderItem;
  onTick: (item: OrderItem, delivered: boolean) => void;
}

export function OrderItemRow({ item, onTick }: Props): ReactNode {
  const { format } = useMoney();
  const [{ description, unitPrice, fromPackage }] = item;
  const qty = sumBy(item, (line) => line.qty);
  const each = `${item.length > 1 ? 'about ' : ''}${format(unitPrice)}`;
  return (
    <ListRow
      leading={
        <Checkbox
          hideLabel
          label={`${description} delivered`}
          checked={isDelivered(item)}
          onChange={(delivered) => onTick(item, delivered)}
        />
      }
      title={description}
      subtitle={joinDetails(`${qty} × ${each}`, fromPackage?.name)}
      trailing={<Amount value={linesTotal(item)} />}
    />
  );
}
