import { countOf } from '@pbm/shared/helpers/countOf';
import { sumBy } from '@pbm/shared/helpers/money/amount';
import type { BankStatement } from '@pbm/shared/model/imports/BankStatement';
import type { ReactElement, ReactNode } from 'react';
import { useMoney } from '@/hooks/useMoney';
import { useStudio } from '@/hooks/useStudio';
import { useToday } from '@/hooks/useToday';
import { customerOptions } from '../customers/customerOptions';
import { ActionBar } from '../ui/ActionBar';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Column } from '../ui/layout';
import { Picker } from '../ui/Picker';
import { RecordList } from '../ui/RecordList';
import { ThemedText } from '../ui/ThemedText';
import { BankRowLine } from './BankRowLine';
import { useBankRows } from './useBankRows';

interface Props {
  statement: BankStatement<string>;
  footer: ReactElement;
  onChooseFile: () => void;
}

export function StatementRows({
  statement: { received, skipped },
  footer,
  onChooseFile,
}: Props): ReactNode {
  const studio = useStudio();
  const today = useToday();
  const { format } = useMoney();
  const { rows, asking, ask, tick, giveTo, recordTicked } =
    useBankRows(received);
  const ticked = rows.filter(({ isTicked }) => isTicked);
  return (
    <>
      <RecordList
        data={rows}
        keyExtractor={({ row }) => String(row)}
        renderItem={({ item }) => (
          <BankRowLine
            row={item}
            studio={studio}
            onTick={(isTicked) => tick(item, isTicked)}
            onPress={() => ask(item)}
          />
        )}
        ListHeaderComponent={
          <Column padded gap="xs">
            {rows.length > 0 && (
              <ThemedText variant="small" color="muted">
                This is the money that came in. Tap a row to choose its
                customer, or if a fee was taken off.
              </ThemedText>
            )}
            {skipped[0] && (
              <ThemedText variant="small" color="warning">
                {countOf(skipped.length, 'row')} left out. Row {skipped[0].row}:{' '}
                {skipped[0].reason}
              </ThemedText>
            )}
          </Column>
        }
        ListEmptyComponent={
          <EmptyState icon="business-outline" title="No money in to match" />
        }
        ListFooterComponent={footer}
      />
      <ActionBar>
        {ticked.length > 0 ? (
          <Button
            label={`Record ${countOf(ticked.length, 'payment')} · ${format(sumBy(ticked, ({ amount }) => amount))}`}
            onPress={recordTicked}
          />
        ) : (
          <Button
            kind="secondary"
            label="Choose another file"
            onPress={onChooseFile}
          />
        )}
      </ActionBar>
      {asking && (
        <Picker
          title="Whose payment is it?"
          value={asking.suggestion?.customerId}
          options={customerOptions(studio, today).sort(
            (a, b) =>
              Number(b.value === asking.suggestion?.customerId) -
              Number(a.value === asking.suggestion?.customerId),
          )}
          find={(search) => customerOptions(studio, today, search)}
          empty="Add the customer first. A statement makes none."
          onPick={(customerId) => giveTo(asking, customerId)}
          onClose={() => ask(null)}
        />
      )}
    </>
  );
}
