import { sameContact } from '@pbm/shared/search/customerSearch';
import { useDeferredValue, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { Studio } from '@/sync/Studio';
import { Banner } from '../ui/Banner';

interface Props {
  field: 'phone' | 'email';
  studio: Studio;
  /** The customer being edited, who is no duplicate of themselves. */
  exceptId?: string;
}

export function DuplicateWarning({
  field,
  studio,
  exceptId,
}: Props): ReactNode {
  const typed = useDeferredValue(
    useWatch<Record<string, string>, string>({ name: field }),
  );
  const other = studio
    .all('customers')
    .find(
      (each) => each.id !== exceptId && sameContact(field, typed, each[field]),
    );
  if (!other) return null;
  const what = field === 'phone' ? 'phone number' : 'e-mail address';
  const who = other.deletedAt ? `${other.name}, who is hidden,` : other.name;
  return (
    <Banner alert tone="warning" message={`${who} already has this ${what}.`} />
  );
}
