import type { Customer } from '@pbm/shared/model/records/types';
import { joinDetails } from '@pbm/shared/helpers/joinDetails';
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

export const detailsOf = ({ phone, email, address }: Customer): string =>
  joinDetails(phone, email, address?.replace(/\s*\n\s*/g, ', '));

/** How to reach the customer, and each of their contacts. */
export function ContactsSheet({ customer }: { customer: Customer }): ReactNode {
  const { id, contacts } = customer;
  const people = [
    { person: customer, details: detailsOf(customer) },
    ...contacts.map((person) => ({
      person,
      details: joinDetails(person.role, person.phone, person.email),
    })),
  ];
  const sheet = useSheet();

  function edit(): void {
    sheet.close();
    router.push({ pathname: '/customers/form', params: { id } });
  }

  return (
    <Sheet title="Contact details">
      {people.map(({ person, details }) => (
        <Row key={person.id}>
          <Avatar name={person.name} />
          <View style={layout.fill}>
            <ThemedText>{person.name}</ThemedText>
            <ThemedText selectable variant="small" color="muted">
              {details}
            </ThemedText>
          </View>
          <ReachButtons named person={person} />
        </Row>
      ))}
      <Button kind="secondary" label="Edit details" onPress={edit} />
    </Sheet>
  );
}
