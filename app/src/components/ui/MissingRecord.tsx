import type { ReactNode } from 'react';
import { useGoBack } from '@/hooks/useGoBack';
import { EmptyState } from './EmptyState';
import { ScreenHeader } from './ScreenHeader';

export function MissingRecord({ noun }: { noun: string }): ReactNode {
  const goBack = useGoBack();
  return (
    <>
      <ScreenHeader title="" />
      <EmptyState
        icon="help-outline"
        title={`This ${noun} is not here`}
        message="It may have been deleted on another device."
        action={{ label: 'Go back', onPress: goBack }}
      />
    </>
  );
}
