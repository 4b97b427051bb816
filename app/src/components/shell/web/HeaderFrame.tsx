import { HeaderHeightContext } from 'expo-router/react-navigation';
import { createContext, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { View } from '@/platform/primitives';
import { SPACE } from '@/theme/tokens';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { Tappable } from '../../ui/Tappable';
import { ThemedText } from '../../ui/ThemedText';

const HEIGHT = 56;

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
  return (
    <>
      <View style={[layout.row, styles.header, !onBack && styles.inset]}>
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
          <HeaderHeightContext value={HEIGHT}>{children}</HeaderHeightContext>
        </HeaderSlotContext>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: { height: HEIGHT, paddingHorizontal: SPACE.xs },
  inset: { paddingLeft: SPACE.md },
  back: { alignItems: 'center', justifyContent: 'center' },
});
