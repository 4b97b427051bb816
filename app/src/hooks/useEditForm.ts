import { zodResolver } from '@hookform/resolvers/zod';
import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import { dequal } from 'dequal';
import { useRef, useState } from 'react';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { confirmByTouch } from '@/platform/haptics';
import { useFormAttempt } from './useAttempt';

export interface EditFormOptions<Typed, Body> {
  /** Turns what is typed into a request body. */
  schema: z.ZodType<Body, Typed>;
  defaults: NoInfer<Typed>;
  /** `changed` holds the body's fields that differ from when the form opened. Resolve to false to stay. */
  save: (body: Body, changed: Partial<Body>) => Promise<unknown>;
  onSaved?: () => void;
}

export interface EditForm<Typed extends FieldValues, Body> {
  methods: UseFormReturn<Typed, unknown, Body>;
  submit: () => void;
  isSaved: () => boolean;
}

function changedFields<Body extends object>(
  before: Body | undefined,
  after: Body,
): Partial<Body> {
  const changed: Partial<Body> = {};
  for (const field in after) {
    if (!dequal(after[field], before?.[field])) {
      changed[field] = after[field];
    }
  }
  return changed;
}

/** A form that puts each refusal beside its field, and keeps its contents whatever fails. */
export function useEditForm<Typed extends FieldValues, Body extends object>(
  options: EditFormOptions<Typed, Body>,
): EditForm<Typed, Body> {
  const { schema, save, onSaved } = options;
  const [defaults] = useState(options.defaults);
  const methods = useForm<Typed, unknown, Body>({
    resolver: zodResolver(schema),
    defaultValues: defaults as DefaultValues<Typed>,
  });
  const attempt = useFormAttempt();
  const saving = useRef(false);
  const saved = useRef(false);

  function showRefusal({ issues, message }: Refusal): void {
    const beside = issues.filter(
      ({ field }) => typeof get(methods.getValues(), field) === 'string',
    );
    for (const issue of beside) {
      methods.setError(issue.field as Path<Typed>, issue, {
        shouldFocus: true,
      });
    }
    if (beside.length === 0) methods.setError('root', { message });
  }

  async function saveBody(body: Body): Promise<void> {
    const changed = changedFields(schema.safeParse(defaults).data, body);
    const done = await save(body, changed).catch((error: unknown) => {
      if (!(error instanceof Refusal)) throw error;
      showRefusal(error);
      return false;
    });
    if (done === false) return;
    saved.current = true;
    confirmByTouch();
    onSaved?.();
  }

  async function submitOnce(): Promise<void> {
    if (saving.current || saved.current) return;
    saving.current = true;
    await methods
      .handleSubmit(saveBody)()
      .finally(() => (saving.current = false));
  }

  return {
    methods,
    submit: () => attempt(submitOnce),
    isSaved: () => saved.current,
  };
}
