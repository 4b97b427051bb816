/*
 * When a finger lifts, a browser acts out a mouse's hover, press and focus, and repaints, before it
 * clicks. A plain tap on one of our buttons is clicked at once instead. Any other is left to the browser.
 */
const MOST_DRIFT = 10;
const LONG_PRESS_MS = 500;
// A touch this soon after scrolling may be meant only to stop it.
const AFTER_SCROLL_MS = 200;

let down: { x: number; y: number; at: number } | null = null;
let scrolledAt = -Infinity;
let usesTouch = false;

function follow({ touches, type, timeStamp }: TouchEvent): void {
  const touch = touches.length === 1 ? touches[0] : undefined;
  if (!touch) down = null;
  else if (type === 'touchstart')
    down = { x: touch.clientX, y: touch.clientY, at: timeStamp };
  else if (
    down &&
    Math.hypot(touch.clientX - down.x, touch.clientY - down.y) > MOST_DRIFT
  )
    down = null;
}

function lift(event: TouchEvent): void {
  const { target, timeStamp, cancelable } = event;
  const tap = down;
  down = null;
  if (!tap || !cancelable || !(target instanceof Element)) return;
  if (timeStamp - tap.at > LONG_PRESS_MS) return;
  if (scrolledAt > tap.at - AFTER_SCROLL_MS) return;
  const control = target.closest('button, a, input, textarea');
  if (!control?.matches('.press-target:enabled')) return;

  event.preventDefault();
  usesTouch = true;
  // The browser's own tap would also leave the field, and so close the keyboard.
  if (document.activeElement instanceof HTMLElement)
    document.activeElement.blur();
  control.dispatchEvent(
    new MouseEvent('click', {
      bubbles: true,
      detail: 1,
      clientX: tap.x,
      clientY: tap.y,
    }),
  );
}

// Having seen no press, the browser would ring the button that a dialog then focuses, as for a keyboard.
function markFocus({ target }: FocusEvent): void {
  if (target instanceof Element)
    target.toggleAttribute('data-by-touch', usesTouch);
}

const WATCHING = { capture: true, passive: true };
addEventListener('touchstart', follow, WATCHING);
addEventListener('touchmove', follow, WATCHING);
addEventListener(
  'scroll',
  ({ timeStamp }) => (scrolledAt = timeStamp),
  WATCHING,
);
addEventListener('keydown', () => (usesTouch = false), WATCHING);
addEventListener('focusin', markFocus, WATCHING);
addEventListener('touchend', lift, { passive: false });
