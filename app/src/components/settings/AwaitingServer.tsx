import type { ReactNode } from 'react';
import type { ServerAnswer } from '@/hooks/useServerAnswer';
import { Banner } from '../ui/Banner';
import { ThemedText } from '../ui/ThemedText';

/** Stands in for an answer that has not come. */
export function AwaitingServer({
  problem,
  askAgain,
}: ServerAnswer<unknown>): ReactNode {
  return problem ? (
    <Banner
      alert
      tone="warning"
      message={problem}
      action={{ label: 'Retry', onPress: askAgain }}
    />
  ) : (
    <ThemedText color="muted">Asking the server…</ThemedText>
  );
}
