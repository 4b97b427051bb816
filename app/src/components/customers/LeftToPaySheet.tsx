import { joinDetails } from '@pbm/shared/helpers/joinDetails';
import type { Milli } from '@pbm/shared/helpers/money/amount';
import { numberLabel } from '@pbm/shared/model/records/labels';
import {
  hasOutstanding,
  invoiceBalance,
} from '@pbm/shared/rules/documents/invoiceBalance';
import { isClosed } from '@pbm/shared/rules/orders/orderBilling';
import { recordsWithin, standingOf } from '@pbm/shared/rules/standing/standing';
import { earliestDueFirst } from '@pbm/shared/views/dashboard/pendingActions';
import { resultLine } from '@pbm/shared/views/history/standingLines';
import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useMoney } from '@/hooks/useMoney';
import { useSheet } from '@/hooks/useSheet';
import { useStudio } from '@/hooks/useStudio';
import { useTheme } from '@/hooks/useTheme';
import { View } from '@/platform/primitives';
import { SPACE } from '@/theme/tokens';
import { HeldSheet } from '../payments/HeldSheet';
import { Amount } from '../ui/Amount';
import { FigureRow } from '../ui/FigureRow';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Sheet } from '../ui/Sheet';
import { Tappable } from '../ui/Tappable';
import { ThemedText } from '../ui/ThemedText';

interface Figure {
  label: string;
  value: Milli;
}

/** A record that a figure comes from. */
type Source = Figure & { onPress: () => void };

function Part({
  sources,
  ...figure
}: Figure & { sources: Source[] }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.part, { borderColor: colors.hairline }]}>
      <FigureRow {...figure} />
      {sources.map(({ label, value, onPress }, index) => (
        <Tappable
          key={index}
          onPress={onPress}
          style={[layout.row, styles.source]}
        >
          <Icon name="chevron-forward" color="brand" size={14} />
          <ThemedText variant="small" color="brand" style={layout.fill}>
            {label}
          </ThemedText>
          {sources.length > 1 && (
            <Amount value={value} variant="small" color="muted" />
          )}
        </Tappable>
      ))}
    </View>
  );
}

/** How Left to pay follows from Outstanding, down to each invoice and order. */
export function LeftToPaySheet({
  customerId,
}: {
  customerId: string;
}): ReactNode {
  const studio = useStudio();
  const sheet = useSheet();
  const { format } = useMoney();
  const records = studio.recordsOf(customerId);
  const standing = standingOf(records, studio.user);
  const { outstanding, toInvoice, held } = standing;
  const result = resultLine(standing);

  const opens = (href: Href) => (): void => {
    sheet.close();
    router.push(href);
  };
  const invoices = earliestDueFirst(
    records.documents.filter(hasOutstanding),
  ).map((invoice) => ({
    label: joinDetails(numberLabel(invoice), invoice.orderTitle),
    value: invoiceBalance(
      invoice,
      studio.list('payments', 'documentId', invoice.id),
    ).outstanding,
    onPress: opens(`/documents/${invoice.id}`),
  }));
  const orders = records.orders
    .filter((order) => !isClosed(order))
    .map(({ id, title }) => ({
      label: title,
      value: standingOf(recordsWithin(records, [id]), studio.user).toInvoice,
      onPress: opens(`/orders/${id}`),
    }))
    .filter(({ value }) => value > 0);
  const heldMoney = {
    label: 'Use it, or refund it',
    value: held,
    onPress: () => sheet.open(<HeldSheet customerId={customerId} />),
  };

  return (
    <Sheet title={result.label}>
      <Part label="Outstanding" value={outstanding} sources={invoices} />
      {toInvoice > 0 && (
        <Part label="Still to invoice" value={toInvoice} sources={orders} />
      )}
      {held > 0 && <Part label="Held" value={-held} sources={[heldMoney]} />}
      <FigureRow strong label={result.label} value={result.amount} />
      {held > 0 && (
        <ThemedText variant="small" color="muted">
          {`The history’s Balance of ${format(outstanding - held)} is outstanding, less held.`}
        </ThemedText>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  part: {
    minHeight: SPACE.xl + SPACE.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  source: { gap: SPACE.xs },
});
