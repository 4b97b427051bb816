import { overdueOf } from '@pbm/shared/rules/documents/invoiceDues';
import { numberLabel } from '@pbm/shared/model/records/labels';
import type { BillingDocument } from '@pbm/shared/model/records/types';
import { joinDetails } from '@pbm/shared/helpers/joinDetails';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { useToday } from '@/hooks/useToday';
import { View } from '@/platform/primitives';
import type { Studio } from '@/sync/Studio';
import { SPACE } from '@/theme/tokens';
import { RemindLine } from '../activity/RemindLine';
import { daysLate } from '../documents/documentBadges';
import { Amount } from '../ui/Amount';
import { layout } from '../ui/layout';
import { Tappable } from '../ui/Tappable';
import { ThemedText } from '../ui/ThemedText';

interface Props {
  invoice: BillingDocument;
  studio: Studio;
}

/** Who is late and by how much, before which invoice it is. */
export function OverdueRow({ invoice, studio }: Props): ReactNode {
  const { id, customerId, orderTitle } = invoice;
  const { colors } = useTheme();
  const today = useToday();
  const late = overdueOf(
    invoice,
    studio.list('payments', 'documentId', id),
    today,
  );
  if (!late) return null;
  return (
    <View style={[styles.row, { borderColor: colors.hairline }]}>
      <Tappable onPress={() => router.push(`/documents/${id}`)}>
        <View style={styles.first}>
          <ThemedText style={styles.name}>
            {studio.get('customers', customerId)?.name}
          </ThemedText>
          <View style={layout.trailing}>
            <Amount value={late.amount} strong color="danger" />
          </View>
        </View>
        <ThemedText variant="small" color="muted">
          {joinDetails(
            `${daysLate(late.since, today)} overdue`,
            numberLabel(invoice),
            orderTitle,
          )}
        </ThemedText>
      </Tappable>
      <RemindLine invoice={invoice} studio={studio} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    marginHorizontal: SPACE.md,
    paddingTop: SPACE.sm + 2,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  first: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
