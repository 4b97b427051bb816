import type { Resource } from '@pbm/shared/model/records/resources';
import type { CreateBody, PatchBody } from '@pbm/shared/model/requests/bodies';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { newId } from '@/platform/newId';
import type { Edit } from '@/sync/StudioSync';
import { useCorrection } from './useCorrection';
import {
  useEditForm,
  type EditForm,
  type EditFormOptions,
} from './useEditForm';
import { useSession } from './useSession';

interface RecordFormOptions<R extends Resource, Typed, Body> extends Pick<
  EditFormOptions<Typed, Body>,
  'schema' | 'defaults'
> {
  resource: R;
  /** The record to edit. Left out, the form creates one. */
  id?: string;
  /** What a new record takes from where the form was opened. */
  origin?: Partial<CreateBody<R>>;
  /** A last question before saving. */
  approve?: (body: Body, changed: Partial<Body>) => Promise<boolean>;
  /** Edits of other records that belong in the same save. Null stays in the form. */
  alsoSave?: (body: Body, id: string) => Promise<Edit[] | null>;
  onSaved: (id: string) => void;
}

/** A form's body may name records that it links to and that must be made first, in the same save. */
interface Needs {
  needs?: Edit[];
}

/** A form that creates or edits one record. An edit sends only the fields that changed. */
export function useRecordForm<
  R extends Resource,
  Typed extends FieldValues,
  Body extends PatchBody<R> & Needs,
>(options: RecordFormOptions<R, Typed, Body>): EditForm<Typed, Body> {
  const { resource, schema, defaults, origin, approve, onSaved } = options;
  const { sync } = useSession();
  // Made as the form opens, so that saving twice cannot create two records.
  const [id] = useState(() => options.id ?? newId());
  // A refused save is sent again also when the form leaves it as it was.
  const isCorrection = useCorrection() !== null;
  const [opened] = useState(() => sync.studio().get(resource, id));

  async function save(body: Body, changed: Partial<Body>): Promise<boolean> {
    if (approve && !(await approve(body, changed))) return false;
    const others = options.alsoSave ? await options.alsoSave(body, id) : [];
    if (!others) return false;
    const { needs = [], ...fields } = options.id ? changed : body;
    const edit = options.id
      ? { op: 'update', body: fields, opened }
      : sync.studio().get(resource, id)
        ? { op: 'update', body: fields }
        : { op: 'create', body: { ...origin, ...fields } };
    if (isCorrection || Object.keys(edit.body).length > 0) {
      await sync.save(...needs, { ...edit, resource, id } as Edit, ...others);
    }
    return true;
  }

  return useEditForm({ schema, defaults, save, onSaved: () => onSaved(id) });
}
