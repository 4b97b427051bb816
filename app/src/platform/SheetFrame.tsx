import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';

export interface SheetFrameProps {
  title: string;
  scrim: string;
  /** The panel's ground and edge. */
  style: ViewStyle;
  topInset: number;
  /** Given, the panel can be dragged down to close. */
  onDraggedAway?: () => void;
  onRequestClose: () => void;
  children: ReactNode;
}

/** A scrolling panel at the bottom of the screen, as tall as its content, over a scrim. */
export function SheetFrame(props: SheetFrameProps): ReactNode {
  const { title, scrim, style, topInset, onDraggedAway, children } = props;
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
        onPress={props.onRequestClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: scrim }]}
      />
      <BottomSheet
        // The library's own accessibility roles would hide the fields from a screen reader.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={null}
        handleComponent={null}
        animationConfigs={{ duration: 180 }}
        // Room for over-dragging is padding that follows the position on a spring: a layout in every frame.
        enableOverDrag={false}
        overDragResistanceFactor={0}
        topInset={topInset}
        enablePanDownToClose={onDraggedAway !== undefined}
        keyboardBlurBehavior="restore"
        onClose={onDraggedAway}
        style={style}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          {children}
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}
