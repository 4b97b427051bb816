import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useHeaderOptions } from './useHeaderOptions';

/** The tabs, and the screens pushed over them. */
export function ScreenStack(): ReactNode {
  const header = useHeaderOptions('heading');
  return (
    <Stack
      screenOptions={{
        ...header,
        title: '',
        headerBackButtonDisplayMode: 'minimal',
      }}
    >
      <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
    </Stack>
  );
}
