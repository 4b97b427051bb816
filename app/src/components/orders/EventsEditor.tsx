import type { ReactNode } from 'react';
import {
  useController,
  useFieldArray,
  useFormContext,
  useWatch,
} from 'react-hook-form';
import { currentTimeZone } from '@/platform/calendar';
import { newId } from '@/platform/newId';
import { View } from '@/platform/primitives';
import { FieldFrame } from '../forms/FieldFrame';
import { FieldGroup } from '../forms/FieldGroup';
import { TextField } from '../forms/TextField';
import { Button } from '../ui/Button';
import { Checkbox } from '../ui/Checkbox';
import { FirstRowsFirst } from '../ui/FirstRowsFirst';
import { EventTimes } from './EventTimes';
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

export function EventsEditor({ orderId }: { orderId?: string }): ReactNode {
  const events = useFieldArray<Values, 'events'>({ name: 'events' });
  return (
    <>
      {events.fields.map((event, index) => (
        <FieldGroup
          key={event.id}
          title={`Event ${index + 1}`}
          onRemove={() => events.remove(index)}
        >
          <TextField
            name={`events.${index}.type`}
            label="Event type"
            placeholder="Ceremony, portraits…"
          />
          <EventTimes index={index} orderId={orderId} />
          <TextField name={`events.${index}.location`} label="Location" />
          <AssignedServices index={index} />
        </FieldGroup>
      ))}
      <Button
        small
        kind="secondary"
        icon="add"
        label="Add event"
        onPress={() =>
          events.append(blankEvent(newId(), currentTimeZone()), {
            shouldFocus: false,
          })
        }
      />
    </>
  );
}
