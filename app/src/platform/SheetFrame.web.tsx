import {
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { DIALOG_WIDTH, RADIUS } from '@/theme/tokens';
import { View } from './primitives';
import type * as Native from './SheetFrame';
import './sheetFrame.css';
import { useIsWide } from './useIsWide';

const PANEL = {
  position: 'relative',
  flexShrink: 1,
  overflow: 'hidden',
} as const;

const DIALOG = {
  width: DIALOG_WIDTH,
  margin: 'auto',
  borderWidth: 1,
  borderRadius: RADIUS.panel,
} as const;

let firstOpener: Element | null = null;

/** A sheet that takes another's place gives the focus back to what opened the first. */
function findOpener(): Element | null {
  if (!document.querySelector('.sheet')) firstOpener = document.activeElement;
  return firstOpener;
}

const isTopmost = (dialog: Element | null): boolean =>
  [...document.querySelectorAll('[aria-modal]')].at(-1) === dialog;

export const SheetFrame: typeof Native.SheetFrame = (props) => {
  const { title, scrim, style, topInset, onRequestClose, children } = props;
  const dialog = useRef<HTMLDivElement>(null);
  const isWide = useIsWide();
  const [opener] = useState(findOpener);

  // Moving the focus is slow enough to delay the first frame.
  const hasOpened = useDeferredValue(true, false);
  useEffect(() => {
    if (!hasOpened) return;
    if (!dialog.current?.contains(document.activeElement))
      dialog.current?.focus({ preventScroll: true });
    return () => {
      if (opener instanceof HTMLElement && opener !== document.body)
        opener.focus({ preventScroll: true });
    };
  }, [hasOpened, opener]);

  // On release, as a Modal does it, so that one press never closes both.
  const closeOnEscape = useEffectEvent((event: KeyboardEvent) => {
    if (event.key !== 'Escape' || !isTopmost(dialog.current)) return;
    event.stopPropagation();
    onRequestClose();
  });
  // On the window, since a tap or a button that goes away leaves the focus outside the sheet.
  useEffect(() => {
    addEventListener('keyup', closeOnEscape, true);
    return () => removeEventListener('keyup', closeOnEscape, true);
  }, []);

  return (
    <div
      ref={dialog}
      role="dialog"
      aria-modal
      aria-label={title}
      tabIndex={-1}
      className="view sheet"
      style={{ paddingTop: topInset, paddingBottom: isWide ? topInset : 0 }}
    >
      <div
        className="sheet-scrim"
        style={{ background: scrim }}
        onClick={onRequestClose}
      />
      <View style={[style, PANEL, isWide && DIALOG]}>
        <div className="view sheet-content">{children}</div>
      </View>
    </div>
  );
};
