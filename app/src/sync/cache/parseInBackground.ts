import type { LocalStudio } from '../LocalStudio';
import { runInSlices } from '../runInSlices';

/** Parses the stored replica in short slices, so that a later screen need not. Returns a way to stop. */
export function parseInBackground(
  { clock, view: { replica } }: LocalStudio,
  onDamage: () => void,
): () => void {
  return runInSlices(clock, replica.parseInSteps(), () => {
    if (replica.damaged) onDamage();
    return !replica.damaged;
  });
}
