import type { Customer } from '@pbm/shared/records/types';
import { joinDetails } from '@pbm/shared/text/joinDetails';
import type { ReactNode } from 'react';
import { useSheet } from '@/hooks/useSheet';
import { View } from '@/platform/primitives';
import { SPACE } from '@/theme/tokens';
import { Avatar } from '../ui/Avatar';
import { BadgeRow, PENDING_BADGE } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Column, layout, Row } from '../ui/layout';
import { Tappable } from '../ui/Tappable';
import { ThemedText } from '../ui/ThemedText';
import { ContactsSheet } from './ContactsSheet';
import { ReachButtons } from './ReachButtons';

// A longer name needs the whole width, so the buttons move down beside the details.
const LONG_NAME = 24;

/** One line however many there are, so that the totals stay in sight. */
function ContactsLine({ customer }: { customer: Customer }): ReactNode {
  const sheet = useSheet();
  const names = customer.contacts
    .map(({ name, role }) => (role ? `${name} (${role})` : name))
    .join(', ');
  return (
    <Tappable
      aria-label={`Contacts: ${names}`}
      onPress={() => sheet.open(<ContactsSheet customer={customer} />)}
      style={[layout.row, { gap: SPACE.sm, marginVertical: -SPACE.xs }]}
    >
      <Icon name="people-outline" color="brand" size={18} />
      <ThemedText variant="small" numberOfLines={1} style={layout.fill}>
        {names}
      </ThemedText>
      <Icon name="chevron-forward" size={16} />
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
  const { name, phone, email, address, contacts } = customer;
  const details = joinDetails(
    phone,
    email,
    address?.replace(/\s*\n\s*/g, ', '),
  );
  const long = name.length > LONG_NAME;
  const actions = <ReachButtons person={customer} />;
  return (
    <Column gap="xs">
      <Row>
        <Avatar name={name} size={44} />
        <View style={layout.fill}>
          <ThemedText role="heading" variant={long ? 'heading' : 'title'}>
            {name}
          </ThemedText>
          <BadgeRow badges={[pending && PENDING_BADGE]} />
        </View>
        {!long && actions}
      </Row>
      {details !== '' && (
        <Row>
          <ThemedText
            selectable
            variant="caption"
            color="muted"
            style={layout.fill}
          >
            {details}
          </ThemedText>
          {long && actions}
        </Row>
      )}
      {contacts.length > 0 && <ContactsLine customer={customer} />}
    </Column>
  );
}
