import { findDuplicates } from '@pbm/shared/rules/people/findDuplicates';
import type { Customer } from '@pbm/shared/model/records/types';
import { useState, type ReactNode } from 'react';
import { useStudio } from '@/hooks/useStudio';
import { useToday } from '@/hooks/useToday';
import { View } from '@/platform/primitives';
import type { Studio } from '@/sync/Studio';
import { SPACE } from '@/theme/tokens';
import { Avatar } from '../ui/Avatar';
import { ListRow } from '../ui/ListRow';
import type { PickerOption } from '../ui/Picker';
import { PickerButton } from '../ui/PickerButton';
import { Sheet } from '../ui/Sheet';
import { ThemedText } from '../ui/ThemedText';
import { customerOptions, detailsOf } from './customerOptions';
import { MergePreview } from './MergePreview';

const SUGGESTED_AT_MOST = 4;

function likelyDuplicates(studio: Studio, customer: Customer): Customer[] {
  const others = studio.all('customers').filter(({ id }) => id !== customer.id);
  const found = (['email', 'phone', 'name'] as const).flatMap((field) =>
    findDuplicates(others, field, customer[field]).map((each) => each.customer),
  );
  return [...new Set(found)].slice(0, SUGGESTED_AT_MOST);
}

function ChooseDuplicate({
  customer,
  studio,
  onChoose,
}: {
  customer: Customer;
  studio: Studio;
  onChoose: (id: string) => void;
}): ReactNode {
  const today = useToday();
  const likely = likelyDuplicates(studio, customer);
  const others = (search?: string): PickerOption[] =>
    customerOptions(studio, today, search).filter(
      ({ value }) => value !== customer.id,
    );
  return (
    <>
      <ThemedText color="muted">
        Which customer is the same as {customer.name}? You will see their totals
        together before anything changes.
      </ThemedText>
      {likely.length > 0 && (
        <View style={{ marginHorizontal: -SPACE.md }}>
          {likely.map((each) => (
            <ListRow
              key={each.id}
              leading={<Avatar name={each.name} />}
              title={each.name}
              subtitle={detailsOf(each)}
              onPress={() => onChoose(each.id)}
            />
          ))}
        </View>
      )}
      <PickerButton
        kind="secondary"
        icon="search-outline"
        label={likely.length > 0 ? 'Choose someone else' : 'Choose a customer'}
        picker={() => ({
          title: 'Merge with',
          options: others(),
          find: others,
          empty: 'No other customer fits.',
          onPick: onChoose,
        })}
      />
    </>
  );
}

export function MergeSheet({ customerId }: { customerId: string }): ReactNode {
  const studio = useStudio();
  const [otherId, setOtherId] = useState<string>();
  const customer = studio.get('customers', customerId);
  const other = otherId ? studio.get('customers', otherId) : undefined;
  if (!customer) return null;
  return (
    <Sheet title="Merge customers">
      {other ? (
        <MergePreview customer={customer} other={other} studio={studio} />
      ) : (
        <ChooseDuplicate
          customer={customer}
          studio={studio}
          onChoose={setOtherId}
        />
      )}
    </Sheet>
  );
}
