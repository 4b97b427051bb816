import {
  findDuplicates,
  type Duplicate,
  type PersonField,
} from '@pbm/shared/people/findDuplicates';
import { useDeferredValue, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { Studio } from '@/sync/Studio';
import { Banner } from '../ui/Banner';

export interface DuplicateOffer {
  label: string;
  onPress: (customerId: string) => void;
}

interface Props {
  field: PersonField;
  studio: Studio;
  offer: DuplicateOffer;
  /** The customer being edited, who is no duplicate of themselves. */
  exceptId?: string;
}

const FINDINGS: Record<PersonField, string> = {
  name: 'has a name much like this one',
  phone: 'already has this phone number',
  email: 'already has this e-mail address',
};

function whoIs({ customer, person }: Duplicate): string {
  const name = customer.deletedAt
    ? `${customer.name}, who is hidden`
    : customer.name;
  if (person !== customer) return `${person.name}, a contact of ${name},`;
  return customer.deletedAt ? `${name},` : name;
}

export function DuplicateWarning({
  field,
  studio,
  offer,
  exceptId,
}: Props): ReactNode {
  const typed = useDeferredValue(
    useWatch<Record<string, string>, string>({ name: field }),
  );
  const other = findDuplicates(studio.all('customers'), field, typed).find(
    ({ customer }) => customer.id !== exceptId,
  );
  if (!other) return null;
  return (
    <Banner
      alert
      tone="warning"
      message={`${whoIs(other)} ${FINDINGS[field]}.`}
      action={{
        label: offer.label,
        onPress: () => offer.onPress(other.customer.id),
      }}
    />
  );
}
