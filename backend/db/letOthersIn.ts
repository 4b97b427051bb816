import { setTimeout } from 'node:timers/promises';

const PAUSE_MS = 3;
const TURN_MS = 25;

/** The embedded database runs on this thread, so other requests are read only in a pause. */
export const letOthersIn = (): Promise<void> => setTimeout(PAUSE_MS);

/** For a long job to await between small steps. It pauses once the job has had a turn. */
export function pacer(): () => Promise<void> {
  let turnStart = performance.now();
  return async () => {
    if (performance.now() - turnStart < TURN_MS) return;
    await letOthersIn();
    turnStart = performance.now();
  };
}
