import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { StaysInSightContext, useStudio } from '@/hooks/useStudio';
import { useTheme } from '@/hooks/useTheme';
import { View } from '@/platform/primitives';
import { HEADER_HEIGHT, RADIUS, SPACE } from '@/theme/tokens';
import { SyncStrip } from '../../sync/SyncStrip';
import { Avatar } from '../../ui/Avatar';
import { Icon } from '../../ui/Icon';
import { layout, Row } from '../../ui/layout';
import { Tappable } from '../../ui/Tappable';
import { ThemedText } from '../../ui/ThemedText';
import { TABS } from '../tabs';
import type { TabBarProps } from './TabBar';

// In a narrower window the labels go under their icons, which leaves the table its columns.
const FULL_FROM = 1280;

function StudioName({ isRail }: { isRail: boolean }): ReactNode {
  const { businessName, email } = useStudio().user;
  const name = businessName || email;
  return (
    <Row style={[styles.studio, isRail && styles.centred]}>
      <Avatar name={name} size={32} />
      {!isRail && (
        <ThemedText
          strong
          variant="small"
          numberOfLines={2}
          style={layout.fill}
        >
          {name}
        </ThemedText>
      )}
    </Row>
  );
}

/** The tabs on a wide screen, where they stay in reach of every screen. */
export function SideBar({ current, onOpen }: TabBarProps): ReactNode {
  const { colors } = useTheme();
  const isRail = useWindowDimensions().width < FULL_FROM;
  return (
    <StaysInSightContext value>
      <nav
        className="view side-bar"
        style={{ background: colors.surface, borderColor: colors.hairline }}
      >
        <StudioName isRail={isRail} />
        <View role="tablist" aria-orientation="vertical" style={styles.tabs}>
          {TABS.map(({ name, title, icon }) => {
            const chosen = name === current;
            const color = chosen ? 'onBrand' : 'muted';
            return (
              <Tappable
                key={name}
                role="tab"
                aria-label={title}
                aria-selected={chosen}
                repeatable
                style={[
                  styles.tab,
                  isRail ? styles.stacked : styles.inline,
                  chosen && { backgroundColor: colors.brand },
                ]}
                onPress={() => onOpen(name)}
              >
                <Icon
                  name={chosen ? icon : `${icon}-outline`}
                  color={color}
                  size={20}
                />
                <ThemedText
                  strong
                  variant={isRail ? 'caption' : 'small'}
                  color={color}
                >
                  {title}
                </ThemedText>
              </Tappable>
            );
          })}
        </View>
        <SyncStrip stacked />
      </nav>
    </StaysInSightContext>
  );
}

const styles = StyleSheet.create({
  studio: { height: HEADER_HEIGHT, paddingHorizontal: SPACE.md },
  centred: { justifyContent: 'center' },
  tabs: { flexGrow: 1, gap: SPACE.xs, padding: SPACE.sm - 2 },
  tab: { alignItems: 'center', borderRadius: RADIUS.control },
  stacked: { gap: 2, paddingVertical: SPACE.sm },
  inline: {
    flexDirection: 'row',
    gap: SPACE.sm + SPACE.xs,
    paddingHorizontal: SPACE.md,
  },
});
