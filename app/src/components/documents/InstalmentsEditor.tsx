import { addDays, later } from '@pbm/shared/helpers/dates/day';
import { amountOf } from '@pbm/shared/rules/documents/composeDocument';
import { DAYS_UNTIL_DUE } from '@pbm/shared/rules/documents/composition';
import {
  dayOf,
  lastWithInstalments,
  planOf,
  type InstalmentPlan,
} from '@pbm/shared/rules/documents/instalmentPlan';
import { sumBy, type Milli } from '@pbm/shared/helpers/money/amount';
import { firstShootDay } from '@pbm/shared/rules/orders/firstShoot';
import { useState, type ReactNode } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { useMoney } from '@/hooks/useMoney';
import { useSession } from '@/hooks/useSession';
import type { Studio } from '@/sync/Studio';
import { DateField } from '../forms/DateField';
import { Button } from '../ui/Button';
import { ThemedText } from '../ui/ThemedText';
import { InstalmentFields } from './InstalmentFields';
import type { OpenedComposition } from './openComposition';
import type { TypedDocument } from './typedDocument';
import {
  blankInstalment,
  planAsTyped,
  readDueDate,
  readShare,
  type Anchors,
} from './typedInstalments';
import { useLivePrice } from './useLivePrice';

const FIRST_PLAN: InstalmentPlan = {
  steps: [{ percent: 30_000, from: 'today', days: 7 }],
  rest: { from: 'shoot', days: DAYS_UNTIL_DUE.invoice },
};

function lastPlan(studio: Studio, digits: number): InstalmentPlan | undefined {
  const last = lastWithInstalments(studio.all('documents'));
  const order = studio.get('orders', last?.orderId ?? '');
  return last && planOf(last, order && firstShootDay(order), digits);
}

function useRest(total: Milli): string {
  const { digits, format } = useMoney();
  const typed = useWatch<TypedDocument, 'instalments'>({ name: 'instalments' });
  const early = sumBy(typed, ({ unit, amount }) => {
    const share = readShare(unit, amount, digits);
    return 'problem' in share ? 0 : amountOf(share, total, digits);
  });
  return format(Math.max(0, total - early));
}

/** A document's early instalments. Until there is one, it is a single button. */
export function InstalmentsEditor({
  opened,
  anchors,
}: {
  opened: OpenedComposition;
  anchors: Anchors;
}): ReactNode {
  const { sync } = useSession();
  const { digits } = useMoney();
  const { getValues, setValue } = useFormContext<TypedDocument>();
  const { fields, append, remove } = useFieldArray<TypedDocument>({
    name: 'instalments',
  });
  const [isLastPlan, setIsLastPlan] = useState(false);
  const total = useLivePrice(opened)?.total ?? 0;
  const rest = useRest(total);
  const isInvoice = opened.composition.kind === 'invoice';

  function start(): void {
    const last = lastPlan(sync.studio(), digits);
    const plan = last ?? FIRST_PLAN;
    const typed = planAsTyped(plan, anchors);
    append(typed, { shouldFocus: false });
    setIsLastPlan(last !== undefined);
    if (!isInvoice) return;
    const { today, shoot } = anchors;
    const counted = plan.rest ?? FIRST_PLAN.rest;
    const lastDay = typed
      .map((each) => readDueDate(each, anchors) ?? today)
      .reduce(later);
    const planned = counted && dayOf(counted, today, shoot);
    const restDay =
      planned && planned > lastDay
        ? planned
        : addDays(lastDay, DAYS_UNTIL_DUE.invoice);
    setValue('dueDate', later(restDay, getValues('dueDate')), {
      shouldDirty: true,
    });
  }

  if (fields.length === 0) {
    return (
      <Button
        small
        kind="plain"
        icon="calendar-outline"
        label="Pay in instalments"
        onPress={start}
      />
    );
  }
  return (
    <>
      <ThemedText role="heading" variant="heading">
        Instalments
      </ThemedText>
      {isLastPlan && (
        <ThemedText variant="small" color="muted">
          Filled in from the last plan that you used.
        </ThemedText>
      )}
      {fields.map(({ id }, index) => (
        <InstalmentFields
          key={id}
          index={index}
          total={total}
          anchors={anchors}
          onRemove={() => remove(index)}
        />
      ))}
      <Button
        small
        kind="secondary"
        icon="add"
        label="Add instalment"
        onPress={() => append(blankInstalment())}
      />
      {isInvoice ? (
        <DateField name="dueDate" label="The rest is due" hint={rest} />
      ) : (
        <ThemedText variant="small" color="muted">
          The rest, {rest}, gets its date on the invoice.
        </ThemedText>
      )}
    </>
  );
}
