import type { ReactNode } from 'react';
import { Icon } from '../ui/Icon';
import { ListRow, type ListRowProps } from '../ui/ListRow';

/** A row that leads to a screen or a sheet. */
export const SettingRow = (props: ListRowProps): ReactNode => (
  <ListRow trailing={<Icon name="chevron-forward" size={18} />} {...props} />
);
