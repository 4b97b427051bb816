import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { STAGE_ROUTES, type Stage } from './stageRoutes';

/** Shows the one top-level route that the stage allows. */
export function StageStack({ stage }: { stage: Stage }): ReactNode {
  return (
    <Stack screenOptions={{ headerShown: false }}>
      {STAGE_ROUTES.map(({ name, stages }) => (
        <Stack.Protected key={name} guard={stages.includes(stage)}>
          <Stack.Screen name={name} />
        </Stack.Protected>
      ))}
    </Stack>
  );
}
