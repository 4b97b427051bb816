import type { ReactNode } from 'react';
import type { ColorName } from '@/theme/palettes';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'brand',
}: Props): ReactNode {
  return (
    <Tappable
      aria-label={label}
      onPress={() => onPress()}
      style={{ alignItems: 'center', justifyContent: 'center' }}
    >
      <Icon name={icon} color={color} size={24} />
    </Tappable>
  );
}
