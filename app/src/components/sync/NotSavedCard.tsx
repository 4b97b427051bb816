import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAttempt } from '@/hooks/useAttempt';
import { useConfirm } from '@/hooks/useConfirm';
import { useMoney } from '@/hooks/useMoney';
import { useSession } from '@/hooks/useSession';
import { useTheme } from '@/hooks/useTheme';
import type { Studio } from '@/sync/Studio';
import type { NotSaved } from '@/sync/StudioSync';
import { RADIUS, SPACE } from '@/theme/tokens';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/layout';
import { ThemedText } from '../ui/ThemedText';
import { describeWrite } from './describeWrite';

// A restored server can lack hundreds of records, and one Retry covers them all.
const FIRST_SHOWN = 10;

export function NotSavedCard({
  notSaved,
  studio,
}: {
  notSaved: NotSaved;
  studio: Studio;
}): ReactNode {
  const { key, writes, reason } = notSaved;
  const { sync } = useSession();
  const { format } = useMoney();
  const { colors } = useTheme();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const [shown, setShown] = useState(FIRST_SHOWN);

  async function discard(): Promise<void> {
    const question = {
      title: 'Discard this for good?',
      message: 'It is not stored anywhere else.',
      confirm: 'Discard',
      destructive: true,
    };
    if (await confirm(question)) await sync.discardNotSaved(key);
  }

  return (
    <Column
      gap="sm"
      style={{
        margin: SPACE.md,
        marginTop: 0,
        padding: SPACE.md,
        borderRadius: RADIUS.panel,
        backgroundColor: colors.surface,
      }}
    >
      <Banner
        tone="danger"
        icon="alert-circle-outline"
        message={reason.message}
      />
      {writes.slice(0, shown).map((write, index) => {
        const { title, contents } = describeWrite(write, studio, format);
        return (
          <View key={index}>
            <ThemedText strong>{title}</ThemedText>
            <ThemedText selectable variant="small" color="muted">
              {contents}
            </ThemedText>
          </View>
        );
      })}
      {writes.length > shown && (
        <Button
          small
          kind="plain"
          label={`Show more of the other ${writes.length - shown}`}
          onPress={() => setShown(shown * 3)}
        />
      )}
      <Row wrap>
        <Button
          grow
          kind="danger"
          label="Discard"
          onPress={() => attempt(discard)}
        />
        <Button
          grow
          label="Retry"
          onPress={() => attempt(() => sync.retryNotSaved(key))}
        />
      </Row>
    </Column>
  );
}
