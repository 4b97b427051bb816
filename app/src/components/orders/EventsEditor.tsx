import { orderItems } from '@pbm/shared/rules/orders/orderItems';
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
import { Fold } from '../forms/Fold';
import { TextField } from '../forms/TextField';
import { Button } from '../ui/Button';
import { Checkbox } from '../ui/Checkbox';
import { FirstRowsFirst } from '../ui/FirstRowsFirst';
import { EventEnd, EventStart } from './EventTimes';
import { TimeZoneField } from './TimeZoneField';
import { presentName } from './timeZones';
import { blankEvent, type TypedEvent } from './typedEvents';
import type { TypedOrderLine } from './typedOrderLines';

interface Values {
  events: TypedEvent[];
  lines: TypedOrderLine[];
}

function AssignedServices({ index }: { index: number }): ReactNode {
  const services = useWatch({
    control: useFormContext<Values>().control,
    name: 'lines',
    // Typing a price then redraws none of these.
    compute: (lines) =>
      orderItems(lines.filter(({ description }) => description.trim())).map(
        (item) => ({
          ids: item.map(({ id }) => id),
          description: item[0].description,
        }),
      ),
  });
  const { value, onChange } = useController<
    Values,
    `events.${number}.assignedLineIds`
  >({
    name: `events.${index}.assignedLineIds`,
  }).field;
  if (services.length === 0) return null;
  return (
    <FieldFrame label="Services at this event">
      <View>
        <FirstRowsFirst rows={services}>
          {({ ids, description }) => (
            <Checkbox
              key={ids[0]}
              label={description}
              checked={ids.some((id) => value.includes(id))}
              onChange={(checked) =>
                onChange(
                  checked
                    ? [...value, ...ids]
                    : value.filter((id) => !ids.includes(id)),
                )
              }
            />
          )}
        </FirstRowsFirst>
      </View>
    </FieldFrame>
  );
}

const FOLDED = ['type', 'endsAt', 'endDay', 'timeZone'];

const ownZone = (): string => presentName(currentTimeZone());

const hasDetails = ({
  type,
  endsAt,
  timeZone,
  assignedLineIds,
}: TypedEvent): boolean =>
  Boolean(type || endsAt) ||
  assignedLineIds.length > 0 ||
  (timeZone !== '' && presentName(timeZone) !== ownZone());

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
          <EventStart index={index} orderId={orderId} />
          <TextField name={`events.${index}.location`} label="Location" />
          <Fold
            label="Type, end, time zone and services"
            names={FOLDED.map((field) => `events.${index}.${field}`)}
            startsOpen={index > 0 || hasDetails(event)}
          >
            <TextField
              name={`events.${index}.type`}
              label="Event type"
              placeholder="Ceremony, portraits…"
            />
            <EventEnd index={index} />
            <TimeZoneField name={`events.${index}.timeZone`} />
            <AssignedServices index={index} />
          </Fold>
        </FieldGroup>
      ))}
      <Button
        small
        kind="secondary"
        icon="add"
        label="Add event"
        onPress={() =>
          events.append(blankEvent(newId(), ownZone()), {
            shouldFocus: false,
          })
        }
      />
    </>
  );
}
