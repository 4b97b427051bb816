import {
  findDuplicates,
  type Duplicate,
  type PersonField,
} from '@pbm/shared/rules/people/findDuplicates';
import type { Customer } from '@pbm/shared/model/records/types';
import { useDeferredValue, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Banner } from '../ui/Banner';

export interface DuplicateOffer {
  label: string;
  onPress: (customerId: string) => void;
}

interface Props {
  field: PersonField;
  /** Those on file, less the one who is being edited. */
  customers: readonly Customer[];
  offer: DuplicateOffer;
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
  customers,
  offer,
}: Props): ReactNode {
  const typed = useDeferredValue(
    useWatch<Record<string, string>, string>({ name: field }),
  );
  const [other] = findDuplicates(customers, field, typed);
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
