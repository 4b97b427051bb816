import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useNow } from '@/hooks/useNow';
import { useSheet } from '@/hooks/useSheet';
import { useStudio } from '@/hooks/useStudio';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useTheme } from '@/hooks/useTheme';
import { restartApp, useIsUpdateReady } from '@/platform/appUpdate';
import { leftByRestore } from '@/sync/recovery/leftByRestore';
import { SPACE } from '@/theme/tokens';
import { SignInAgainSheet } from '../signIn/SignInAgainSheet';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Tappable } from '../ui/Tappable';
import { ThemedText } from '../ui/ThemedText';
import { summarise, type Summary } from './syncSummary';

const UPDATE_READY: Summary = {
  title: 'A new version is ready. Open it',
  tone: 'brand',
  icon: 'download-outline',
};

const RESTORED: Summary = {
  title: 'The server was restored from a backup',
  tone: 'warning',
  icon: 'time-outline',
};

interface Props {
  /** For the side bar, where a line has no room. */
  stacked?: boolean;
}

function Strip({
  stacked,
  title,
  tone,
  icon,
  onPress,
}: Summary & Props & { onPress: () => void }): ReactNode {
  const { colors } = useTheme();
  return (
    <Tappable
      onPress={onPress}
      style={[
        stacked
          ? { alignItems: 'center', padding: SPACE.sm }
          : [layout.row, layout.padded],
        {
          gap: SPACE.sm,
          paddingVertical: SPACE.xs,
          backgroundColor: colors[`${tone}Soft`],
        },
      ]}
    >
      <Icon name={icon} color={tone} size={18} />
      <ThemedText
        variant={stacked ? 'caption' : 'small'}
        strong
        color={tone}
        style={
          stacked ? { textAlign: 'center', maxWidth: '100%' } : layout.fill
        }
      >
        {title}
      </ThemedText>
      {!stacked && <Icon name="chevron-forward" color={tone} size={16} />}
    </Tappable>
  );
}

/** The app's word on sync and on a new version, above the tabs. It is absent while all is well. */
export function SyncStrip({ stacked }: Props): ReactNode {
  const status = useSyncStatus();
  const studio = useStudio();
  const sheet = useSheet();
  const now = useNow();
  const isUpdateReady = useIsUpdateReady();
  const summary = summarise(status, leftByRestore(studio, now), now);
  return (
    <>
      {isUpdateReady && (
        <Strip stacked={stacked} {...UPDATE_READY} onPress={restartApp} />
      )}
      {status.restored && (
        <Strip
          stacked={stacked}
          {...RESTORED}
          onPress={() => router.navigate('/sync')}
        />
      )}
      {summary && (
        <Strip
          stacked={stacked}
          {...summary}
          onPress={() =>
            status.signInEnded
              ? sheet.open(<SignInAgainSheet />)
              : router.navigate('/sync')
          }
        />
      )}
    </>
  );
}
