import type { BillTo, Customer } from '@pbm/shared/model/records/types';
import { billToNamed, billToOf } from '@pbm/shared/rules/people/payers';
import type { ReactNode } from 'react';
import { Button } from '../ui/Button';
import { Row } from '../ui/layout';

interface Props {
  customer: Customer | undefined;
  /** The name in the field now. */
  chosen: string;
  onChoose: (payer: BillTo) => void;
}

/** The customer and their contacts, each one tap from being the payer. */
export function PayerButtons({ customer, chosen, onChoose }: Props): ReactNode {
  if (!customer) return null;
  const { name, contacts } = customer;
  const names = new Set([name, ...contacts.map((contact) => contact.name)]);
  names.delete(chosen);
  if (names.size === 0) return null;
  return (
    <Row wrap>
      {Array.from(names, (each) => (
        <Button
          key={each}
          small
          kind="secondary"
          icon="person-outline"
          label={each}
          onPress={() =>
            onChoose(each === name ? billToOf(customer) : billToNamed(each))
          }
        />
      ))}
    </Row>
  );
}
