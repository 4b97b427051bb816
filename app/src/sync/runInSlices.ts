import type { Clock } from './Clock';

const SLICE_MS = 8;

/** Takes `steps` in short slices, between which screens can draw. It goes on while `afterSlice` says so. Returns a way to stop. */
export function runInSlices(
  clock: Clock,
  steps: Iterator<unknown>,
  afterSlice = (): boolean => true,
): () => void {
  const slice = (): void => {
    const until = clock.now() + SLICE_MS;
    let isDone = false;
    while (!isDone && clock.now() < until) isDone = steps.next().done === true;
    if (afterSlice() && !isDone) stop = clock.after(SLICE_MS, slice);
  };
  let stop = clock.after(SLICE_MS, slice);
  return () => stop();
}
