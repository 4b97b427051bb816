import { placeOfZone } from '@pbm/shared/rules/orders/shootTimes';
import { compareText } from '@pbm/shared/helpers/dates/day';
import { joinDetails } from '@pbm/shared/helpers/joinDetails';
import zones from '@vvo/tzdb/raw-time-zones.json';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { PickerField } from '../forms/PickerField';
import type { PickerOption } from '../ui/Picker';

// Hermes cannot list its zones, and people look for a country or a city.
const allZones = (): PickerOption[] =>
  zones
    .map(({ name, countryName, mainCities, alternativeName }) => ({
      value: name,
      label: placeOfZone(name),
      detail: joinDetails(countryName, mainCities.join(', '), alternativeName),
    }))
    .sort((a, b) => compareText(a.label, b.label));

export function TimeZoneField({ name }: { name: string }): ReactNode {
  const value = useWatch<Record<string, string>>({ name });
  const own = {
    value,
    label: value ? placeOfZone(value) : 'As on this device',
  };
  return (
    <PickerField
      name={name}
      label="Time zone"
      options={[own]}
      everyOption={() => {
        const options = allZones();
        return options.some((each) => each.value === value)
          ? options
          : [own, ...options];
      }}
    />
  );
}
