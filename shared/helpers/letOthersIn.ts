const PAUSE_MS = 3;
const TURN_MS = 25;

/** A long job shares its thread with the screen, or with the embedded database and every other request. They run only in a pause. */
export const letOthersIn = (): Promise<void> =>
  new Promise((resolve) => setTimeout(resolve, PAUSE_MS));

/** For a long job to await between small steps. It pauses once the job has had a turn. */
export function pacer(): () => Promise<void> {
  let turnStart = performance.now();
  return async () => {
    if (performance.now() - turnStart < TURN_MS) return;
    await letOthersIn();
    turnStart = performance.now();
  };
}
