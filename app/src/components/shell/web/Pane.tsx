import { useEffect, useRef, type ReactNode } from 'react';
import { useTheme } from '@/hooks/useTheme';
import './pane.css';

interface Props {
  covered: boolean;
  /** Its part of a wide screen. Left out, it fills its parent. */
  place?: 'list' | 'beside-list' | 'beside-tabs';
  /** Takes the focus when it comes into sight, so that the Tab key need not cross the list first. */
  takesFocus?: boolean;
  children: ReactNode;
}

/** Holds one screen. A covered one keeps its state, layout and scroll position. */
export function Pane({
  covered,
  place,
  takesFocus,
  children,
}: Props): ReactNode {
  const { colors } = useTheme();
  const pane = useRef<HTMLDivElement>(null);

  useEffect(() => {
    if (!takesFocus || covered) return;
    const opener = document.activeElement;
    if (pane.current?.contains(opener)) return;
    pane.current?.focus({ preventScroll: true });
    return () => {
      if (
        opener instanceof HTMLElement &&
        document.activeElement === document.body
      )
        opener.focus({ preventScroll: true });
    };
  }, [takesFocus, covered]);

  return (
    <div
      ref={pane}
      className="view pane"
      data-place={place}
      aria-hidden={covered || undefined}
      tabIndex={takesFocus ? -1 : undefined}
      style={{ borderColor: colors.hairline }}
    >
      {children}
    </div>
  );
}
