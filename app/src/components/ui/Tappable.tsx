import { useSetAtom } from 'jotai';
import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { lastTapAtom } from '@/atoms/overlays';
import { TOUCH_TARGET } from '@/theme/tokens';

interface Props extends PressableProps {
  style?: StyleProp<ViewStyle>;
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
  const setLastTap = useSetAtom(lastTapAtom);

  function press(event?: GestureResponderEvent): void {
    // A press from a keyboard or a screen reader has no place.
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    if (x && y && !repeatable) setLastTap({ x, y });
    onPress?.();
  }

  return (
    <Pressable
      role="button"
      {...props}
      onPress={press}
      style={({ pressed }) => [
        styles.target,
        style,
        (pressed || props.disabled) && styles.dimmed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  dimmed: { opacity: 0.55 },
});
