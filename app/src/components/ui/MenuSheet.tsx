import type { ReactNode } from 'react';
import { useSheet } from '@/hooks/useSheet';
import { View } from '@/platform/primitives';
import { SPACE } from '@/theme/tokens';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuItem {
  label: string;
  icon: IconName;
  hint?: string;
  destructive?: boolean;
  onPress: () => void;
}

interface Props {
  title: string;
  items: readonly (MenuItem | false)[];
  children?: ReactNode;
}

export function MenuSheet({ title, items, children }: Props): ReactNode {
  const { close } = useSheet();
  return (
    <Sheet title={title}>
      {children}
      <View style={{ marginHorizontal: -SPACE.md }}>
        {items.map(
          (item) =>
            item && (
              <ListRow
                key={item.label}
                title={item.label}
                subtitle={item.hint}
                icon={item.icon}
                tone={item.destructive ? 'danger' : 'brand'}
                onPress={() => {
                  close();
                  item.onPress();
                }}
              />
            ),
        )}
      </View>
    </Sheet>
  );
}
