import type { Album } from '@pbm/shared/model/records/types';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useSheet } from '@/hooks/useSheet';
import { FormSheet } from '../forms/FormSheet';
import { albumTitle, TitleField } from './TitleField';

const schema = z.object({ title: albumTitle });

export function RenameAlbumSheet({ album }: { album: Album }): ReactNode {
  const sheet = useSheet();
  const form = useRecordForm({
    resource: 'albums',
    id: album.id,
    schema,
    defaults: { title: album.title },
    onSaved: sheet.close,
  });
  return (
    <FormSheet title="Rename album" form={form}>
      <TitleField />
    </FormSheet>
  );
}
