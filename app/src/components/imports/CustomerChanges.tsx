import { countOf } from '@pbm/shared/helpers/countOf';
import { asWords } from '@pbm/shared/helpers/asWords';
import type { ImportTotals } from '@pbm/shared/model/imports/ImportReport';
import type { ReactNode } from 'react';
import { View } from '@/platform/primitives';
import { Amount } from '../ui/Amount';
import { Row } from '../ui/layout';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { ThemedText } from '../ui/ThemedText';
import { FirstFew } from './FirstFew';
import { amountOf, type Report } from './importWords';

const FIGURES = ['billed', 'paid', 'outstanding', 'held'] as const;

function Figures({ before, after }: Report['customers'][number]): ReactNode {
  const hasAny = (name: keyof ImportTotals): boolean =>
    amountOf(after[name]) !== 0 || amountOf(before?.[name]) !== 0;
  if (!FIGURES.some(hasAny)) return null;
  return (
    <Row wrap style={{ alignItems: 'flex-start' }}>
      {FIGURES.filter((name) => name !== 'held' || hasAny(name)).map((name) => (
        <View
          key={name}
          style={{
            flexGrow: 1,
            minWidth: 96,
            alignItems: 'flex-start',
            flexBasis: 0,
          }}
        >
          <ThemedText variant="caption" color="muted">
            {asWords(name)}
          </ThemedText>
          <Amount variant="small" value={amountOf(after[name])} />
          {before && before[name] !== after[name] && (
            <Amount
              variant="caption"
              prefix="was"
              value={amountOf(before[name])}
            />
          )}
        </View>
      ))}
    </Row>
  );
}

/** Each customer whom the file touches, before and after it. */
export function CustomerChanges({
  customers,
}: Pick<Report, 'customers'>): ReactNode {
  if (customers.length === 0) return null;
  return (
    <Section title={countOf(customers.length, 'customer')}>
      <FirstFew rows={customers}>
        {(customer, at) => (
          <ListRow
            key={at}
            title={customer.name}
            trailing={
              !customer.before && (
                <ThemedText variant="small" color="brand">
                  New
                </ThemedText>
              )
            }
          >
            <Figures {...customer} />
          </ListRow>
        )}
      </FirstFew>
    </Section>
  );
}
