import type { Customer } from '@pbm/shared/records/types';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAttempt } from '@/hooks/useAttempt';
import { useSheet } from '@/hooks/useSheet';
import { Avatar } from '../ui/Avatar';
import { BadgeRow, PENDING_BADGE } from '../ui/Badge';
import { Button } from '../ui/Button';
import { layout, Row } from '../ui/layout';
import { ThemedText } from '../ui/ThemedText';
import { callLink, mailLink } from './contactLinks';
import { StatementSheet } from './StatementSheet';

const LONG_NAME = 28;

export function ContactCard({
  customer,
  pending,
}: {
  customer: Customer;
  pending: boolean;
}): ReactNode {
  const { id, name, phone, email, address } = customer;
  const attempt = useAttempt();
  const sheet = useSheet();
  return (
    <>
      <Row gap="md">
        <Avatar name={name} size={52} />
        <View style={layout.fill}>
          <ThemedText
            role="heading"
            variant={name.length > LONG_NAME ? 'heading' : 'title'}
          >
            {name}
          </ThemedText>
          {[phone, email, address?.replace(/\s*\n\s*/g, ', ')].map(
            (detail, index) =>
              detail && (
                <ThemedText
                  key={index}
                  numberOfLines={2}
                  selectable
                  variant="small"
                  color="muted"
                >
                  {detail}
                </ThemedText>
              ),
          )}
          <BadgeRow badges={[pending && PENDING_BADGE]} />
        </View>
      </Row>
      <Row wrap>
        {phone && (
          <Button
            small
            grow
            kind="secondary"
            icon="call-outline"
            label="Call"
            onPress={() => attempt(() => openURL(callLink(phone)))}
          />
        )}
        {email && (
          <Button
            small
            grow
            kind="secondary"
            icon="mail-outline"
            label="E-mail"
            onPress={() => attempt(() => openURL(mailLink(email)))}
          />
        )}
        <Button
          small
          grow
          kind="secondary"
          icon="reader-outline"
          label="Statement"
          onPress={() => sheet.open(<StatementSheet customerId={id} />)}
        />
      </Row>
    </>
  );
}
