import { BottomTabBar, Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/hooks/useTheme';
import { SPACE } from '@/theme/tokens';
import { SyncStrip } from '../sync/SyncStrip';
import { Icon } from '../ui/Icon';
import { TAB_BAR_HEIGHT, TABS } from './tabs';
import { useHeaderOptions } from './useHeaderOptions';

export function TabsLayout(): ReactNode {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const header = useHeaderOptions('title');
  return (
    <Tabs
      screenOptions={{
        ...header,
        headerTitleAlign: 'left',
        headerRightContainerStyle: { paddingRight: SPACE.xs },
        tabBarInactiveTintColor: colors.muted,
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
        tabBarLabelStyle: { marginHorizontal: -SPACE.xs },
      }}
      tabBar={(props) => (
        <>
          <SyncStrip />
          <BottomTabBar {...props} />
        </>
      )}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                color={focused ? 'brand' : 'muted'}
                size={22}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
