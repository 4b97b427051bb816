import { Navigator, router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from '@/platform/primitives';
import { layout } from '../ui/layout';
import type * as Native from './ScreenStack';
import { HeaderFrame } from './web/HeaderFrame';
import { Pane } from './web/Pane';

const goBack = (): void => router.back();

function Panes(): ReactNode {
  const { state, descriptors, NavigationContent } = Navigator.useContext();
  return (
    <NavigationContent>
      <View style={layout.fill}>
        {state.routes.map(({ key, name }, index) => {
          const screen = descriptors[key]?.render();
          return (
            <Pane key={key} covered={index !== state.index}>
              {name === '(tabs)' ? (
                screen
              ) : (
                <HeaderFrame onBack={index > 0 ? goBack : undefined}>
                  {screen}
                </HeaderFrame>
              )}
            </Pane>
          );
        })}
      </View>
    </NavigationContent>
  );
}

// The router's own web stack measures and animates its header, which costs more than most screens.
export const ScreenStack: typeof Native.ScreenStack = () => (
  <Navigator>
    <Navigator.Screen name="(tabs)" />
    <Panes />
  </Navigator>
);
