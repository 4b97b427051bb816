import { joinDetails } from '@pbm/shared/helpers/joinDetails';
import type { ReactNode } from 'react';
import { useAttempt } from '@/hooks/useAttempt';
import { useTheme } from '@/hooks/useTheme';
import type { Named } from '@/sync/queue/QueuedSave';
import { RADIUS, SPACE } from '@/theme/tokens';
import { Banner } from '../ui/Banner';
import { Button, type ButtonProps } from '../ui/Button';
import { Row, Column } from '../ui/layout';
import { ThemedText } from '../ui/ThemedText';

export interface CardAction extends Pick<ButtonProps, 'label' | 'kind'> {
  run: () => Promise<void> | void;
}

interface Props {
  tone?: 'danger' | 'warning';
  actions: (CardAction | false | undefined)[];
  message: string;
  about: readonly Named[];
  children: ReactNode;
}

/** A card of the Sync screen: whose records it is about, what happened, and what can be done. */
export function ReviewCard({
  tone = 'warning',
  actions,
  message,
  about,
  children,
}: Props): ReactNode {
  const { colors } = useTheme();
  const attempt = useAttempt();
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
      {about.length > 0 && (
        <ThemedText strong>
          {joinDetails(...about.map(({ name }) => name))}
        </ThemedText>
      )}
      <Banner tone={tone} icon="alert-circle-outline" message={message} />
      {children}
      <Row wrap>
        {actions.map(
          (each) =>
            each && (
              <Button
                key={each.label}
                grow
                kind={each.kind ?? 'secondary'}
                label={each.label}
                onPress={() => attempt(async () => each.run())}
              />
            ),
        )}
      </Row>
    </Column>
  );
}

export function CardDetail({
  title,
  contents,
}: {
  title: string;
  contents: string;
}): ReactNode {
  return (
    <Column gap="xs">
      <ThemedText variant="small" strong>
        {title}
      </ThemedText>
      {contents !== '' && (
        <ThemedText selectable variant="small" color="muted">
          {contents}
        </ThemedText>
      )}
    </Column>
  );
}
