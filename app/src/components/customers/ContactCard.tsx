import type { Customer } from '@pbm/shared/model/records/types';
import { joinDetails } from '@pbm/shared/helpers/joinDetails';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSheet } from '@/hooks/useSheet';
import { View } from '@/platform/primitives';
import { SPACE } from '@/theme/tokens';
import { BadgeRow, PENDING_BADGE } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { layout, Row } from '../ui/layout';
import { Tappable } from '../ui/Tappable';
import { ThemedText } from '../ui/ThemedText';
import { ContactsSheet, detailsOf } from './ContactsSheet';
import { ReachButtons } from './ReachButtons';

// A longer name takes the smaller type.
const LONG_NAME = 20;

/** One line however much there is, so that the history starts high. A tap shows all of it. */
function DetailsLine({ customer }: { customer: Customer }): ReactNode {
  const sheet = useSheet();
  const { contacts } = customer;
  const names = contacts
    .map(({ name, role }) => (role ? `${name} (${role})` : name))
    .join(', ');
  const text = joinDetails(detailsOf(customer), names);
  if (text === '') return null;
  return (
    <Tappable
      aria-label={`Contact details: ${text}`}
      onPress={() => sheet.open(<ContactsSheet customer={customer} />)}
      style={[layout.row, styles.details]}
    >
      <ThemedText
        variant="caption"
        color="muted"
        numberOfLines={1}
        style={styles.text}
      >
        {text}
      </ThemedText>
      {contacts.length > 0 && (
        <Icon name="people-outline" color="brand" size={16} />
      )}
      <Icon name="chevron-forward" size={14} />
    </Tappable>
  );
}

export function ContactCard({
  customer,
  pending,
}: {
  customer: Customer;
  pending: boolean;
}): ReactNode {
  const { name } = customer;
  return (
    <Row gap="xs">
      <View style={layout.fill}>
        <ThemedText
          role="heading"
          variant={name.length > LONG_NAME ? 'heading' : 'title'}
        >
          {name}
        </ThemedText>
        <BadgeRow badges={[pending && PENDING_BADGE]} />
        <DetailsLine customer={customer} />
      </View>
      <ReachButtons person={customer} />
    </Row>
  );
}

const styles = StyleSheet.create({
  // The target keeps its full height, and takes a line's room.
  details: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: SPACE.xs,
    marginVertical: -SPACE.sm - SPACE.xs,
  },
  text: { flexShrink: 1 },
});
