import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type AccessibilityProps,
  type GestureResponderEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

// What the shared parts are drawn with. The web twin makes the usual cases several times cheaper.
export { Text, View } from 'react-native';

export interface PressTargetProps extends Pick<
  AccessibilityProps,
  Extract<keyof AccessibilityProps, 'role' | `aria-${string}`>
> {
  style?: StyleProp<ViewStyle>;
  disabled?: boolean;
  testID?: string;
  children?: ReactNode;
  onPress: (event?: {
    nativeEvent: Pick<GestureResponderEvent['nativeEvent'], 'pageX' | 'pageY'>;
  }) => void;
}

/** Takes a press, and is dimmed while pressed or disabled. */
export function PressTarget({ style, ...props }: PressTargetProps): ReactNode {
  return (
    <Pressable
      {...props}
      style={({ pressed }) => [
        style,
        (pressed || props.disabled) && styles.dimmed,
      ]}
    />
  );
}

const styles = StyleSheet.create({ dimmed: { opacity: 0.55 } });
