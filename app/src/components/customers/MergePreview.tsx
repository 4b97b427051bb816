import { customerTotals } from '@pbm/shared/views/history/customerTotals';
import type { Customer } from '@pbm/shared/model/records/types';
import { countOf } from '@pbm/shared/helpers/countOf';
import { joinDetails } from '@pbm/shared/helpers/joinDetails';
import { updateOf } from '@pbm/shared/model/requests/RecordEdit';
import { useState, type ReactNode } from 'react';
import { useAttempt } from '@/hooks/useAttempt';
import { useMoney } from '@/hooks/useMoney';
import { useSession } from '@/hooks/useSession';
import { useSheet } from '@/hooks/useSheet';
import { useToast } from '@/hooks/useToast';
import { useToday } from '@/hooks/useToday';
import { View } from '@/platform/primitives';
import type { Studio } from '@/sync/Studio';
import { Button } from '../ui/Button';
import { RadioRow } from '../ui/RadioRow';
import { ThemedText } from '../ui/ThemedText';
import { detailsOf } from './customerOptions';
import { CustomerPanel } from './CustomerPanel';

/** The two customers' totals together, the choice of which one stays, and the merge itself. */
export function MergePreview({
  customer,
  other,
  studio,
}: {
  customer: Customer;
  other: Customer;
  studio: Studio;
}): ReactNode {
  const { sync } = useSession();
  const { format } = useMoney();
  const today = useToday();
  const sheet = useSheet();
  const toast = useToast();
  const attempt = useAttempt();
  const [keepsOther, setKeepsOther] = useState(false);
  const [kept, merged] = keepsOther ? [other, customer] : [customer, other];
  const [a, b] = [studio.recordsOf(kept.id), studio.recordsOf(merged.id)];
  const together = customerTotals(
    {
      orders: [...a.orders, ...b.orders],
      documents: [...a.documents, ...b.documents],
      payments: [...a.payments, ...b.payments],
    },
    studio.user,
    today,
  );

  async function merge(): Promise<void> {
    await sync.save(updateOf('customers', merged.id, { mergedInto: kept.id }));
    sheet.close();
    toast({ message: `Merged into ${kept.name}` });
  }

  return (
    <>
      <ThemedText strong>Together</ThemedText>
      <CustomerPanel totals={together} />
      <ThemedText strong>Whose name stays?</ThemedText>
      <View role="radiogroup" aria-label="Whose name stays?">
        {[customer, other].map((each) => (
          <RadioRow
            key={each.id}
            title={each.name}
            subtitle={joinDetails(
              detailsOf(each),
              countOf(studio.recordsOf(each.id).orders.length, 'order'),
              `${format(studio.totalsOf(each.id, today).outstanding)} outstanding`,
            )}
            checked={each === kept}
            onPress={() => setKeepsOther(each === other)}
          />
        ))}
      </View>
      <ThemedText variant="small" color="muted">
        All orders, invoices, payments and notes go to {kept.name}. Other names,
        numbers and addresses are kept, and papers that you have sent stay as
        they are. A merge cannot be undone.
      </ThemedText>
      <Button label="Merge" onPress={() => attempt(merge)} />
    </>
  );
}
