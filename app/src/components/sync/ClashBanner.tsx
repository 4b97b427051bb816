import { countOf } from '@pbm/shared/helpers/countOf';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { namesOfClash } from '@/sync/clashEdits';
import { openClashes } from '@/sync/openClashes';
import type { Studio } from '@/sync/Studio';
import { Banner } from '../ui/Banner';

/** On a customer, order or invoice: that two devices clashed over it, or over something that belongs to it. */
export function ClashBanner({
  id,
  studio,
}: {
  id: string;
  studio: Studio;
}): ReactNode {
  const { length } = openClashes(studio).filter((clash) =>
    namesOfClash(studio, clash).some((named) => named.id === id),
  );
  if (length === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="git-compare-outline"
      message={`Two devices: ${countOf(length, 'change')} to review`}
      action={{ label: 'Review', onPress: () => router.push('/sync') }}
    />
  );
}
