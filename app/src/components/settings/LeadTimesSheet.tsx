import { LIMITS } from '@pbm/shared/helpers/limits';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { z } from 'zod';
import { useSheet } from '@/hooks/useSheet';
import { RemovableRow } from '../catalog/RemovableRow';
import { FormSheet } from '../forms/FormSheet';
import { PickerField } from '../forms/PickerField';
import { TextField } from '../forms/TextField';
import { Button } from '../ui/Button';
import { optionsOf } from '../ui/Segments';
import { ThemedText } from '../ui/ThemedText';
import { toTypedLead, typedLead, type LeadUnit } from './leadTimes';
import { useSettingsForm } from './useSettingsForm';

export const LEAD_SETTINGS = {
  reminderLeads: {
    title: 'Before an event',
    hint: 'Counted back from the start of each event.',
  },
  dueReminderLeads: {
    title: 'Before a due date',
    hint: 'Counted back from 9 in the morning on the day that an invoice is due or a quotation ends.',
  },
};

export type LeadSetting = keyof typeof LEAD_SETTINGS;

const UNITS = optionsOf<LeadUnit>({
  minute: 'Minutes',
  hour: 'Hours',
  day: 'Days',
});

interface Props {
  setting: LeadSetting;
  leads: readonly number[];
}

export function LeadTimesSheet({ setting, leads }: Props): ReactNode {
  const { close } = useSheet();
  const form = useSettingsForm({
    schema: z
      .object({ leads: z.array(typedLead) })
      .transform((typed): Partial<Record<LeadSetting, number[]>> => ({
        [setting]: typed.leads,
      })),
    defaults: { leads: leads.map(toTypedLead) },
    onSaved: close,
  });
  const { fields, append, remove } = useFieldArray({
    control: form.methods.control,
    name: 'leads',
  });
  const { title, hint } = LEAD_SETTINGS[setting];
  return (
    <FormSheet title={title} form={form}>
      <ThemedText variant="small" color="muted">
        {hint}
      </ThemedText>
      {fields.map(({ id }, index) => (
        <RemovableRow
          key={id}
          noun={`reminder ${index + 1}`}
          onRemove={() => remove(index)}
        >
          <TextField
            name={`leads.${index}.count`}
            label={`Reminder ${index + 1}`}
            inputMode="numeric"
            selectTextOnFocus
            basis={100}
          />
          <PickerField
            name={`leads.${index}.unit`}
            label="Unit"
            options={UNITS}
            basis={120}
          />
        </RemovableRow>
      ))}
      {fields.length < LIMITS.reminderLeads && (
        <Button
          label="Add a reminder"
          icon="add"
          kind="secondary"
          onPress={() => append({ count: '1', unit: 'day' })}
        />
      )}
    </FormSheet>
  );
}
