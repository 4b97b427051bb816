import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import type { ColorName } from '@/theme/palettes';
import { RADIUS, SPACE } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { ThemedText } from './ThemedText';

const KINDS = {
  primary: { text: 'onBrand', ground: 'brand' },
  secondary: { text: 'brand', ground: 'brandSoft' },
  danger: { text: 'danger', ground: 'dangerSoft' },
  plain: { text: 'brand', ground: null },
} satisfies Record<string, { text: ColorName; ground: ColorName | null }>;

export interface ButtonProps {
  label: string;
  /** What a screen reader says, where the label leans on what is beside it. */
  spoken?: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  small?: boolean;
  /** Shares the width of a `ButtonRow`. */
  grow?: boolean;
  busy?: boolean;
  disabled?: boolean;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, kind = 'primary', icon, small, grow, busy, disabled } = props;
  const { colors } = useTheme();
  const { text, ground } = KINDS[kind];
  return (
    <Tappable
      aria-label={props.spoken ?? label}
      aria-busy={busy}
      disabled={disabled}
      onPress={props.onPress}
      style={[
        styles.button,
        small && styles.small,
        grow && styles.grow,
        ground && { backgroundColor: colors[ground] },
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[text]} />
      ) : (
        icon && <Icon name={icon} color={text} size={18} />
      )}
      <ThemedText
        strong
        color={text}
        variant={small ? 'small' : 'body'}
        style={styles.label}
      >
        {label}
      </ThemedText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  small: { paddingHorizontal: SPACE.sm, gap: SPACE.xs },
  grow: { flexGrow: 1 },
  label: { flexShrink: 1, textAlign: 'center' },
});
