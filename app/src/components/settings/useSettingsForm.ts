import type { PatchBody } from '@pbm/shared/model/requests/bodies';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import {
  useEditForm,
  type EditForm,
  type EditFormOptions,
} from '@/hooks/useEditForm';
import { useSession } from '@/hooks/useSession';

interface Options<Typed, Body> extends Omit<
  EditFormOptions<Typed, Body>,
  'save'
> {
  /** A last question before saving. */
  approve?: (changed: Partial<Body>) => Promise<boolean>;
}

/** A form over some of the account's settings. It sends only those that changed. */
export function useSettingsForm<
  Typed extends FieldValues,
  Body extends PatchBody<'me'>,
>({ approve, ...options }: Options<Typed, Body>): EditForm<Typed, Body> {
  const { sync } = useSession();
  const [opened] = useState(() => sync.studio().user);
  return useEditForm({
    ...options,
    async save(_, body) {
      if (Object.keys(body).length === 0) return true;
      if (approve && !(await approve(body))) return false;
      const { id } = opened;
      await sync.save({ op: 'update', resource: 'me', id, body, opened });
      return true;
    },
  });
}
