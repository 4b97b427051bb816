import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { LOCALE } from '@/platform/locale';
import { View } from '@/platform/primitives';
import type { Studio } from '@/sync/Studio';
import { SPACE, TOUCH_TARGET } from '@/theme/tokens';
import { Button } from '../ui/Button';
import { layout, Row } from '../ui/layout';
import { Section } from '../ui/Section';
import { ThemedText } from '../ui/ThemedText';
import { usePendingGroups, type PendingGroup } from './usePendingGroups';

// The lists share about a screenful. Each shows its most pressing row at least.
const ROWS_IN_ALL = 10;
const ROWS_OF_ONE = 3;

function Group({
  group,
  rows,
}: {
  group: PendingGroup;
  rows: number;
}): ReactNode {
  const { key, title, count, rowAt } = group;
  return (
    <View role="group" aria-label={title}>
      <Row wrap style={styles.heading}>
        <ThemedText variant="small" strong color="muted" style={layout.fill}>
          {title}
        </ThemedText>
        {count > rows && (
          <Button
            kind="plain"
            small
            label={`See all ${count.toLocaleString(LOCALE)}`}
            onPress={() => router.push(`/dashboard/pending?group=${key}`)}
          />
        )}
      </Row>
      {Array.from({ length: rows }, (_, index) => (
        <Fragment key={index}>{rowAt(index)}</Fragment>
      ))}
    </View>
  );
}

export function PendingSection({ studio }: { studio: Studio }): ReactNode {
  const groups = usePendingGroups(studio).filter(({ count }) => count > 0);
  const rows = Math.min(ROWS_OF_ONE, Math.round(ROWS_IN_ALL / groups.length));
  return (
    <Section
      title="Pending actions"
      empty={groups.length === 0 && 'Nothing needs you right now.'}
    >
      {groups.map((group) => (
        <Group key={group.key} group={group} rows={rows} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: TOUCH_TARGET,
    alignContent: 'center',
    paddingLeft: SPACE.md,
    paddingRight: SPACE.sm,
  },
});
