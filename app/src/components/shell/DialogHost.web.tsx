import { useSetAtom } from 'jotai';
import { Modal, StyleSheet, View } from 'react-native';
import { useAtomNow } from '@/hooks/useAtomNow';
import { useTheme } from '@/hooks/useTheme';
import { dialogAtom } from '@/platform/openDialog';
import { useBackGuard } from '@/platform/useBackGuard';
import { RADIUS, SPACE } from '@/theme/tokens';
import { Button } from '../ui/Button';
import { ThemedText } from '../ui/ThemedText';
import type * as Native from './DialogHost';

export const DialogHost: typeof Native.DialogHost = () => {
  const dialog = useAtomNow(dialogAtom);
  const setDialog = useSetAtom(dialogAtom);
  const { colors } = useTheme();
  const answer = (choice: number | null): void => {
    setDialog(null);
    dialog?.resolve(choice);
  };
  useBackGuard({ active: dialog !== null, onBack: () => answer(null) });
  if (!dialog) return null;

  return (
    <Modal
      transparent
      aria-label={dialog.title}
      onRequestClose={() => answer(null)}
    >
      <View style={[styles.scrim, { backgroundColor: colors.scrim }]}>
        <View style={[styles.box, { backgroundColor: colors.surface }]}>
          <ThemedText variant="heading">{dialog.title}</ThemedText>
          {dialog.message ? (
            <ThemedText color="muted">{dialog.message}</ThemedText>
          ) : null}
          <View style={styles.buttons}>
            {dialog.choices.map(({ label, destructive }, index) => (
              <Button
                key={label}
                label={label}
                kind={destructive ? 'danger' : 'primary'}
                onPress={() => answer(index)}
              />
            ))}
            <Button
              label={dialog.cancel ?? 'Cancel'}
              kind="plain"
              onPress={() => answer(null)}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
};

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.lg,
  },
  box: {
    width: '100%',
    maxWidth: 400,
    padding: SPACE.lg,
    gap: SPACE.sm,
    borderRadius: RADIUS.panel,
  },
  buttons: { gap: SPACE.sm, marginTop: SPACE.sm },
});
