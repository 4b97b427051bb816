import type { ReactNode } from 'react';
import { useSheet } from '@/hooks/useSheet';
import { IconButton } from './IconButton';
import { MenuSheet, type MenuItem } from './MenuSheet';

interface Props {
  title: string;
  /** Tells the button from another that is in sight. */
  label?: string;
  items: readonly (MenuItem | false)[];
}

/** A header's "more" button, with the actions that are needed less often. */
export function MenuButton({
  title,
  label = 'More actions',
  items,
}: Props): ReactNode {
  const sheet = useSheet();
  if (!items.some(Boolean)) return null;
  return (
    <IconButton
      icon="ellipsis-horizontal"
      label={label}
      onPress={() => sheet.open(<MenuSheet title={title} items={items} />)}
    />
  );
}
