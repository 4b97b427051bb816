import { parseNumber } from '@pbm/shared/rules/documents/documentNumber';

/** The highest of each kind and year among document numbers. */
export function highestNumbers(
  numbers: readonly (string | null | undefined)[],
): string[] {
  const highest = new Map<string, { serial: number; text: string }>();
  for (const text of numbers) {
    const number = text && parseNumber(text);
    if (!number) continue;
    const series = `${number.kind} ${number.year}`;
    if (number.serial > (highest.get(series)?.serial ?? 0)) {
      highest.set(series, { serial: number.serial, text });
    }
  }
  return Array.from(highest.values(), ({ text }) => text);
}
