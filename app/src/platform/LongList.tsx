import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

export interface LongListProps<T> {
  data: readonly T[];
  renderItem: (row: { item: T; index: number }) => ReactElement | null;
  keyExtractor?: (item: T, index: number) => string;
  /** Rows of one type have the same parts, so a phone reuses their views. */
  getItemType?: (item: T) => string;
  ListHeaderComponent?: ReactElement | null;
  ListEmptyComponent?: ReactElement | null;
  ListFooterComponent?: ReactElement | null;
  /** When this changes, as with a new search, the list goes back to its top. */
  topKey?: string;
  /** On a wider screen, the rows keep to its middle. */
  maxWidth?: number;
  paddingBottom?: number;
  refreshing?: boolean;
  onRefresh?: () => void;
  automaticallyAdjustKeyboardInsets?: boolean;
}

/** A scrolling list that draws only the rows near the screen. */
export function LongList<T>({
  topKey,
  maxWidth,
  paddingBottom,
  ...props
}: LongListProps<T>): ReactNode {
  const list = useRef<FlashListRef<T>>(null);
  useEffect(() => list.current?.scrollToTop({ animated: false }), [topKey]);
  return (
    <View style={{ flex: 1, width: '100%', maxWidth, alignSelf: 'center' }}>
      <FlashList
        ref={list}
        // The first screenful in one pass. Two rows at a time would lay the screen out for each pair.
        overrideProps={{ initialDrawBatchSize: 12 }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // Otherwise a row added at the top would arrive out of sight.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom }}
        {...props}
      />
    </View>
  );
}
