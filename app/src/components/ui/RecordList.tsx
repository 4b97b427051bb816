import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '@/theme/tokens';
import { layout } from './layout';
import { useRefresh } from './useRefresh';

interface Props<T> extends FlashListProps<T> {
  /** When this changes, as with a new search, the list goes back to its top. */
  topKey?: string;
}

/** A list of any length that fills its screen, with pull-to-refresh. */
export function RecordList<T>({ topKey, ...props }: Props<T>): ReactNode {
  const list = useRef<FlashListRef<T>>(null);
  useEffect(() => list.current?.scrollToTop({ animated: false }), [topKey]);
  const refresh = useRefresh();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[layout.fill, layout.content]}>
      <FlashList
        ref={list}
        // A phone's default. The web's is twice this, which delays the first paint.
        drawDistance={250}
        // The first screenful in one pass. Two rows at a time would lay the screen out for each pair.
        overrideProps={{ initialDrawBatchSize: 12 }}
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
