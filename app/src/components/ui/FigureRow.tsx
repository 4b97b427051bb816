import type { Milli } from '@pbm/shared/helpers/money/amount';
import type { ReactNode } from 'react';
import { View } from '@/platform/primitives';
import { Amount } from './Amount';
import { layout } from './layout';
import { ThemedText } from './ThemedText';

interface Props {
  label: string;
  value: Milli;
  strong?: boolean;
  small?: boolean;
}

/** One line of a sum: its label at the left and its amount at the right. */
export function FigureRow({ label, value, strong, small }: Props): ReactNode {
  const variant = small ? 'small' : 'body';
  return (
    <View style={[layout.row, layout.wrap]} testID={`figure-${label}`}>
      <ThemedText
        variant={variant}
        strong={strong}
        color={strong ? 'text' : 'muted'}
      >
        {label}
      </ThemedText>
      <Amount
        value={value}
        variant={variant}
        strong={strong}
        style={layout.trailing}
      />
    </View>
  );
}
