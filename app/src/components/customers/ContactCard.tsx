import type { Customer } from '@pbm/shared/records/types';
import { joinDetails } from '@pbm/shared/text/joinDetails';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAttempt } from '@/hooks/useAttempt';
import { Avatar } from '../ui/Avatar';
import { BadgeRow, PENDING_BADGE } from '../ui/Badge';
import { IconButton } from '../ui/IconButton';
import { Column, layout, Row } from '../ui/layout';
import { ThemedText } from '../ui/ThemedText';
import { callLink, mailLink } from './contactLinks';

// A longer name needs the whole width, so the buttons move down beside the details.
const LONG_NAME = 24;

export function ContactCard({
  customer,
  pending,
}: {
  customer: Customer;
  pending: boolean;
}): ReactNode {
  const { name, phone, email, address } = customer;
  const attempt = useAttempt();
  const details = joinDetails(
    phone,
    email,
    address?.replace(/\s*\n\s*/g, ', '),
  );
  const long = name.length > LONG_NAME;
  const actions = (
    <View style={layout.row}>
      {phone && (
        <IconButton
          icon="call-outline"
          label="Call"
          onPress={() => attempt(() => openURL(callLink(phone)))}
        />
      )}
      {email && (
        <IconButton
          icon="mail-outline"
          label="Send e-mail"
          onPress={() => attempt(() => openURL(mailLink(email)))}
        />
      )}
    </View>
  );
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
    </Column>
  );
}
