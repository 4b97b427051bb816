import { LIMITS } from '@pbm/shared/helpers/limits';
import { DEFAULTS } from '@pbm/shared/model/fillFields';
import type { Customer } from '@pbm/shared/model/records/types';
import { dequal } from 'dequal';
import type { Person } from '../read/entries';
import { cutTo } from '../read/Sheet';
import type { ImportPlan } from './ImportPlan';
import { differ, nameKey, phoneKey } from './personKeys';

/** Adds the customer, or gives one who is here the details that they lack. */
export function completeCustomer(
  plan: ImportPlan,
  match: Customer | undefined,
  person: Person,
): Customer {
  const current = match ?? {
    ...DEFAULTS.customers,
    ...plan.newRecord(),
    name: person.name,
    deletedAt: person.isHidden ? plan.now : null,
  };
  const kept = (label: string, value: string, same: boolean): string[] =>
    value && !same ? [`${label}: ${value}`] : [];
  // What a later row of the same file adds to a new customer has nowhere else to go.
  const isNew = current.importId === plan.id;
  const remarks = [
    ...(isNew
      ? kept(
          'Also',
          person.name,
          nameKey(person.name) === nameKey(current.name),
        )
      : []),
    ...(isNew
      ? kept(
          'Phone',
          person.phone,
          !differ(phoneKey(person.phone), phoneKey(current.phone)),
        )
      : []),
    person.notes,
  ].filter((text) => !current.notes.includes(text));
  const customer = {
    ...current,
    email: current.email ?? (person.email || null),
    phone: current.phone ?? (person.phone || null),
    address: current.address ?? (person.address || null),
    notes: cutTo(
      [current.notes, ...remarks].filter(Boolean).join('\n'),
      LIMITS.textLength,
    ),
  };
  return match && dequal(customer, match)
    ? match
    : plan.customers.put(customer);
}
