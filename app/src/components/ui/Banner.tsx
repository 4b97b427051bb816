import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { View } from '@/platform/primitives';
import type { Tone } from '@/theme/palettes';
import { RADIUS, SPACE } from '@/theme/tokens';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { ThemedText } from './ThemedText';

interface Props {
  tone: Tone;
  message: string;
  icon?: IconName;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
  /** Read out as it appears. */
  alert?: boolean;
}

export function Banner({
  tone,
  message,
  icon = 'information-circle-outline',
  action,
  alert,
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      role={alert ? 'alert' : undefined}
      style={[
        layout.row,
        styles.banner,
        { backgroundColor: colors[`${tone}Soft`] },
      ]}
    >
      <Icon name={icon} color={tone} size={18} />
      <ThemedText
        variant="small"
        color={tone}
        style={[layout.fill, styles.message]}
      >
        {message}
      </ThemedText>
      {action && <Button {...action} kind="plain" small />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.sm + SPACE.xs,
    borderRadius: RADIUS.control,
  },
  message: { paddingVertical: SPACE.sm },
});
