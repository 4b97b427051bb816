import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { LOCALE } from '@/platform/locale';
import { View } from '@/platform/primitives';
import type { Studio } from '@/sync/Studio';
import { Button } from '../ui/Button';
import { Column, layout } from '../ui/layout';
import { Section } from '../ui/Section';
import { ThemedText } from '../ui/ThemedText';
import { usePendingGroups, type PendingGroup } from './usePendingGroups';

const ROWS_SHOWN = 3;

function Group({ group }: { group: PendingGroup }): ReactNode {
  const { key, title, count, rowAt } = group;
  return (
    <View role="group" aria-label={title}>
      <ThemedText variant="small" strong color="muted" style={layout.padded}>
        {title}
      </ThemedText>
      {Array.from({ length: ROWS_SHOWN }, (_, index) => (
        <Fragment key={index}>{rowAt(index)}</Fragment>
      ))}
      {count > ROWS_SHOWN && (
        <Button
          kind="plain"
          small
          label={`See all ${count.toLocaleString(LOCALE)}`}
          onPress={() => router.push(`/dashboard/pending?group=${key}`)}
        />
      )}
    </View>
  );
}

export function PendingSection({ studio }: { studio: Studio }): ReactNode {
  const groups = usePendingGroups(studio).filter(({ count }) => count > 0);
  return (
    <Section
      title="Pending actions"
      empty={groups.length === 0 && 'Nothing needs you right now.'}
    >
      <Column>
        {groups.map((group) => (
          <Group key={group.key} group={group} />
        ))}
      </Column>
    </Section>
  );
}
