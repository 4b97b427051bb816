import { useStore } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { lastTapAtom } from '@/atoms/overlays';
import { PressTarget, type PressTargetProps } from '@/platform/primitives';
import { TOUCH_TARGET } from '@/theme/tokens';

interface Props extends Omit<PressTargetProps, 'onPress'> {
  onPress?: () => void;
  /** Quick taps in a row are meant, as on a stepper. Otherwise a double tap counts once. */
  repeatable?: boolean;
}

/** Anything that takes a tap: large enough for a thumb, and dimmed while pressed. */
export function Tappable({
  style,
  onPress,
  repeatable,
  ...props
}: Props): ReactNode {
  const store = useStore();
  return (
    <PressTarget
      role="button"
      {...props}
      style={[styles.target, style]}
      onPress={(event) => {
        // A press from a keyboard or a screen reader has no place.
        const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
        if (x && y && !repeatable) store.set(lastTapAtom, { x, y });
        onPress?.();
      }}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
});
