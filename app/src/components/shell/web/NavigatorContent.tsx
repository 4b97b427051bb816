import { Navigator } from 'expo-router';
import type { ReactNode } from 'react';

/** `NavigationContent` throws unless it is drawn together with its navigator, so this follows nothing else. */
export function NavigatorContent({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { NavigationContent } = Navigator.useContext();
  return <NavigationContent>{children}</NavigationContent>;
}
