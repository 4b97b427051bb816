/** One line of small facts, without those that are empty. */
export const joinDetails = (
  ...parts: (string | false | null | undefined)[]
): string => parts.filter(Boolean).join(' · ');
