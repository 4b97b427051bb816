import type { ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { View } from '@/platform/primitives';
import { useIsWide } from '@/platform/useIsWide';
import { FONT_SIZE, RADIUS, SPACE, TOUCH_TARGET } from '@/theme/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { layout } from './layout';

interface Props {
  label: string;
  placeholder?: string;
  value: string;
  autoFocus?: boolean;
  onChange: (value: string) => void;
  /** At a desk, Enter takes the first match. */
  onEnter?: () => void;
}

export function SearchBox({
  label,
  placeholder = label,
  value,
  autoFocus,
  onChange,
  onEnter,
}: Props): ReactNode {
  const { colors } = useTheme();
  const isWide = useIsWide();
  return (
    <View style={[layout.row, styles.box, { backgroundColor: colors.surface }]}>
      <Icon name="search-outline" size={18} />
      <TextInput
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={isWide && value !== '' ? onEnter : undefined}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { color: colors.text }]}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          label="Clear search"
          color="muted"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { paddingLeft: SPACE.sm + SPACE.xs, borderRadius: RADIUS.control },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.sm,
    fontSize: FONT_SIZE.body,
  },
});
