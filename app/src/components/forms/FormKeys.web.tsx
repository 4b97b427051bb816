import { useEffect, useRef, type KeyboardEvent } from 'react';
import { useIsWide } from '@/platform/useIsWide';
import type * as Native from './FormKeys';

/** At a desk, a form opens on its first field and Enter saves it. In a text of several lines that takes Ctrl or Cmd. */
export const FormKeys: typeof Native.FormKeys = ({ onSubmit, children }) => {
  const isWide = useIsWide();
  const form = useRef<HTMLDivElement>(null);
  useEffect(() => {
    if (!isWide || form.current?.contains(document.activeElement)) return;
    form.current
      ?.querySelector<HTMLElement>('input, textarea')
      ?.focus({ preventScroll: true });
  }, [isWide]);

  function saveOnEnter(event: KeyboardEvent): void {
    const { key, repeat, isComposing, ctrlKey, metaKey } = event.nativeEvent;
    const target = event.target as Element;
    if (key !== 'Enter' || repeat || isComposing) return;
    // An open picker's keys also come this way, though it is drawn elsewhere.
    if (!event.currentTarget.contains(target)) return;
    if (target.tagName !== 'INPUT' && !ctrlKey && !metaKey) return;
    event.preventDefault();
    // The field would otherwise give up the focus, also when the save is refused.
    event.stopPropagation();
    onSubmit();
  }

  return (
    <div
      ref={form}
      style={{ display: 'contents' }}
      onKeyDownCapture={isWide ? saveOnEnter : undefined}
    >
      {children}
    </div>
  );
};
