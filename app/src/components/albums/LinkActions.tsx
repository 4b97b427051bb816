import { toInstant } from '@pbm/shared/helpers/dates/day';
import type { ShareLink } from '@pbm/shared/model/records/types';
import type { ReactNode } from 'react';
import { useAttempt } from '@/hooks/useAttempt';
import { useConfirm } from '@/hooks/useConfirm';
import { useCopy } from '@/hooks/useCopy';
import { useSession } from '@/hooks/useSession';
import { CAN_SHARE_LINKS, shareLink } from '@/platform/linkSharing';
import { Button } from '../ui/Button';
import { Row } from '../ui/layout';

interface Props {
  link: ShareLink;
  albumTitle: string;
}

export function LinkActions({ link, albumTitle }: Props): ReactNode {
  const { sync } = useSession();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const copy = useCopy();

  async function revoke(): Promise<void> {
    const agreed = await confirm({
      title: 'Revoke this link?',
      message:
        'It stops working for everyone who has it. You can generate another.',
      confirm: 'Revoke',
      destructive: true,
    });
    if (!agreed) return;
    const body = { revokedAt: toInstant(Date.now()) };
    await sync.save({
      op: 'update',
      resource: 'share-links',
      id: link.id,
      body,
    });
  }

  return (
    <Row wrap>
      <Button
        label="Copy link"
        icon="copy-outline"
        kind="secondary"
        small
        grow
        onPress={() => copy('Link', link.url)}
      />
      {CAN_SHARE_LINKS && (
        <Button
          label="Share"
          icon="share-outline"
          kind="secondary"
          small
          grow
          onPress={() => attempt(() => shareLink(albumTitle, link.url))}
        />
      )}
      <Button
        label="Revoke"
        kind="danger"
        small
        grow
        onPress={() => attempt(revoke)}
      />
    </Row>
  );
}
