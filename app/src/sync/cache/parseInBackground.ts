import type { LocalStudio } from '../LocalStudio';

const SLICE_MS = 8;

/** Parses the stored replica in short slices, so that a later screen need not. Returns a way to stop. */
export function parseInBackground(
  local: LocalStudio,
  onDamage: () => void,
): () => void {
  const { clock } = local;
  let bucket = 0;
  const slice = (): void => {
    const { replica } = local.view;
    const until = clock.now() + SLICE_MS;
    while (bucket < replica.bucketCount && clock.now() < until) {
      replica.contentsOf(bucket++);
    }
    if (replica.damaged) onDamage();
    else if (bucket < replica.bucketCount) stop = clock.after(SLICE_MS, slice);
  };
  let stop = clock.after(SLICE_MS, slice);
  return () => stop();
}
