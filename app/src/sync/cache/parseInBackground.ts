import type { LocalStudio } from '../LocalStudio';

const SLICE_MS = 8;

/** Parses the stored replica in short slices, so that a later screen need not. Returns a way to stop. */
export function parseInBackground(
  { clock, view: { replica } }: LocalStudio,
  onEnd: (isDamaged: boolean) => void,
): () => void {
  const steps = replica.parseInSteps();
  const slice = (): void => {
    const until = clock.now() + SLICE_MS;
    let isDone = false;
    while (!isDone && clock.now() < until) isDone = steps.next().done === true;
    if (isDone || replica.damaged) onEnd(replica.damaged);
    else stop = clock.after(SLICE_MS, slice);
  };
  let stop = clock.after(SLICE_MS, slice);
  return () => stop();
}
