import { router } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View } from '@/platform/primitives';
import { useIsWide } from '@/platform/useIsWide';
import { layout } from '../ui/layout';
import { DeskContext, type Desk } from './deskContext';
import type * as Native from './ScreenStack';
import { BareNavigator, useRoutes } from './web/BareNavigator';
import { HeaderFrame } from './web/HeaderFrame';
import { Pane } from './web/Pane';

const goBack = (): void => router.back();

function useDesk(): Desk | null {
  const { state, navigation } = useRoutes();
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
  const { state, descriptors } = useRoutes();
  const desk = useDesk();
  const { top } = useSafeAreaInsets();
  const place = desk?.keepsList ? 'beside-list' : 'beside-tabs';
  return (
    <View style={[layout.fill, layout.anchor, { marginTop: top }]}>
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

export const ScreenStack: typeof Native.ScreenStack = () => (
  <BareNavigator routes={[{ name: '(tabs)' }]}>
    <Panes />
  </BareNavigator>
);
