import type { Instant } from '@pbm/shared/helpers/dates/day';
import { formatDay, formatInstant } from '@pbm/shared/helpers/dates/formatDate';
import type { ShareLink } from '@pbm/shared/model/records/types';
import { countOf } from '@pbm/shared/helpers/countOf';
import { joinDetails } from '@pbm/shared/helpers/joinDetails';
import type { ReactNode } from 'react';
import { useResumeLinks } from '@/hooks/useResumeLinks';
import { LOCALE } from '@/platform/locale';
import { isLoopback } from '@/sync/isLoopback';
import { PENDING_BADGE, type BadgeProps } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { ListRow } from '../ui/ListRow';
import { ThemedText } from '../ui/ThemedText';
import { LinkActions } from './LinkActions';

const STATES = {
  active: { label: 'Active', tone: 'success' },
  paused: { label: 'Paused', tone: 'warning' },
  expired: { label: 'Expired', tone: 'muted' },
  revoked: { label: 'Revoked', tone: 'danger' },
} satisfies Record<string, BadgeProps>;

interface Props {
  link: ShareLink;
  albumTitle: string;
  now: Instant;
  pending: boolean;
}

export function PreviewLinkRow({
  link,
  albumTitle,
  now,
  pending,
}: Props): ReactNode {
  const resume = useResumeLinks();
  const { revokedAt, expiresAt, views, lastViewedAt, url } = link;
  const ending = revokedAt ? 'revoked' : now < expiresAt ? null : 'expired';
  const state = ending ?? (link.paused ? 'paused' : 'active');
  const end = formatInstant(revokedAt ?? expiresAt, LOCALE);
  return (
    <ListRow
      title={ending ? `Ended ${end}` : `Until ${end}`}
      subtitle={joinDetails(
        countOf(views, 'view'),
        lastViewedAt ? `last on ${formatDay(lastViewedAt)}` : '',
      )}
      badges={[STATES[state], pending && PENDING_BADGE]}
    >
      {pending && revokedAt && (
        <Banner
          tone="warning"
          message="The link still works until this device has synced."
        />
      )}
      {state === 'paused' && (
        <Banner
          tone="warning"
          message="The server was restored from a backup, so this link does not open."
          action={{ label: 'Resume', onPress: () => resume([link]) }}
        />
      )}
      {!ending && (
        <>
          <ThemedText
            selectable
            variant="small"
            color="muted"
            numberOfLines={1}
          >
            {url}
          </ThemedText>
          {isLoopback(url) && (
            <Banner
              tone="warning"
              message="This address opens only on the server’s own computer. Set PUBLIC_URL there for links that reach a client."
            />
          )}
          <LinkActions link={link} albumTitle={albumTitle} />
        </>
      )}
    </ListRow>
  );
}
