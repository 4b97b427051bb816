import { useSetAtom } from 'jotai';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toastAtom } from '@/atoms/overlays';
import { useAtomNow } from '@/hooks/useAtomNow';
import { useTheme } from '@/hooks/useTheme';
import { View } from '@/platform/primitives';
import { RADIUS, SPACE } from '@/theme/tokens';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout';
import { Tappable } from '../ui/Tappable';
import { ThemedText } from '../ui/ThemedText';

const SHOWN_MS = 4000;
const SHOWN_WITH_ACTION_MS = 10_000;
const HEADER_HEIGHT = 64;

/** Toasts show under the header, where neither the keyboard nor the pinned buttons are. */
export function ToastHost(): ReactNode {
  const toast = useAtomNow(toastAtom);
  const setToast = useSetAtom(toastAtom);
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, setToast]);
  if (!toast) return null;

  const { message, action } = toast;
  return (
    <View style={[styles.host, { top: top + HEADER_HEIGHT }]}>
      <View
        role="status"
        style={[
          layout.row,
          layout.content,
          styles.toast,
          { backgroundColor: colors.text },
        ]}
      >
        <ThemedText variant="small" color="ground" style={styles.message}>
          {message}
        </ThemedText>
        {action && (
          <Tappable
            style={styles.action}
            onPress={() => {
              setToast(null);
              action.onPress();
            }}
          >
            <ThemedText variant="small" strong color="brandSoft">
              {action.label}
            </ThemedText>
          </Tappable>
        )}
        <IconButton
          icon="close"
          label="Dismiss"
          color="ground"
          onPress={() => setToast(null)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: SPACE.sm,
    right: SPACE.sm,
    pointerEvents: 'box-none',
  },
  toast: { paddingLeft: SPACE.md, borderRadius: RADIUS.control },
  message: { flex: 1, paddingVertical: SPACE.sm },
  action: { justifyContent: 'center', paddingHorizontal: SPACE.sm },
});
