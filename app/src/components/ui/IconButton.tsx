import type { ReactNode } from 'react';
import type { ColorName } from '@/theme/palettes';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  repeatable?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'brand',
  repeatable,
}: Props): ReactNode {
  return (
    <Tappable
      aria-label={label}
      onPress={onPress}
      repeatable={repeatable}
      style={{ alignItems: 'center', justifyContent: 'center' }}
    >
      <Icon name={icon} color={color} size={24} />
    </Tappable>
  );
}
