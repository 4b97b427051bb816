import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LongList, type LongListProps } from '@/platform/LongList';
import { CONTENT_WIDTH, SPACE } from '@/theme/tokens';
import { useRefresh } from './useRefresh';

/** A list of any length that fills its screen, with pull-to-refresh. */
export function RecordList<T>(props: LongListProps<T>): ReactNode {
  const refresh = useRefresh();
  const { bottom } = useSafeAreaInsets();
  return (
    <LongList
      maxWidth={CONTENT_WIDTH}
      paddingBottom={bottom + SPACE.md}
      {...refresh}
      {...props}
    />
  );
}
