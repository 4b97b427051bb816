import { placeOfZone } from '@pbm/shared/rules/orders/shootTimes';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { PickerField } from '../forms/PickerField';
import {
  everyZone,
  findZones,
  mainPlaces,
  presentName,
  type Place,
} from './timeZones';

export function TimeZoneField({ name }: { name: string }): ReactNode {
  const value = useWatch<Record<string, string>>({ name });
  const [places, setPlaces] = useState<Place[]>();
  // Until they arrive, or if they cannot, countries and large cities are still found.
  const loadPlaces = (): void =>
    void import('./worldPlaces').then(
      ({ worldPlaces }) => setPlaces(worldPlaces),
      () => {},
    );
  const label = value ? placeOfZone(presentName(value)) : 'As on this device';
  return (
    <PickerField
      name={name}
      label="Time zone"
      options={[{ value, label }]}
      everyOption={everyZone}
      find={(search) => findZones(search, places ?? mainPlaces())}
      empty="Try the nearest city, or the country."
      onOpen={loadPlaces}
    />
  );
}
