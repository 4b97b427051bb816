import type { Customer } from '@pbm/shared/records/types';
import { joinDetails } from '@pbm/shared/text/joinDetails';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useSheet } from '@/hooks/useSheet';
import { View } from '@/platform/primitives';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { layout, Row } from '../ui/layout';
import { Sheet } from '../ui/Sheet';
import { ThemedText } from '../ui/ThemedText';
import { ReachButtons } from './ReachButtons';

export function ContactsSheet({ customer }: { customer: Customer }): ReactNode {
  const { id, contacts } = customer;
  const sheet = useSheet();

  function edit(): void {
    sheet.close();
    router.push({ pathname: '/customers/form', params: { id } });
  }

  return (
    <Sheet title="Contacts">
      {contacts.map((contact) => (
        <Row key={contact.id}>
          <Avatar name={contact.name} />
          <View style={layout.fill}>
            <ThemedText>{contact.name}</ThemedText>
            <ThemedText selectable variant="small" color="muted">
              {joinDetails(contact.role, contact.phone, contact.email)}
            </ThemedText>
          </View>
          <ReachButtons named person={contact} />
        </Row>
      ))}
      <Button kind="secondary" label="Edit contacts" onPress={edit} />
    </Sheet>
  );
}
