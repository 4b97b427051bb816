import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { createContext, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DISCARD_QUESTION, useConfirm } from '@/hooks/useConfirm';
import { useSheet } from '@/hooks/useSheet';
import { useTheme } from '@/hooks/useTheme';
import { useBackGuard } from '@/platform/useBackGuard';
import { RADIUS, SPACE } from '@/theme/tokens';
import { ClosableHeading } from './ClosableHeading';
import { Column, layout } from './layout';

export const InSheetContext = createContext(false);

interface Props {
  title: string;
  /** Typed text would be lost, so closing asks first. */
  dirty?: boolean;
  children: ReactNode;
}

/** A bottom sheet as tall as its content. Show one with `useSheet().open`. */
export function Sheet({ title, dirty, children }: Props): ReactNode {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const { close } = useSheet();
  const confirm = useConfirm();

  function requestClose(): void {
    if (!dirty) close();
    else void confirm(DISCARD_QUESTION).then((discard) => discard && close());
  }

  useBackGuard({ active: true, onBack: requestClose, dirty });

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      style={StyleSheet.absoluteFill}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={requestClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      <BottomSheet
        // The library's own accessibility roles would hide the fields from a screen reader.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={null}
        handleComponent={null}
        animationConfigs={{ duration: 180 }}
        topInset={top + SPACE.md}
        enablePanDownToClose={!dirty}
        keyboardBlurBehavior="restore"
        onClose={close}
        style={[
          styles.sheet,
          { backgroundColor: colors.ground, borderColor: colors.hairline },
        ]}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <Column
            padded
            style={[
              layout.content,
              { paddingTop: SPACE.sm, paddingBottom: bottom + SPACE.md },
            ]}
          >
            <ClosableHeading title={title} onClose={requestClose} />
            <InSheetContext value>{children}</InSheetContext>
          </Column>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
  },
});
