import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useSheet } from '@/hooks/useSheet';
import { ItemSheet } from '../catalog/ItemSheet';
import { Button } from '../ui/Button';
import { Column } from '../ui/layout';
import { ThemedText } from '../ui/ThemedText';

export function FirstServicePrompt(): ReactNode {
  const sheet = useSheet();
  return (
    <Column padded gap="sm">
      <ThemedText color="muted">
        Start with what you sell. Services fill in your orders, quotations and
        invoices.
      </ThemedText>
      <Button
        label="Add your first service"
        icon="add"
        kind="secondary"
        onPress={() => {
          router.push('/catalog');
          sheet.open(<ItemSheet type="service" />);
        }}
      />
    </Column>
  );
}
