import type { Contact } from '@pbm/shared/model/records/types';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { newId } from '@/platform/newId';
import { FieldGroup } from '../forms/FieldGroup';
import { EMAIL_INPUT, NAME_INPUT, TextField } from '../forms/TextField';
import { Button } from '../ui/Button';
import { ThemedText } from '../ui/ThemedText';

type TypedContact = Record<keyof Contact, string>;

export const contactAsTyped = ({
  id,
  name,
  role,
  phone,
  email,
}: Pick<Contact, 'id'> & Partial<Contact>): TypedContact => ({
  id,
  name: name ?? '',
  role: role ?? '',
  phone: phone ?? '',
  email: email ?? '',
});

export function ContactsEditor(): ReactNode {
  const contacts = useFieldArray<{ contacts: TypedContact[] }, 'contacts'>({
    name: 'contacts',
  });
  return (
    <>
      <ThemedText role="heading" variant="heading">
        Contacts
      </ThemedText>
      {contacts.fields.length === 0 && (
        <ThemedText variant="small" color="muted">
          A partner, a planner, or a parent who pays.
        </ThemedText>
      )}
      {contacts.fields.map((contact, index) => (
        <FieldGroup
          key={contact.id}
          title={`Contact ${index + 1}`}
          onRemove={() => contacts.remove(index)}
        >
          <TextField
            name={`contacts.${index}.name`}
            label="Contact’s name"
            {...NAME_INPUT}
          />
          <TextField
            name={`contacts.${index}.role`}
            label="Role"
            placeholder="Groom, planner, bride’s father…"
          />
          <TextField
            name={`contacts.${index}.phone`}
            label="Contact’s phone"
            inputMode="tel"
          />
          <TextField
            name={`contacts.${index}.email`}
            label="Contact’s e-mail"
            {...EMAIL_INPUT}
          />
        </FieldGroup>
      ))}
      <Button
        small
        kind="secondary"
        icon="add"
        label="Add contact"
        onPress={() =>
          contacts.append(contactAsTyped({ id: newId() }), {
            focusName: `contacts.${contacts.fields.length}.name`,
          })
        }
      />
    </>
  );
}
