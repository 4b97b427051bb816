import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { View } from '@/platform/primitives';
import { SPACE, TOUCH_TARGET } from '@/theme/tokens';
import { Button, type ButtonProps } from './Button';
import { layout } from './layout';
import { ThemedText } from './ThemedText';

interface Props {
  title: string;
  hint?: string;
  action?: Pick<ButtonProps, 'label' | 'spoken' | 'onPress' | 'icon'>;
  /** Said in place of the children when there is nothing to list. */
  empty?: string | false;
  children?: ReactNode;
}

/** A heading with an optional action, over full-width rows. */
export function Section({
  title,
  hint,
  action,
  empty,
  children,
}: Props): ReactNode {
  return (
    <View>
      <View style={[layout.row, layout.wrap, styles.heading]}>
        <ThemedText role="heading" variant="heading">
          {title}
        </ThemedText>
        {hint && !empty && (
          <ThemedText
            variant="small"
            color="muted"
            style={{ paddingRight: SPACE.sm }}
          >
            {hint}
          </ThemedText>
        )}
        {action && <Button {...action} kind="plain" small />}
      </View>
      {empty ? (
        <ThemedText color="muted" variant="small" style={layout.padded}>
          {empty}
        </ThemedText>
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    justifyContent: 'space-between',
    alignContent: 'center',
    minHeight: TOUCH_TARGET,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.sm,
  },
});
