import { Navigator, TabRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from '@/platform/primitives';
import { SyncStrip } from '../sync/SyncStrip';
import { layout } from '../ui/layout';
import { TABS } from './tabs';
import type * as Native from './TabsLayout';
import { HeaderFrame } from './web/HeaderFrame';
import { Pane } from './web/Pane';
import { TabBar } from './web/TabBar';

function Panes(): ReactNode {
  const { state, descriptors, navigation, NavigationContent } =
    Navigator.useContext();
  const current = state.routes[state.index]?.name;
  const [visited, setVisited] = useState([current]);
  if (!visited.includes(current)) setVisited([...visited, current]);

  function open(name: string): void {
    // A tab keeps its filter, which is in its parameters.
    const route = state.routes.find((each) => each.name === name);
    navigation.navigate(name, route?.params);
  }

  return (
    <NavigationContent>
      <View style={layout.fill}>
        {state.routes.map(
          ({ key, name }) =>
            visited.includes(name) && (
              <Pane key={key} covered={name !== current}>
                <HeaderFrame
                  title={TABS.find((tab) => tab.name === name)?.title}
                >
                  {descriptors[key]?.render()}
                </HeaderFrame>
              </Pane>
            ),
        )}
      </View>
      <SyncStrip />
      <TabBar current={current} onOpen={open} />
    </NavigationContent>
  );
}

export const TabsLayout: typeof Native.TabsLayout = () => (
  <Navigator router={TabRouter}>
    {TABS.map(({ name }) => (
      <Navigator.Screen key={name} name={name} />
    ))}
    <Panes />
  </Navigator>
);
