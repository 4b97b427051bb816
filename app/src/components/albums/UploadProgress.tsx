import type { ReactNode } from 'react';
import { useKeepAwake } from '@/platform/keepAwake';
import { Button } from '../ui/Button';
import { Column, layout, Row } from '../ui/layout';
import { ProgressBar } from '../ui/ProgressBar';
import { ThemedText } from '../ui/ThemedText';

interface Props {
  fraction: number;
  onCancel: () => void;
}

export function UploadProgress({ fraction, onCancel }: Props): ReactNode {
  useKeepAwake();
  return (
    <Column gap="xs">
      <Row>
        <ThemedText variant="small" style={layout.fill}>
          Uploading, {Math.floor(fraction * 100)}%. Keep the app open.
        </ThemedText>
        <Button label="Cancel upload" kind="plain" small onPress={onCancel} />
      </Row>
      <ProgressBar label="Upload" fraction={fraction} />
    </Column>
  );
}
