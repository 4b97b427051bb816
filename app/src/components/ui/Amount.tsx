import type { Milli } from '@pbm/shared/helpers/money/amount';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useMoney } from '@/hooks/useMoney';
import { ThemedText, type ThemedTextProps } from './ThemedText';

interface Props extends ThemedTextProps {
  value: Milli;
  /** Words before a lesser figure, such as "Balance". It is then small and grey. */
  prefix?: string;
}

const LESSER = { variant: 'small', color: 'muted' } as const;

export function Amount({ value, prefix, style, ...props }: Props): ReactNode {
  const text = useMoney().format(value);
  return (
    <ThemedText
      {...(prefix && LESSER)}
      {...props}
      style={[styles.amount, style]}
    >
      {prefix ? `${prefix} ${text}` : text}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  amount: { fontVariant: ['tabular-nums'], textAlign: 'right' },
});
