import type { PatchBody } from '@pbm/shared/model/requests/bodies';
import type { Logo } from '@pbm/shared/rules/logoOf';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import {
  useEditForm,
  type EditForm,
  type EditFormOptions,
} from '@/hooks/useEditForm';
import { useSession } from '@/hooks/useSession';
import { newId } from '@/platform/newId';
import type { Studio } from '@/sync/Studio';
import type { Edit } from '@/sync/StudioSync';

interface Options<Typed, Body> extends Omit<
  EditFormOptions<Typed, Body>,
  'save'
> {
  /** A last question before saving. */
  approve?: (changed: Partial<Body>) => Promise<boolean>;
}

function replaceLogo(studio: Studio, logo: Logo | null): Edit[] {
  const resource = 'logos';
  const edits = studio
    .all(resource)
    .map(({ id }): Edit => ({ op: 'delete', resource, id }));
  if (!logo) return edits;
  const body = { image: logo.image };
  return [...edits, { op: 'create', resource, id: newId(), body }];
}

/** A form over some of the account's settings. It sends only those that changed. */
export function useSettingsForm<
  Typed extends FieldValues,
  Body extends PatchBody<'me'> & { logo?: Logo | null },
>({ approve, ...options }: Options<Typed, Body>): EditForm<Typed, Body> {
  const { sync } = useSession();
  const [opened] = useState(() => sync.studio().user);
  return useEditForm({
    ...options,
    async save(_, changed) {
      const { logo, ...body } = changed;
      const edits = logo === undefined ? [] : replaceLogo(sync.studio(), logo);
      if (Object.keys(body).length > 0) {
        const { id } = opened;
        edits.unshift({ op: 'update', resource: 'me', id, body, opened });
      }
      if (edits.length === 0) return true;
      if (approve && !(await approve(changed))) return false;
      await sync.save(...edits);
      return true;
    },
  });
}
