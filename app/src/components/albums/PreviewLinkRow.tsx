import type { Instant } from '@pbm/shared/dates/day';
import { formatDay, formatInstant } from '@pbm/shared/dates/formatDate';
import type { ShareLink } from '@pbm/shared/records/types';
import { countOf } from '@pbm/shared/text/countOf';
import { joinDetails } from '@pbm/shared/text/joinDetails';
import type { ReactNode } from 'react';
import { LOCALE } from '@/platform/locale';
import { isLoopback } from '@/sync/isLoopback';
import { PENDING_BADGE, type BadgeProps } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { ListRow } from '../ui/ListRow';
import { ThemedText } from '../ui/ThemedText';
import { LinkActions } from './LinkActions';

const STATES = {
  active: { label: 'Active', tone: 'success' },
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
  const { revokedAt, expiresAt, views, lastViewedAt, url } = link;
  const state = revokedAt ? 'revoked' : now < expiresAt ? 'active' : 'expired';
  const end = formatInstant(revokedAt ?? expiresAt, LOCALE);
  return (
    <ListRow
      title={state === 'active' ? `Until ${end}` : `Ended ${end}`}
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
      {state === 'active' && (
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
