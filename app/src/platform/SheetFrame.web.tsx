import {
  useDeferredValue,
  useEffect,
  useRef,
  useState,
  type KeyboardEvent,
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

export const SheetFrame: typeof Native.SheetFrame = (props) => {
  const { title, scrim, style, topInset, onRequestClose, children } = props;
  const dialog = useRef<HTMLDivElement>(null);
  const isWide = useIsWide();
  const [opener] = useState(() => document.activeElement);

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
  function closeOnEscape(event: KeyboardEvent<HTMLElement>): void {
    const { key, target, currentTarget } = event;
    // Keys pressed in a picker over the sheet also arrive here.
    if (key !== 'Escape' || !currentTarget.contains(target as Node)) return;
    event.stopPropagation();
    onRequestClose();
  }

  return (
    <div
      ref={dialog}
      role="dialog"
      aria-modal
      aria-label={title}
      tabIndex={-1}
      className="view sheet"
      style={{ paddingTop: topInset, paddingBottom: isWide ? topInset : 0 }}
      onKeyUp={closeOnEscape}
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
