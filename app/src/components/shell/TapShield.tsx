import { useSetAtom } from 'jotai';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { lastTapAtom } from '@/atoms/overlays';
import { useAtomNow } from '@/hooks/useAtomNow';

const DOUBLE_TAP_MS = 450;
const REACH = 28;

/**
 * Covers the spot that was just tapped. The second half of a double tap would otherwise land
 * on whatever has taken that place, such as Share after Save, and that cannot be undone.
 */
export function TapShield(): ReactNode {
  const tap = useAtomNow(lastTapAtom);
  const setTap = useSetAtom(lastTapAtom);
  useEffect(() => {
    if (!tap) return;
    const timer = setTimeout(() => setTap(null), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [tap, setTap]);
  if (!tap) return null;
  return (
    <View
      aria-hidden
      collapsable={false}
      onStartShouldSetResponder={() => true}
      style={{
        position: 'absolute',
        left: tap.x - REACH,
        top: tap.y - REACH,
        width: 2 * REACH,
        height: 2 * REACH,
        // A double click on an empty box would select the whole page.
        userSelect: 'none',
      }}
    />
  );
}
