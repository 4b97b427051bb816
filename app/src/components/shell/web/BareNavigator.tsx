/*
 * expo-router's documented stack measures and animates its header, which costs more than most screens.
 * Its bare `Navigator` is undocumented, so only this file uses it, and bareNavigator.test.tsx pins it.
 */
import { Navigator, Stack, TabRouter } from 'expo-router';
import type { ReactNode } from 'react';

interface Props {
  /** Left out, it is a stack. */
  tabs?: boolean;
  /** The routes that come first, and whether each may be opened now. */
  routes: readonly { name: string; allowed?: boolean }[];
  children: ReactNode;
}

type Routes = Pick<
  ReturnType<typeof Navigator.useContext>,
  'state' | 'descriptors' | 'navigation'
>;

export const useRoutes: () => Routes = Navigator.useContext;

export const CurrentRoute = Navigator.Slot;

/** `NavigationContent` throws unless it is drawn together with its navigator, so this follows nothing else. */
function Content({ children }: { children: ReactNode }): ReactNode {
  // Memoised, it would go on telling `useIsFocused` that the first screen is in front.
  'use no memo';
  const { NavigationContent } = Navigator.useContext();
  return <NavigationContent>{children}</NavigationContent>;
}

/** Keeps the routes' state and the address. Its children draw them, through `useRoutes`. */
export const BareNavigator = ({ tabs, routes, children }: Props): ReactNode => (
  <Navigator router={tabs ? TabRouter : undefined}>
    {routes.map(({ name, allowed = true }) => (
      <Stack.Protected key={name} guard={allowed}>
        <Navigator.Screen name={name} />
      </Stack.Protected>
    ))}
    <Content>{children}</Content>
  </Navigator>
);
