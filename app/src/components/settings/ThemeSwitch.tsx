import type { ThemeChoice } from '@pbm/shared/model/records/kinds';
import type { User } from '@pbm/shared/model/records/types';
import type { ReactNode } from 'react';
import { useSave } from '@/hooks/useSave';
import { View } from '@/platform/primitives';
import { layout } from '../ui/layout';
import { optionsOf, Segments } from '../ui/Segments';

const OPTIONS = optionsOf<ThemeChoice>({
  system: 'System',
  light: 'Light',
  dark: 'Dark',
});

export function ThemeSwitch({ user }: { user: User }): ReactNode {
  const save = useSave();
  const choose = (theme: ThemeChoice): void =>
    save({ op: 'update', resource: 'me', id: user.id, body: { theme } });
  return (
    <View style={layout.padded}>
      <Segments
        role="radio"
        label="Theme"
        options={OPTIONS}
        value={user.theme}
        onChange={choose}
      />
    </View>
  );
}
