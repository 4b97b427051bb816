import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/hooks/useTheme';
import { View } from '@/platform/primitives';
import { Icon } from '../../ui/Icon';
import { Tappable } from '../../ui/Tappable';
import { ThemedText } from '../../ui/ThemedText';
import { TAB_BAR_HEIGHT, TABS } from '../tabs';

export interface TabBarProps {
  current?: string;
  onOpen: (name: string) => void;
}

export function TabBar({ current, onOpen }: TabBarProps): ReactNode {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      style={{
        borderTopWidth: StyleSheet.hairlineWidth,
        borderColor: colors.hairline,
        backgroundColor: colors.ground,
        paddingBottom: bottom,
      }}
    >
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, title, icon }) => {
          const chosen = name === current;
          const color = chosen ? 'brand' : 'muted';
          return (
            <Tappable
              key={name}
              role="tab"
              aria-label={title}
              aria-selected={chosen}
              repeatable
              style={styles.tab}
              onPress={() => onOpen(name)}
            >
              <Icon
                name={chosen ? icon : `${icon}-outline`}
                color={color}
                size={22}
              />
              <ThemedText variant="caption" color={color} style={styles.label}>
                {title}
              </ThemedText>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', height: TAB_BAR_HEIGHT },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  label: { fontSize: 11 },
});
