import { usePathname } from 'expo-router';
import { useSetAtom } from 'jotai';
import { useEffect, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  KeyboardAvoidingView,
  StyleSheet,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sheetAtom, toastAtom, type Toast } from '@/atoms/overlays';
import { useAtomNow } from '@/hooks/useAtomNow';
import { useTheme } from '@/hooks/useTheme';
import { View } from '@/platform/primitives';
import { DIALOG_WIDTH, RADIUS, SPACE } from '@/theme/tokens';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout';
import { Tappable } from '../ui/Tappable';
import { ThemedText } from '../ui/ThemedText';

const SHOWN_MS = 4000;
const SHOWN_WITH_ACTION_MS = 10_000;
// Clears the tabs, a screen's pinned buttons and a sheet's last one.
const ABOVE_BUTTONS = 72;

function afterItsScreen(toast: Toast | null): Toast | null {
  if (!toast?.action || toast.holds) return toast;
  return toast.isFailure ? { message: toast.message } : null;
}

/** Toasts show at the bottom, clear of the figures that lead a screen. */
export function ToastHost(): ReactNode {
  const toast = useAtomNow(toastAtom);
  const setToast = useSetAtom(toastAtom);
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const pathname = usePathname();
  useEffect(() => () => setToast(afterItsScreen), [pathname, setToast]);
  // A sheet rises where the toast is.
  const sheet = useAtomNow(sheetAtom);
  useEffect(() => {
    if (sheet) setToast(afterItsScreen);
  }, [sheet, setToast]);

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
    <KeyboardAvoidingView behavior="padding" style={styles.host}>
      <View
        role="status"
        style={[
          layout.row,
          layout.content,
          styles.toast,
          {
            backgroundColor: colors.text,
            marginBottom: bottom + ABOVE_BUTTONS,
          },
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
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    justifyContent: 'flex-end',
    left: SPACE.sm,
    right: SPACE.sm,
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: DIALOG_WIDTH,
    paddingLeft: SPACE.md,
    borderRadius: RADIUS.control,
  },
  message: { flex: 1, paddingVertical: SPACE.sm },
  action: { justifyContent: 'center', paddingHorizontal: SPACE.sm },
});
