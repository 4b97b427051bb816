import type { PageFlip } from 'page-flip';

/**
 * Loads the leaves, and returns the function that draws them until they come to rest.
 * Left alone, page-flip redraws on every frame for good, and it has no way to stop.
 */
export function drawOnDemand(
  pageFlip: PageFlip,
  leaves: HTMLElement[],
): () => void {
  // Its loop never starts if the first frame that it asks for never comes.
  const requestFrame = window.requestAnimationFrame;
  window.requestAnimationFrame = () => 0;
  pageFlip.loadFromHTML(leaves);
  window.requestAnimationFrame = requestFrame;

  const renderer = pageFlip.getRender();
  let frame = 0;
  return function draw(): void {
    cancelAnimationFrame(frame);
    // The step of its own loop, which it keeps private.
    (renderer['render'] as (time: number) => void)(performance.now());
    const isResting = String(pageFlip.getState()) === 'read';
    if (!isResting) frame = requestAnimationFrame(draw);
  };
}
