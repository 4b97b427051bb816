import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '@/theme/tokens';
import { layout } from './layout';
import { useRefresh } from './useRefresh';

/** A list of any length that fills its screen, with pull-to-refresh. */
export function RecordList<T>(props: FlashListProps<T>): ReactNode {
  const refresh = useRefresh();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[layout.fill, layout.content]}>
      <FlashList
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // Otherwise a row added at the top would arrive out of sight.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: bottom + SPACE.md }}
        {...refresh}
        {...props}
      />
    </View>
  );
}
