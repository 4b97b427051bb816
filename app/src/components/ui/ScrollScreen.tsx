import type { ReactNode } from 'react';
import { RefreshControl, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_WIDTH, SPACE } from '@/theme/tokens';
import { Column, layout } from './layout';
import { useRefresh } from './useRefresh';

/** A screen of sections. Rows run its full width; put other content in a padded `Column`. */
export function ScrollScreen({
  maxWidth = CONTENT_WIDTH,
  children,
}: {
  maxWidth?: number;
  children: ReactNode;
}): ReactNode {
  const refresh = useRefresh();
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={<RefreshControl {...refresh} />}
    >
      <Column
        style={[
          layout.content,
          { maxWidth, paddingTop: SPACE.sm, paddingBottom: bottom + SPACE.lg },
        ]}
      >
        {children}
      </Column>
    </ScrollView>
  );
}
