import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { Studio } from '@/sync/Studio';
import { Avatar } from '../ui/Avatar';
import { ListRow } from '../ui/ListRow';

interface Props {
  id: string;
  studio: Studio;
  /** The name on a document, which can differ from today's. */
  billedAs?: string;
}

export function CustomerLink({ id, studio, billedAs }: Props): ReactNode {
  const name = studio.get('customers', id)?.name;
  if (!name) return null;
  return (
    <ListRow
      leading={<Avatar name={name} size={36} />}
      title={name}
      subtitle={
        billedAs && billedAs !== name ? `Billed as ${billedAs}` : 'Customer'
      }
      onPress={() => router.push(`/customers/${id}`)}
    />
  );
}
