import { addDays, daysBetween } from '@pbm/shared/helpers/dates/day';
import type { DocumentKind } from '@pbm/shared/model/records/kinds';
import { day } from '@pbm/shared/helpers/input/fields';
import { useRef, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { DateField } from '../forms/DateField';
import { FieldRow } from '../forms/FieldFrame';
import type { TypedDocument } from './typedDocument';

const isDay = (text: string): boolean => day.safeParse(text).success;

/** The issue date, and the date that follows it. With instalments, an invoice's due date stands beneath those. */
export function DocumentDates({ kind }: { kind: DocumentKind }): ReactNode {
  const { getValues, setValue } = useFormContext<TypedDocument>();
  const { length } = useWatch<TypedDocument, 'instalments'>({
    name: 'instalments',
  });
  const endsPlan = kind === 'invoice' && length > 0;
  // A date that is being typed passes through text that is no date.
  const lastIssue = useRef<string>(null);

  function moveDueDate(from: string, to: string): void {
    if (isDay(from)) lastIssue.current = from;
    const dueDate = getValues('dueDate');
    if (endsPlan || !lastIssue.current || !isDay(to) || !isDay(dueDate)) return;
    const moved = addDays(dueDate, daysBetween(lastIssue.current, to));
    setValue('dueDate', moved, { shouldDirty: true });
  }

  return (
    <FieldRow>
      <DateField
        name="issueDate"
        label="Issue date"
        basis={150}
        onMoved={moveDueDate}
      />
      {!endsPlan && (
        <DateField
          name="dueDate"
          label={kind === 'invoice' ? 'Due date' : 'Valid until'}
          basis={150}
        />
      )}
    </FieldRow>
  );
}
