import type { CatalogItem, Package } from '@pbm/shared/model/records/types';
import { joinDetails } from '@pbm/shared/helpers/joinDetails';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useMoney } from '@/hooks/useMoney';
import { useSheet } from '@/hooks/useSheet';
import type { Studio } from '@/sync/Studio';
import { Amount } from '../ui/Amount';
import { PENDING_BADGE } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { DELIVERABLE_LABELS } from './catalogLabels';
import { ItemSheet } from './ItemSheet';

interface Props {
  record: CatalogItem | Package;
  studio: Studio;
}

const contentsOf = ({ items }: Package, studio: Studio): string =>
  joinDetails(
    ...items.map(({ catalogItemId, qty }) => {
      const name = studio.get('catalog', catalogItemId)?.name;
      return name && qty > 1 ? `${qty} × ${name}` : name;
    }),
  );

export function CatalogRow({ record, studio }: Props): ReactNode {
  const { format } = useMoney();
  const sheet = useSheet();
  const { id, name, price, archived } = record;
  const particulars =
    'items' in record
      ? {
          subtitle: contentsOf(record, studio),
          onPress: () => router.push(`/catalog/package?id=${id}`),
        }
      : {
          subtitle: joinDetails(
            record.kind && DELIVERABLE_LABELS[record.kind],
            `Cost ${format(record.cost)}`,
          ),
          onPress: () =>
            sheet.open(<ItemSheet type={record.type} item={record} />),
        };
  return (
    <ListRow
      title={name}
      trailing={<Amount value={price} color={archived ? 'muted' : 'text'} />}
      badges={[
        archived && { label: 'Archived', tone: 'muted' },
        studio.isPending(id) && PENDING_BADGE,
      ]}
      {...particulars}
    />
  );
}
