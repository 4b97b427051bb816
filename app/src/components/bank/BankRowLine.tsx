import { formatDay } from '@pbm/shared/helpers/dates/formatDate';
import { joinDetails } from '@pbm/shared/helpers/joinDetails';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { View } from '@/platform/primitives';
import type { Studio } from '@/sync/Studio';
import { SPACE } from '@/theme/tokens';
import { Amount } from '../ui/Amount';
import { Checkbox } from '../ui/Checkbox';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { ListRow } from '../ui/ListRow';
import type { TickedRow } from './useBankRows';

interface Props {
  row: TickedRow;
  studio: Studio;
  onTick: (isTicked: boolean) => void;
  onPress: () => void;
}

export function BankRowLine({
  row,
  studio,
  onTick,
  onPress,
}: Props): ReactNode {
  const { recordedAs, suggestion, text } = row;
  const payment = studio.get('payments', recordedAs ?? '');
  // A payment that only has the row's amount may be someone else's, so the row can still be given out.
  const isSavedFromRow = payment?.reference === text;
  const whose = recordedAs ? payment : suggestion;
  const customer = whose && studio.get('customers', whose.customerId);
  const numbers = suggestion?.documentIds
    .map((id) => studio.get('documents', id)?.number)
    .join(', ');
  return (
    <View style={layout.row}>
      <View style={styles.box}>
        {recordedAs ? (
          <Icon name="checkmark" color="muted" size={24} />
        ) : (
          <Checkbox
            hideLabel
            label={`Record ${text}`}
            checked={row.isTicked}
            onChange={onTick}
          />
        )}
      </View>
      <View style={layout.fill}>
        <ListRow
          title={customer?.name ?? (recordedAs ? 'Payment' : 'No match')}
          subtitle={joinDetails(formatDay(row.date), text)}
          trailing={<Amount value={row.amount} />}
          badges={[
            recordedAs
              ? { label: 'Recorded', tone: 'success' }
              : suggestion !== null &&
                (suggestion.sure
                  ? { label: `For ${numbers}`, tone: 'brand' }
                  : { label: suggestion.why, tone: 'warning' }),
          ]}
          onPress={isSavedFromRow ? undefined : onPress}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { width: 44, marginStart: SPACE.md, marginEnd: -SPACE.md },
});
