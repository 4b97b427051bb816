import type { ReactNode } from 'react';
import { View } from '@/platform/primitives';
import { SPACE } from '@/theme/tokens';
import { Icon } from './Icon';
import { layout } from './layout';
import { Tappable } from './Tappable';
import { ThemedText } from './ThemedText';

interface Props {
  title: string;
  subtitle: string;
  checked: boolean;
  onPress: () => void;
}

/** One choice of a `radiogroup` whose options need more than a word. */
export function RadioRow({
  title,
  subtitle,
  checked,
  onPress,
}: Props): ReactNode {
  return (
    <Tappable
      repeatable
      role="radio"
      aria-checked={checked}
      onPress={onPress}
      style={[layout.row, { gap: SPACE.sm, paddingVertical: SPACE.xs }]}
    >
      <Icon
        name={checked ? 'checkmark-circle' : 'ellipse-outline'}
        color={checked ? 'brand' : 'muted'}
      />
      <View style={layout.fill}>
        <ThemedText>{title}</ThemedText>
        <ThemedText variant="small" color="muted">
          {subtitle}
        </ThemedText>
      </View>
    </Tappable>
  );
}
