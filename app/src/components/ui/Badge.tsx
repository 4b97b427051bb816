import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { View } from '@/platform/primitives';
import type { Tone } from '@/theme/palettes';
import { RADIUS, SPACE } from '@/theme/tokens';
import { ThemedText } from './ThemedText';

export interface BadgeProps {
  label: string;
  tone: Tone;
}

export const PENDING_BADGE: BadgeProps = {
  label: 'Pending sync',
  tone: 'warning',
};

export function Badge({ label, tone }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Soft`] }]}>
      <ThemedText variant="caption" strong color={tone}>
        {label}
      </ThemedText>
    </View>
  );
}

export type Badges = readonly (BadgeProps | false | null | undefined)[];

export function BadgeRow({ badges }: { badges: Badges }): ReactNode {
  if (!badges.some(Boolean)) return null;
  return (
    <View style={styles.row}>
      {badges.map((badge, index) => badge && <Badge key={index} {...badge} />)}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.control,
    maxWidth: '100%',
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.xs,
    marginTop: SPACE.xs,
  },
});
