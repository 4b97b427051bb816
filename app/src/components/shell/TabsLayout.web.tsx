import { router, type Href } from 'expo-router';
import { use, useState, type ReactNode } from 'react';
import { StaysInSightContext } from '@/hooks/useStudio';
import { View } from '@/platform/primitives';
import { NoCustomerOpen } from '../customers/NoCustomerOpen';
import { SyncStrip } from '../sync/SyncStrip';
import { layout } from '../ui/layout';
import { DeskContext } from './deskContext';
import { TABS } from './tabs';
import type * as Native from './TabsLayout';
import { BareNavigator, useRoutes } from './web/BareNavigator';
import { HeaderFrame } from './web/HeaderFrame';
import { Pane } from './web/Pane';
import { SideBar } from './web/SideBar';
import { TabBar } from './web/TabBar';

function Panes(): ReactNode {
  const { state, descriptors, navigation } = useRoutes();
  const desk = use(DeskContext);
  // The list joins a customer who was opened from elsewhere, and Back still leads there.
  const current = desk?.keepsList
    ? 'customers'
    : state.routes[state.index]?.name;
  const isCovered = desk?.hasScreen && !desk.keepsList;
  const [visited, setVisited] = useState([current]);
  if (!visited.includes(current)) setVisited([...visited, current]);

  function open(name: string): void {
    // A tab keeps its filter, which is in its parameters.
    const { params } = state.routes.find((each) => each.name === name) ?? {};
    const pathname = name === 'index' ? '/' : `/${name}`;
    // Unlike a change of tab, dismissing lets a form ask about its typed text.
    if (desk?.hasScreen) router.dismissTo({ pathname, params } as Href);
    else navigation.navigate(name, params);
  }

  function paneOf(key: string, name: string): ReactNode {
    const isList = name === 'customers';
    const place = isList ? 'list' : 'beside-tabs';
    return (
      <Pane
        key={key}
        covered={isCovered || name !== current}
        place={desk ? place : undefined}
      >
        <StaysInSightContext value={isList && desk?.keepsList === true}>
          <HeaderFrame title={TABS.find((tab) => tab.name === name)?.title}>
            {descriptors[key]?.render()}
          </HeaderFrame>
        </StaysInSightContext>
      </Pane>
    );
  }

  return (
    <>
      <View style={[layout.fill, layout.anchor]}>
        {desk && <SideBar current={current} onOpen={open} />}
        {state.routes.map(
          ({ key, name }) => visited.includes(name) && paneOf(key, name),
        )}
        {desk && !desk.hasScreen && current === 'customers' && (
          <Pane covered={false} place="beside-list">
            <NoCustomerOpen />
          </Pane>
        )}
      </View>
      {!desk && (
        <>
          <SyncStrip />
          <TabBar current={current} onOpen={open} />
        </>
      )}
    </>
  );
}

export const TabsLayout: typeof Native.TabsLayout = () => (
  <BareNavigator tabs routes={TABS}>
    <Panes />
  </BareNavigator>
);
