import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useStudio } from '@/hooks/useStudio';
import { LOCALE } from '@/platform/locale';
import { EmptyState } from '../ui/EmptyState';
import { MissingRecord } from '../ui/MissingRecord';
import { layout } from '../ui/layout';
import { RecordList } from '../ui/RecordList';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ThemedText } from '../ui/ThemedText';
import { usePendingGroups } from './usePendingGroups';

export function PendingScreen(): ReactNode {
  const params = useLocalSearchParams<{ group?: string }>();
  const groups = usePendingGroups(useStudio());
  const group = groups.find(({ key }) => key === params.group);
  if (!group) return <MissingRecord noun="list" />;
  return (
    <>
      <ScreenHeader title={group.title} />
      <RecordList
        data={Array.from({ length: group.count }, (_, index) => index)}
        renderItem={({ item }) => group.rowAt(item)}
        ListHeaderComponent={
          group.count > 0 ? (
            <ThemedText
              variant="small"
              color="muted"
              style={layout.padded}
            >{`${group.count.toLocaleString(LOCALE)} in all`}</ThemedText>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState icon="checkmark-done-outline" title="All done" />
        }
      />
    </>
  );
}
