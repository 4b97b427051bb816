import type { ReactNode } from 'react';
import { SPACE } from '@/theme/tokens';
import { IconButton } from './IconButton';
import { layout, Row } from './layout';
import { ThemedText } from './ThemedText';

export function ClosableHeading({
  title,
  onClose,
}: {
  title: string;
  onClose: () => void;
}): ReactNode {
  return (
    <Row style={{ marginRight: -SPACE.sm }}>
      <ThemedText role="heading" variant="title" style={layout.fill}>
        {title}
      </ThemedText>
      <IconButton icon="close" label="Close" color="muted" onPress={onClose} />
    </Row>
  );
}
