import type { Clock } from './Clock';

const SLICE_MS = 8;

/** Takes `steps` in short slices, between which screens can draw. Returns a way to stop. */
export function runInSlices(
  clock: Clock,
  steps: Iterator<unknown>,
  onEnd?: () => void,
): () => void {
  const slice = (): void => {
    const until = clock.now() + SLICE_MS;
    let isDone = false;
    while (!isDone && clock.now() < until) isDone = steps.next().done === true;
    if (isDone) onEnd?.();
    else stop = clock.after(SLICE_MS, slice);
  };
  let stop = clock.after(SLICE_MS, slice);
  return () => stop();
}
