import { countOf } from '@pbm/shared/text/countOf';
import { joinDetails } from '@pbm/shared/text/joinDetails';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useSheet } from '@/hooks/useSheet';
import { useStudio } from '@/hooks/useStudio';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useTheme } from '@/hooks/useTheme';
import {
  leftByRestore,
  type LeftByRestore,
} from '@/sync/recovery/leftByRestore';
import type { SyncStatus } from '@/sync/StudioSync';
import type { Tone } from '@/theme/palettes';
import { SPACE } from '@/theme/tokens';
import { SignInAgainSheet } from '../signIn/SignInAgainSheet';
import { Icon, type IconName } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Tappable } from '../ui/Tappable';
import { ThemedText } from '../ui/ThemedText';

function summarise(
  status: SyncStatus,
  { pausedLinks, lostAlbums }: LeftByRestore,
): { text: string; tone: Tone; icon: IconName } | null {
  const { signInEnded, notSaved, pendingCount, clashCount, online } = status;
  const pending =
    pendingCount > 0 && `Pending sync: ${countOf(pendingCount, 'change')}`;
  if (signInEnded) {
    return {
      text: joinDetails('Sign in again to sync', pending),
      tone: 'danger',
      icon: 'log-in-outline',
    };
  }
  if (status.needsUpdate) {
    const text = joinDetails('Update the app to sync', pending);
    return { text, tone: 'danger', icon: 'download-outline' };
  }
  if (notSaved.length > 0) {
    const text = joinDetails(
      `Not saved: ${countOf(notSaved.length, 'change')}`,
      pending,
    );
    return { text, tone: 'danger', icon: 'alert-circle-outline' };
  }
  if (clashCount > 0) {
    const text = joinDetails(
      `Two devices: ${countOf(clashCount, 'change')} to review`,
      pending,
    );
    return { text, tone: 'warning', icon: 'git-compare-outline' };
  }
  if (pausedLinks.length + lostAlbums.length > 0) {
    const text = joinDetails(
      pausedLinks.length > 0 &&
        `${countOf(pausedLinks.length, 'preview link')} paused`,
      lostAlbums.length > 0 &&
        `${countOf(lostAlbums.length, 'album')} to upload again`,
      pending,
    );
    return { text, tone: 'warning', icon: 'time-outline' };
  }
  if (pending) {
    return {
      text: joinDetails(pending, !online && 'Offline'),
      tone: 'warning',
      icon: 'cloud-upload-outline',
    };
  }
  return online
    ? null
    : {
        text: 'Offline. You can keep working.',
        tone: 'muted',
        icon: 'cloud-offline-outline',
      };
}

/** The app's one word on sync, above the tabs. It is absent while all is well. */
export function SyncStrip(): ReactNode {
  const status = useSyncStatus();
  const studio = useStudio();
  const { colors } = useTheme();
  const sheet = useSheet();
  const summary = summarise(status, leftByRestore(studio, Date.now()));
  if (!summary) return null;

  const { text, tone, icon } = summary;
  return (
    <Tappable
      onPress={() =>
        status.signInEnded
          ? sheet.open(<SignInAgainSheet />)
          : router.push('/sync')
      }
      style={[
        layout.row,
        layout.padded,
        { gap: SPACE.sm, backgroundColor: colors[`${tone}Soft`] },
      ]}
    >
      <Icon name={icon} color={tone} size={18} />
      <ThemedText variant="small" strong color={tone} style={layout.fill}>
        {text}
      </ThemedText>
      <Icon name="chevron-forward" color={tone} size={16} />
    </Tappable>
  );
}
