import type { ReactNode } from 'react';
import { useStudio } from '@/hooks/useStudio';
import { ScrollScreen } from '../ui/ScrollScreen';
import { Section } from '../ui/Section';
import { ThemeChoice } from './ThemeChoice';

export function SettingsScreen(): ReactNode {
  const { user } = useStudio();
  return (
    <ScrollScreen>
      <Section title="Theme">
        <ThemeChoice user={user} />
      </Section>
    </ScrollScreen>
  );
}
