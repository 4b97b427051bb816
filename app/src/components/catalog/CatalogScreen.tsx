import type { CatalogItem, Package } from '@pbm/shared/model/records/types';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useSheet } from '@/hooks/useSheet';
import { useStudio } from '@/hooks/useStudio';
import { SPACE } from '@/theme/tokens';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { Column, layout } from '../ui/layout';
import { RecordList } from '../ui/RecordList';
import { ScreenHeader } from '../ui/ScreenHeader';
import { optionsOf, Segments } from '../ui/Segments';
import { TAB_LABELS, type CatalogTab } from './catalogLabels';
import { CatalogRow } from './CatalogRow';
import { inCatalogOrder } from './inCatalogOrder';
import { ItemSheet } from './ItemSheet';

const TABS = optionsOf(TAB_LABELS);

const WHAT_GOES_HERE: Record<CatalogTab, string> = {
  service: 'The work that you sell, such as a wedding day or a portrait hour.',
  deliverable: 'What your customers take home: albums, videos and prints.',
  package: 'Services and deliverables that you sell together, at one price.',
};

export function CatalogScreen(): ReactNode {
  const studio = useStudio();
  const sheet = useSheet();
  const [tab, setTab] = useState<CatalogTab>('service');
  const records = inCatalogOrder<CatalogItem | Package>(
    tab === 'package'
      ? studio.all('packages')
      : studio.all('catalog').filter(({ type }) => type === tab),
  );
  const add = (): void =>
    tab === 'package'
      ? router.push('/catalog/package')
      : sheet.open(<ItemSheet type={tab} />);

  return (
    <>
      <ScreenHeader title="Catalogue">
        <IconButton icon="add" label={`New ${tab}`} onPress={add} />
      </ScreenHeader>
      <Column padded style={[layout.content, { paddingVertical: SPACE.sm }]}>
        <Segments
          label="Catalogue"
          options={TABS}
          value={tab}
          onChange={setTab}
        />
      </Column>
      <RecordList
        key={tab}
        data={records}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <CatalogRow record={item} studio={studio} />}
        ListEmptyComponent={
          <EmptyState
            icon="pricetags-outline"
            title={`No ${tab}s yet`}
            message={WHAT_GOES_HERE[tab]}
            action={{ label: `Add a ${tab}`, onPress: add }}
          />
        }
      />
    </>
  );
}
