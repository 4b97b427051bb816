import { compareText } from '@pbm/shared/helpers/dates/day';
import { isTimeZone, zoneClock } from '@pbm/shared/helpers/dates/zoneClock';
import { foldText, searchWords } from '@pbm/shared/helpers/foldText';
import { joinDetails } from '@pbm/shared/helpers/joinDetails';
import { placeOfZone } from '@pbm/shared/rules/orders/shootTimes';
// Hermes cannot list its zones.
import zones from '@vvo/tzdb/raw-time-zones.json';

export type Zone = (typeof zones)[number];

/** A name that finds a zone. */
export interface Place {
  name: string;
  /** Folded, with a space before each word. */
  words: string;
  zone: Zone;
}

interface ZoneOption {
  value: string;
  label: string;
  detail: string;
}

const wordsOf = (text: string): string =>
  ` ${foldText(text)
    .replace(/[-_/().]/g, ' ')
    .trim()}`;

export const placeIn = (zone: Zone, name: string): Place => ({
  name,
  words: wordsOf(name),
  zone,
});

/** Browsers still report Asia/Kolkata as Asia/Calcutta. A zone that only keeps the same time as another stays itself. */
export function presentName(timeZone: string): string {
  const listed = zones.find(({ group }) => group.includes(timeZone))?.name;
  if (!listed || zones.some(({ name }) => name === timeZone)) return timeZone;
  const isAlias =
    [listed, timeZone].every(isTimeZone) &&
    zoneClock(listed).name === zoneClock(timeZone).name;
  return isAlias ? listed : timeZone;
}

const optionOf = (
  { name, countryName, mainCities }: Zone,
  foundBy = countryName,
): ZoneOption => ({
  value: name,
  label: placeOfZone(name),
  detail: joinDetails(
    countryName,
    foundBy === countryName ? mainCities.join(', ') : foundBy,
  ),
});

export const everyZone = (): ZoneOption[] =>
  zones
    .map((zone) => optionOf(zone))
    .sort((a, b) => compareText(a.label, b.label));

/** Each zone's own names, country and largest cities. */
export const mainPlaces = (): Place[] =>
  zones.flatMap((zone) =>
    [
      zone.countryName,
      placeOfZone(zone.name),
      ...zone.mainCities,
      zone.alternativeName,
      zone.name,
    ].map((name) => placeIn(zone, name)),
  );

/** The zones with a place that each typed word begins a word of, or of its country. A whole name comes first. */
export function findZones(
  search: string,
  places: readonly Place[],
): ZoneOption[] {
  const typed = wordsOf(search);
  const starts = searchWords(typed).map((word) => ` ${word}`);
  const found = places.filter(
    ({ words, zone }) =>
      words.includes(starts[0] ?? '') &&
      starts.every(
        (start) =>
          words.includes(start) || wordsOf(zone.countryName).includes(start),
      ),
  );
  const options = new Map<Zone, ZoneOption>();
  for (const { zone, name } of [
    ...found.filter(({ words }) => words === typed),
    ...found,
  ])
    if (!options.has(zone)) options.set(zone, optionOf(zone, name));
  return [...options.values()];
}
