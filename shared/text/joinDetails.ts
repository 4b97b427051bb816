/** One line of small facts, without those that are empty. */
export const joinDetails = (...parts: (string | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');
