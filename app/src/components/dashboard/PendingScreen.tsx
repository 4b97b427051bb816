import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useStudio } from '@/hooks/useStudio';
import { EmptyState } from '../ui/EmptyState';
import { MissingRecord } from '../ui/MissingRecord';
import { RecordList } from '../ui/RecordList';
import { ScreenHeader } from '../ui/ScreenHeader';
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
        ListEmptyComponent={
          <EmptyState icon="checkmark-done-outline" title="All done" />
        }
      />
    </>
  );
}
