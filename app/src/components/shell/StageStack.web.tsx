import { Navigator, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useTheme } from '@/hooks/useTheme';
import { View } from '@/platform/primitives';
import { layout } from '../ui/layout';
import { STAGE_ROUTES } from './stageRoutes';
import type * as Native from './StageStack';

function CurrentRoute(): ReactNode {
  const { NavigationContent } = Navigator.useContext();
  return (
    <NavigationContent>
      <Navigator.Slot />
    </NavigationContent>
  );
}

export const StageStack: typeof Native.StageStack = ({ stage }) => {
  const { colors } = useTheme();
  return (
    <View style={[layout.fill, { backgroundColor: colors.ground }]}>
      <Navigator>
        {STAGE_ROUTES.map(({ name, stages }) => (
          <Stack.Protected key={name} guard={stages.includes(stage)}>
            <Navigator.Screen name={name} />
          </Stack.Protected>
        ))}
        <CurrentRoute />
      </Navigator>
    </View>
  );
};
