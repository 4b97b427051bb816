import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET } from '@/theme/tokens';

interface Props extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** Anything that takes a tap: large enough for a thumb, and dimmed while pressed. */
export function Tappable({ style, ...props }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [
        { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
        style,
        (pressed || props.disabled) && { opacity: 0.55 },
      ]}
    />
  );
}
