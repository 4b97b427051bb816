import {
  formatDay,
  formatShortDay,
} from '@pbm/shared/helpers/dates/formatDate';
import type { Note } from '@pbm/shared/model/records/types';
import { use, type ReactNode } from 'react';
import { useSheet } from '@/hooks/useSheet';
import type { Studio } from '@/sync/Studio';
import { PENDING_BADGE } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { TableContext } from '../ui/Table';
import { NoteSheet } from './NoteSheet';

interface Props {
  note: Note;
  studio: Studio;
  lines?: number;
}

export function NoteRow({ note, studio, lines }: Props): ReactNode {
  const sheet = useSheet();
  const order = note.orderId ? studio.get('orders', note.orderId) : undefined;
  const inTable = use(TableContext) !== null;
  return (
    <ListRow
      icon="chatbox-outline"
      tone="muted"
      title={note.text}
      titleLines={lines}
      date={(inTable ? formatShortDay : formatDay)(note.date)}
      subtitle={order?.title}
      badges={[studio.isPending(note.id) && PENDING_BADGE]}
      onPress={() =>
        sheet.open(<NoteSheet customerId={note.customerId} note={note} />)
      }
    />
  );
}
