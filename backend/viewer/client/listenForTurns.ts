import { element } from './element';

const SWIPE_PIXELS = 30;
const TAP_PIXELS = 10;
/** A tap on this share of the stage, from the left, turns back. */
const BACK_SHARE = 0.4;

const KEY_STEPS: Record<string, 1 | -1 | undefined> = {
  ArrowRight: 1,
  PageDown: 1,
  ArrowLeft: -1,
  PageUp: -1,
};

/** Calls `turn` for a swipe, a tap, an arrow key or a button. */
export function listenForTurns(turn: (step: 1 | -1) => void): void {
  const stage = element('stage');
  let start: PointerEvent | undefined;

  // A second finger makes it a pinch.
  stage.addEventListener('pointerdown', (event) => {
    start = event.isPrimary && event.button === 0 ? event : undefined;
  });
  stage.addEventListener('pointerup', ({ clientX, clientY }) => {
    if (!start || stage.classList.contains('zoomed')) return;
    const across = clientX - start.clientX;
    const down = clientY - start.clientY;
    start = undefined;
    if (Math.abs(across) > Math.max(SWIPE_PIXELS, Math.abs(down))) {
      turn(across < 0 ? 1 : -1);
    } else if (Math.hypot(across, down) < TAP_PIXELS) {
      turn(clientX < stage.clientWidth * BACK_SHARE ? -1 : 1);
    }
  });
  // While the client looks closely, a drag moves the picture instead.
  visualViewport?.addEventListener('resize', () => {
    stage.classList.toggle('zoomed', (visualViewport?.scale ?? 1) > 1.05);
  });

  addEventListener('keydown', ({ key, altKey, metaKey }) => {
    const step = KEY_STEPS[key];
    if (step && !altKey && !metaKey) turn(step);
  });
  element('previous').addEventListener('click', () => turn(-1));
  element('next').addEventListener('click', () => turn(1));
}
