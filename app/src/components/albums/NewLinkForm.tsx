import { addDays, toInstant } from '@pbm/shared/helpers/dates/day';
import dayjs from 'dayjs';
import { useRef, type ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useEditForm } from '@/hooks/useEditForm';
import { useSession } from '@/hooks/useSession';
import { useToday } from '@/hooks/useToday';
import { newId } from '@/platform/newId';
import { callApi, Unreachable } from '@/sync/callApi';
import { DateField } from '../forms/DateField';
import { FieldRow } from '../forms/FieldFrame';
import { SegmentField } from '../forms/SegmentField';
import { SubmitButton } from '../forms/SubmitButton';
import { Column } from '../ui/layout';
import { reachBackend } from '../sync/reachBackend';

const CUSTOM = 'custom';
const LENGTHS = [
  { value: '1', label: '1 day' },
  { value: '7', label: '7 days' },
  { value: '30', label: '30 days' },
  { value: CUSTOM, label: 'Custom' },
];

const schema = z
  .object({ days: z.string(), date: z.string(), time: z.string() })
  .transform(({ days, date, time }, context) => {
    const end =
      days === CUSTOM
        ? dayjs(`${date}T${time}`)
        : dayjs().add(Number(days), 'day');
    if (end.isValid()) {
      const choice = days === CUSTOM ? `${date} ${time}` : days;
      return { choice, expiresAt: toInstant(end.valueOf()) };
    }
    context.addIssue({
      code: 'custom',
      path: ['date'],
      message: 'Choose a date and a time.',
    });
    return z.NEVER;
  });

interface Props {
  albumId: string;
  /** The form is spent by then: give it a new key. */
  onCreated: () => void;
}

export function NewLinkForm({ albumId, onCreated }: Props): ReactNode {
  const { sync, transport } = useSession();
  const today = useToday();
  const lastTry = useRef<{ choice: string; id: string }>(null);

  /** The same id only for the same choice whose reply was lost, so that a retry makes no second link. */
  function idFor(choice: string): string {
    const last = lastTry.current;
    const isRetry =
      last?.choice === choice && !sync.studio().get('share-links', last.id);
    lastTry.current = isRetry ? last : { choice, id: newId() };
    return lastTry.current.id;
  }

  const form = useEditForm({
    schema,
    defaults: { days: '7', date: addDays(today, 14), time: '23:59' },
    async save({ choice, expiresAt }) {
      const id = idFor(choice);
      await reachBackend(sync, albumId);
      // Not through the queue: only the backend can give a link its address.
      await callApi(transport, 'POST', '/share-links', {
        expiresAt,
        id,
        albumId,
      });
      await sync.syncNow();
      if (!sync.studio().get('share-links', id))
        throw new Unreachable(undefined, sync.status().problem ?? undefined);
    },
    onSaved: onCreated,
  });
  const days = useWatch({ control: form.methods.control, name: 'days' });

  return (
    <FormProvider {...form.methods}>
      <Column padded gap="sm">
        <SegmentField name="days" label="Valid for" options={LENGTHS} />
        {days === CUSTOM && (
          <FieldRow>
            <DateField name="date" label="End date" basis={150} />
            <DateField name="time" label="End time" mode="time" basis={140} />
          </FieldRow>
        )}
        <SubmitButton label="Generate link" onPress={form.submit} />
      </Column>
    </FormProvider>
  );
}
