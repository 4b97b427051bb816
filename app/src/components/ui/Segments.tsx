import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { View } from '@/platform/primitives';
import { RADIUS, SPACE } from '@/theme/tokens';
import { Tappable } from './Tappable';
import { ThemedText } from './ThemedText';

export interface Option<T extends string> {
  value: T;
  label: string;
}

/** Options in the order of a table of labels. */
export const optionsOf = <T extends string>(
  labels: Record<T, string>,
): Option<T>[] =>
  (Object.keys(labels) as T[]).map((value) => ({
    value,
    label: labels[value],
  }));

interface Props<T extends string> {
  label: string;
  options: readonly (Option<T> & { count?: number })[];
  value: T;
  onChange: (value: T) => void;
  /** `tab` switches what is shown; `radio` sets a value. */
  role?: 'tab' | 'radio';
}

export function Segments<T extends string>(props: Props<T>): ReactNode {
  const { label, options, value, onChange, role = 'tab' } = props;
  const { colors } = useTheme();
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[
        styles.track,
        role === 'tab'
          ? { backgroundColor: colors.surface }
          : { gap: SPACE.xs },
      ]}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        const color = chosen ? 'onBrand' : 'muted';
        return (
          <Tappable
            key={option.value}
            repeatable
            role={role}
            aria-selected={role === 'tab' ? chosen : undefined}
            aria-checked={role === 'radio' ? chosen : undefined}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              role === 'radio' && {
                borderWidth: 1,
                borderColor: colors.outline,
              },
              chosen && {
                backgroundColor: colors.brand,
                borderColor: colors.brand,
              },
            ]}
          >
            <ThemedText
              variant={option.count === undefined ? 'small' : 'caption'}
              strong
              color={color}
            >
              {option.label}
            </ThemedText>
            {option.count !== undefined && (
              <ThemedText variant="caption" color={color}>
                {option.count}
              </ThemedText>
            )}
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.control,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.control,
  },
});
