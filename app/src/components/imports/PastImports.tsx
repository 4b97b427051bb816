import { formatDay, formatMonth } from '@pbm/shared/helpers/dates/formatDate';
import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import type { PastImport } from '@pbm/shared/model/imports/ImportReport';
import { joinDetails } from '@pbm/shared/helpers/joinDetails';
import { useState, type ReactNode } from 'react';
import { useAttempt } from '@/hooks/useAttempt';
import { useConfirm } from '@/hooks/useConfirm';
import { useSession } from '@/hooks/useSession';
import { useServerAnswer } from '@/hooks/useServerAnswer';
import { useToast } from '@/hooks/useToast';
import { callApi } from '@/sync/callApi';
import type { Studio } from '@/sync/Studio';
import { reachBackend } from '../sync/reachBackend';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { describeCreated } from './importWords';

type Item = PastImport<string>;

const isRecovered = ({ undo }: Item): boolean =>
  undo === 'added' || undo === 'none';

function booksWarning({ id, kind }: Item, studio: Studio): string {
  if (kind === 'customers') return '';
  const days = [...studio.all('documents'), ...studio.all('payments')]
    .filter(({ importId }) => importId === id)
    .map((each) => ('date' in each ? each.date : each.issueDate))
    .sort();
  const ends = new Set(
    [...days.slice(0, 1), ...days.slice(-1)].map(formatMonth),
  );
  return ` The books of ${[...ends].join(' to ') || 'its months'} change too, even if you have filed them.`;
}

/** The imports that stand, each with Undo. They are read from the backend, so none shows offline. */
export function PastImports({ onUndone }: { onUndone: () => void }): ReactNode {
  const { transport, sync } = useSession();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const toast = useToast();
  const { answer, problem, askAgain } = useServerAnswer(() =>
    callApi<{ items: Item[] }>(transport, 'GET', '/imports'),
  );
  const [undoing, setUndoing] = useState('');
  const [obstacle, setObstacle] = useState({ id: '', message: '' });

  async function remove({ id }: Item): Promise<void> {
    // What was done offline counts as later work too.
    await reachBackend(sync);
    await callApi(transport, 'DELETE', `/imports/${id}`);
    await sync.syncNow();
    askAgain();
    toast({ message: 'The import was undone.' });
    onUndone();
  }

  async function undo(item: Item): Promise<void> {
    const added = describeCreated(item);
    const isSure = await confirm({
      title: `Undo the import of ${item.fileName}?`,
      message: `${added && `This removes ${added}. `}${item.undo === 'added' ? 'What it changed in older records stays.' : 'What it changed is put back.'}${booksWarning(item, sync.studio())}`,
      confirm: 'Undo import',
      destructive: true,
    });
    if (!isSure) return;
    setUndoing(item.id);
    await remove(item)
      .catch((error: unknown) => {
        if (!(error instanceof Refusal) || error.code !== 'import_in_use')
          throw error;
        setObstacle({ id: item.id, message: error.message });
      })
      .finally(() => setUndoing(''));
  }

  if (problem) return <Section title="Imported files" empty={problem} />;
  if (!answer?.items.length) return null;
  return (
    <Section title="Imported files">
      {answer.items.map((item) => (
        <ListRow
          key={item.id}
          title={
            isRecovered(item) ? 'Came back after a restore' : item.fileName
          }
          subtitle={joinDetails(
            formatDay(item.createdAt),
            describeCreated(item),
          )}
          trailing={
            item.undo !== 'none' && (
              <Button
                small
                kind="plain"
                label="Undo"
                busy={undoing === item.id}
                disabled={undoing !== ''}
                onPress={() => attempt(() => undo(item))}
              />
            )
          }
        >
          {item.undo === 'none' && (
            <Banner
              tone="muted"
              message={new Refusal('import_restored').message}
            />
          )}
          {obstacle.id === item.id && (
            <Banner alert tone="danger" message={obstacle.message} />
          )}
        </ListRow>
      ))}
    </Section>
  );
}
