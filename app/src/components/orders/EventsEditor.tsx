import { addDays, daysBetween, type Day } from '@pbm/shared/dates/day';
import type { ReactNode } from 'react';
import {
  useController,
  useFieldArray,
  useFormContext,
  useWatch,
} from 'react-hook-form';
import { View } from 'react-native';
import { newId } from '@/platform/newId';
import { DateField } from '../forms/DateField';
import { FieldFrame, FieldRow } from '../forms/FieldFrame';
import { FieldGroup } from '../forms/FieldGroup';
import { TextField } from '../forms/TextField';
import { Button } from '../ui/Button';
import { Checkbox } from '../ui/Checkbox';
import { FirstRowsFirst } from '../ui/FirstRowsFirst';
import { blankEvent, type TypedEvent } from './typedEvents';
import type { TypedOrderLine } from './typedOrderLines';

interface Values {
  events: TypedEvent[];
  lines: TypedOrderLine[];
}

function AssignedServices({ index }: { index: number }): ReactNode {
  const lines = useWatch({
    control: useFormContext<Values>().control,
    name: 'lines',
    // Typing a price then redraws none of these.
    compute: (all) =>
      all.flatMap(({ id, description }) =>
        description.trim() ? { id, description } : [],
      ),
  });
  const { value, onChange } = useController<
    Values,
    `events.${number}.assignedLineIds`
  >({
    name: `events.${index}.assignedLineIds`,
  }).field;
  if (lines.length === 0) return null;
  return (
    <FieldFrame label="Services at this event">
      <View>
        <FirstRowsFirst rows={lines}>
          {({ id, description }) => (
            <Checkbox
              key={id}
              label={description}
              checked={value.includes(id)}
              onChange={(checked) =>
                onChange(
                  checked
                    ? [...value, id]
                    : value.filter((each) => each !== id),
                )
              }
            />
          )}
        </FirstRowsFirst>
      </View>
    </FieldFrame>
  );
}

function EventFields({
  index,
  onRemove,
}: {
  index: number;
  onRemove: () => void;
}): ReactNode {
  const path = `events.${index}` as const;
  const hasEnd = useWatch<Values>({ name: `${path}.endsAt` }) !== '';
  const { getValues, setValue } = useFormContext<Values>();

  // An event that runs overnight keeps its length when it moves to another day.
  function moveEnd(from: Day, to: Day): void {
    const endDay = getValues(`${path}.endDay`);
    if (from && to && endDay)
      setValue(`${path}.endDay`, addDays(endDay, daysBetween(from, to)));
  }

  return (
    <FieldGroup title={`Event ${index + 1}`} onRemove={onRemove}>
      <TextField
        name={`${path}.type`}
        label="Event type"
        placeholder="Ceremony, portraits…"
      />
      <FieldRow>
        <DateField
          name={`${path}.startDay`}
          label="Date"
          onMoved={moveEnd}
          basis={160}
        />
        <DateField
          name={`${path}.startsAt`}
          label="Start time"
          mode="time"
          basis={130}
        />
      </FieldRow>
      <FieldRow>
        <DateField
          name={`${path}.endsAt`}
          label="End time"
          mode="time"
          optional
          basis={180}
        />
        {hasEnd && (
          <DateField
            name={`${path}.endDay`}
            label="End date, if a later day"
            optional
            basis={200}
          />
        )}
      </FieldRow>
      <TextField name={`${path}.location`} label="Location" />
      <AssignedServices index={index} />
    </FieldGroup>
  );
}

export function EventsEditor(): ReactNode {
  const events = useFieldArray<Values, 'events'>({ name: 'events' });
  return (
    <>
      {events.fields.map((event, index) => (
        <EventFields
          key={event.id}
          index={index}
          onRemove={() => events.remove(index)}
        />
      ))}
      <Button
        small
        kind="secondary"
        icon="add"
        label="Add event"
        onPress={() =>
          events.append(blankEvent(newId()), { shouldFocus: false })
        }
      />
    </>
  );
}
