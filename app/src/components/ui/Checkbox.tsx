import type { ReactNode } from 'react';
import { SPACE } from '@/theme/tokens';
import { Icon } from './Icon';
import { layout } from './layout';
import { Tappable } from './Tappable';
import { ThemedText } from './ThemedText';

interface Props {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  /** Where the text beside the box already says it. */
  hideLabel?: boolean;
}

export function Checkbox({
  label,
  checked,
  onChange,
  hideLabel,
}: Props): ReactNode {
  return (
    <Tappable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={[layout.row, { gap: SPACE.sm }]}
    >
      <Icon
        name={checked ? 'checkbox' : 'square-outline'}
        color={checked ? 'brand' : 'muted'}
        size={24}
      />
      {!hideLabel && <ThemedText style={layout.fill}>{label}</ThemedText>}
    </Tappable>
  );
}
