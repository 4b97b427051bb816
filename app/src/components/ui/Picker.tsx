import { foldText, wordMatcher } from '@pbm/shared/helpers/foldText';
import { useState, type ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { useTheme } from '@/hooks/useTheme';
import { LongList } from '@/platform/LongList';
import { useIsWide } from '@/platform/useIsWide';
import { DIALOG_WIDTH, RADIUS, SPACE } from '@/theme/tokens';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { ClosableHeading } from './ClosableHeading';
import { Column, layout } from './layout';
import { ListRow } from './ListRow';
import { SearchBox } from './SearchBox';
import type { Option } from './Segments';

export interface PickerOption extends Option<string> {
  detail?: string;
}

interface Props {
  title: string;
  options: readonly PickerOption[];
  value?: string;
  /** What to say when there is nothing to choose. */
  empty?: string;
  /** The options for a search, where their text is not all that finds them. */
  find?: (search: string) => readonly PickerOption[];
  onPick: (value: string) => void;
  onClose: () => void;
}

const SEARCH_FROM = 8;

/** A list to choose one option from. Render it while it is open. */
export function Picker({
  title,
  options,
  value,
  empty,
  find,
  onPick,
  onClose,
}: Props): ReactNode {
  const { colors } = useTheme();
  const [search, setSearch] = useState('');
  const isWide = useIsWide();
  const matches = wordMatcher(search);
  const shown = search
    ? (find?.(search) ??
      options.filter(({ label, detail = '' }) =>
        matches(foldText(`${label} ${detail}`)),
      ))
    : options;

  function pick(option: PickerOption): void {
    onClose();
    onPick(option.value);
  }

  return (
    <Modal
      aria-label={title}
      transparent={isWide}
      presentationStyle="pageSheet"
      onRequestClose={onClose}
    >
      <SafeAreaProvider>
        <SafeAreaView
          style={[
            layout.fill,
            { backgroundColor: isWide ? colors.scrim : colors.ground },
          ]}
        >
          <View
            style={[
              layout.fill,
              layout.content,
              isWide && [
                styles.dialog,
                {
                  backgroundColor: colors.ground,
                  borderColor: colors.hairline,
                },
              ],
            ]}
          >
            <Column padded gap="sm" style={{ paddingVertical: SPACE.sm }}>
              <ClosableHeading title={title} onClose={onClose} />
              {options.length >= SEARCH_FROM && (
                <SearchBox
                  label="Search"
                  autoFocus={isWide}
                  value={search}
                  onChange={setSearch}
                  onEnter={() => shown[0] && pick(shown[0])}
                />
              )}
            </Column>
            <LongList
              topKey={search}
              data={shown}
              keyExtractor={(option) => option.value}
              automaticallyAdjustKeyboardInsets
              ListEmptyComponent={
                <EmptyState
                  icon="search-outline"
                  title="Nothing to choose"
                  message={empty}
                />
              }
              renderItem={({ item }) => (
                <ListRow
                  title={item.label}
                  subtitle={item.detail}
                  trailing={
                    item.value === value && (
                      <Icon name="checkmark" color="brand" />
                    )
                  }
                  onPress={() => pick(item)}
                />
              )}
            />
          </View>
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    maxWidth: DIALOG_WIDTH,
    marginVertical: 2 * SPACE.xl,
    borderWidth: 1,
    borderRadius: RADIUS.panel,
    overflow: 'hidden',
  },
});
