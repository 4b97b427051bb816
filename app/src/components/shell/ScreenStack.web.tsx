import { Navigator, router } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { View } from '@/platform/primitives';
import { useIsWide } from '@/platform/useIsWide';
import { layout } from '../ui/layout';
import { DeskContext, type Desk } from './deskContext';
import type * as Native from './ScreenStack';
import { HeaderFrame } from './web/HeaderFrame';
import { NavigatorContent } from './web/NavigatorContent';
import { Pane } from './web/Pane';

const goBack = (): void => router.back();

function useDesk(): Desk | null {
  const { state, navigation } = Navigator.useContext();
  if (!useIsWide()) return null;
  const first = state.routes[1];
  const keepsList = first?.name.startsWith('customers/') ?? false;
  const { id } = (first?.params ?? {}) as { id?: string };
  return {
    hasScreen: first !== undefined,
    keepsList,
    customerId: keepsList ? id : undefined,
    showCustomer(customerId) {
      const customer =
        first?.name === 'customers/[id]' && id === customerId
          ? first
          : { name: 'customers/[id]', params: { id: customerId } };
      navigation.dispatch(
        CommonActions.reset({
          ...state,
          index: 1,
          routes: [...state.routes.slice(0, 1), customer],
        }),
      );
    },
  };
}

function Panes(): ReactNode {
  const { state, descriptors } = Navigator.useContext();
  const desk = useDesk();
  const place = desk?.keepsList ? 'beside-list' : 'beside-tabs';
  return (
    <View style={[layout.fill, layout.anchor]}>
      {state.routes.map(({ key, name }, index) => {
        const screen = descriptors[key]?.render();
        const covered = index !== state.index;
        return name === '(tabs)' ? (
          <Pane key={key} covered={covered && !desk}>
            <DeskContext value={desk}>{screen}</DeskContext>
          </Pane>
        ) : (
          <Pane
            key={key}
            covered={covered}
            place={desk ? place : undefined}
            takesFocus={desk !== null}
          >
            <HeaderFrame onBack={index > 0 ? goBack : undefined}>
              {screen}
            </HeaderFrame>
          </Pane>
        );
      })}
    </View>
  );
}

// The router's own web stack measures and animates its header, which costs more than most screens.
export const ScreenStack: typeof Native.ScreenStack = () => (
  <Navigator>
    <Navigator.Screen name="(tabs)" />
    <NavigatorContent>
      <Panes />
    </NavigatorContent>
  </Navigator>
);
