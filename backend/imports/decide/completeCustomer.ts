import { dequal } from 'dequal';
import type { Person } from '../read/entries';
import { differ, nameKey, phoneKey } from './personKeys';
import type { Plan } from './Plan';

/** Adds the customer `id`, or gives one who is here the details that they lack. */
export async function completeCustomer(
  plan: Plan,
  id: string,
  person: Person,
): Promise<void> {
  const current = plan.records.get('customers', id);
  const {
    email = null,
    phone = null,
    address = null,
    notes = '',
  } = current ?? {};
  // What a later row of the same file adds to a new customer has nowhere else to go.
  const isNew = current?.importId === plan.id;
  const remarks = [
    isNew &&
      nameKey(person.name) !== nameKey(current.name) &&
      `Also: ${person.name}`,
    isNew &&
      differ(phoneKey(person.phone), phoneKey(phone)) &&
      `Phone: ${person.phone}`,
    person.notes,
  ].filter((text) => text && !notes.includes(text));
  const details = {
    email: email ?? (person.email || null),
    phone: phone ?? (person.phone || null),
    address: address ?? (person.address || null),
    notes: [notes, ...remarks].filter(Boolean).join('\n'),
  };
  if (!current) {
    const deletedAt = person.isHidden ? plan.occasion.now : null;
    await plan.create(
      'customers',
      { id, name: person.name, ...details },
      { deletedAt },
    );
  } else if (!dequal(details, { email, phone, address, notes })) {
    await plan.update('customers', id, details);
  }
  if (current?.deletedAt && !person.isHidden)
    plan.findings.notice(person.row, 'the customer is hidden here.');
}
