import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/theme/tokens';
import { Button, type ButtonProps } from './Button';
import { Disc } from './Disc';
import { Icon, type IconName } from './Icon';
import { Column } from './layout';
import { ThemedText } from './ThemedText';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
  otherAction?: EmptyStateProps['action'];
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  otherAction,
}: EmptyStateProps): ReactNode {
  return (
    <Column gap="sm" style={styles.frame}>
      <Disc tone="brand" size={56}>
        <Icon name={icon} color="brand" size={26} />
      </Disc>
      <ThemedText variant="heading" style={styles.centred}>
        {title}
      </ThemedText>
      {message ? (
        <ThemedText color="muted" variant="small" style={styles.centred}>
          {message}
        </ThemedText>
      ) : null}
      {action && <Button {...action} kind="secondary" />}
      {otherAction && <Button {...otherAction} kind="plain" />}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', padding: SPACE.xl },
  centred: { textAlign: 'center' },
});
