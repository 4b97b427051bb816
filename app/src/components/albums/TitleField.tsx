import { requiredName } from '@pbm/shared/helpers/input/fields';
import type { ReactNode } from 'react';
import { TextField } from '../forms/TextField';

export const albumTitle = requiredName('Title');

export function TitleField({ editable }: { editable?: boolean }): ReactNode {
  return (
    <TextField
      name="title"
      label="Title"
      hint="Your client sees this above the pages."
      editable={editable}
    />
  );
}
