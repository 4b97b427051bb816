import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LongList, type LongListProps } from '@/platform/LongList';
import { View } from '@/platform/primitives';
import { SPACE } from '@/theme/tokens';
import { layout } from './layout';
import { useRefresh } from './useRefresh';

/** A list of any length that fills its screen, with pull-to-refresh. */
export function RecordList<T>(props: LongListProps<T>): ReactNode {
  const refresh = useRefresh();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[layout.fill, layout.content]}>
      <LongList paddingBottom={bottom + SPACE.md} {...refresh} {...props} />
    </View>
  );
}
