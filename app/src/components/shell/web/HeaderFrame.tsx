import { HeaderHeightContext } from 'expo-router/react-navigation';
import { createContext, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { View } from '@/platform/primitives';
import { useIsWide } from '@/platform/useIsWide';
import { HEADER_HEIGHT, SPACE } from '@/theme/tokens';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { Tappable } from '../../ui/Tappable';
import { ThemedText } from '../../ui/ThemedText';

interface HeaderSlot {
  element: HTMLElement;
  /** A tab's header shows its title already. */
  hasTitle: boolean;
}

/** Where a screen's `ScreenHeader` draws, in the same pass as the screen. */
export const HeaderSlotContext = createContext<HeaderSlot | null>(null);

function createSlot(hasTitle: boolean): HeaderSlot {
  const element = document.createElement('div');
  element.style.display = 'contents';
  return { element, hasTitle };
}

interface Props {
  title?: string;
  onBack?: () => void;
  children: ReactNode;
}

/** A screen under its header. */
export function HeaderFrame({ title, onBack, children }: Props): ReactNode {
  const [slot] = useState(() => createSlot(title !== undefined));
  const { colors } = useTheme();
  const ruled = useIsWide() && [styles.ruled, { borderColor: colors.hairline }];
  return (
    <>
      <View style={[layout.row, styles.header, !onBack && styles.inset, ruled]}>
        {onBack && (
          <Tappable
            role="link"
            aria-label="Go back"
            repeatable
            style={styles.back}
            onPress={onBack}
          >
            <Icon name="arrow-back" color="brand" size={24} />
          </Tappable>
        )}
        {title !== undefined && (
          <ThemedText role="heading" variant="title" style={layout.fill}>
            {title}
          </ThemedText>
        )}
        <div
          style={{ display: 'contents' }}
          ref={(holder) => holder?.replaceChildren(slot.element)}
        />
      </View>
      <View style={layout.fill}>
        <HeaderSlotContext value={slot}>
          <HeaderHeightContext value={HEADER_HEIGHT}>
            {children}
          </HeaderHeightContext>
        </HeaderSlotContext>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: { height: HEADER_HEIGHT, paddingHorizontal: SPACE.xs },
  ruled: {
    borderBottomWidth: 1,
    marginBottom: SPACE.sm,
    paddingRight: SPACE.sm,
  },
  inset: { paddingLeft: SPACE.md },
  back: { alignItems: 'center', justifyContent: 'center' },
});
