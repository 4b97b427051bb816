import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useSheet } from '@/hooks/useSheet';
import type { Studio } from '@/sync/Studio';
import { Banner } from '../ui/Banner';

export function LetterheadHint({ studio }: { studio: Studio }): ReactNode {
  const sheet = useSheet();
  if (studio.user.businessName) return null;
  const open = (): void => {
    sheet.close();
    router.push('/settings/business');
  };
  return (
    <Banner
      tone="brand"
      message="Your papers do not carry a business name yet."
      action={{ label: 'Add it', onPress: open }}
    />
  );
}
