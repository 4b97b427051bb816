import { toInstant } from '@pbm/shared/helpers/dates/day';
import type { ShareLink } from '@pbm/shared/model/records/types';
import { updateOf } from '@pbm/shared/model/requests/RecordEdit';
import type { ReactNode } from 'react';
import { useAttempt } from '@/hooks/useAttempt';
import { useCopy } from '@/hooks/useCopy';
import { useSave } from '@/hooks/useSave';
import { CAN_SHARE_LINKS, shareLink } from '@/platform/linkSharing';
import { Button } from '../ui/Button';
import { Row } from '../ui/layout';

interface Props {
  link: ShareLink;
  albumTitle: string;
}

export function LinkActions({ link, albumTitle }: Props): ReactNode {
  const save = useSave();
  const attempt = useAttempt();
  const copy = useCopy();

  function revoke(): void {
    const revokedAt = toInstant(Date.now());
    save(updateOf('share-links', link.id, { revokedAt }), {
      title: 'Revoke this link?',
      message:
        'It stops working for everyone who has it. You can generate another.',
      confirm: 'Revoke',
      destructive: true,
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
      <Button label="Revoke" kind="danger" small grow onPress={revoke} />
    </Row>
  );
}
