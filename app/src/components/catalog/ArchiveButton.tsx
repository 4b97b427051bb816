import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useAttempt } from '@/hooks/useAttempt';
import { useSession } from '@/hooks/useSession';
import { useStudio } from '@/hooks/useStudio';
import { Button } from '../ui/Button';

interface Props {
  resource: 'catalog' | 'packages';
  id: string;
  /** Leaves the form. It is not called while there is typed text to lose. */
  onDone: () => void;
}

export function ArchiveButton({ resource, id, onDone }: Props): ReactNode {
  const { sync } = useSession();
  const archived = useStudio().get(resource, id)?.archived;
  const { isDirty } = useFormState();
  const attempt = useAttempt();

  async function toggle(): Promise<void> {
    const body = { archived: !archived };
    await sync.save({ op: 'update', resource, id, body });
    if (!isDirty) onDone();
  }

  return (
    <Button
      label={archived ? 'Restore' : 'Archive'}
      icon={archived ? 'arrow-undo-outline' : 'archive-outline'}
      kind="plain"
      onPress={() => attempt(toggle)}
    />
  );
}
