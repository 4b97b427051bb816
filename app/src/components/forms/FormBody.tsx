import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { View } from '@/platform/primitives';
import { useIsWide } from '@/platform/useIsWide';
import { SPACE, WIDE_CONTENT_WIDTH } from '@/theme/tokens';
import { Column, layout } from '../ui/layout';

const Scrolling = ({ children }: { children: ReactNode }): ReactNode => (
  <ScrollView keyboardShouldPersistTaps="handled" style={layout.fill}>
    <Column padded style={[layout.content, { paddingVertical: SPACE.md }]}>
      {children}
    </Column>
  </ScrollView>
);

export interface FormBodyProps {
  /** Stays beside the fields on a desk, and follows them on a phone. */
  aside?: ReactNode;
  children: ReactNode;
}

export function FormBody({ aside, children }: FormBodyProps): ReactNode {
  const isBeside = useIsWide() && Boolean(aside);
  return (
    <View style={[styles.body, isBeside && styles.twoColumns]}>
      <Scrolling>
        {children}
        {!isBeside && aside}
      </Scrolling>
      {isBeside && <Scrolling>{aside}</Scrolling>}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, minHeight: 0, flexDirection: 'row' },
  twoColumns: {
    width: '100%',
    maxWidth: WIDE_CONTENT_WIDTH,
    alignSelf: 'center',
  },
});
