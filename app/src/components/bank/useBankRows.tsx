import { countOf } from '@pbm/shared/helpers/countOf';
import { compareText } from '@pbm/shared/helpers/dates/day';
import { parseDecimal } from '@pbm/shared/helpers/money/amount';
import type { MatchedRow } from '@pbm/shared/model/imports/BankStatement';
import type { RecordEdit } from '@pbm/shared/model/requests/RecordEdit';
import {
  fitsSuggestion,
  suggestedEdits,
  withFee,
} from '@pbm/shared/rules/payments/bankRowEdits';
import { useState } from 'react';
import { useAttempt } from '@/hooks/useAttempt';
import { useMoney } from '@/hooks/useMoney';
import { useSession } from '@/hooks/useSession';
import { useSheet } from '@/hooks/useSheet';
import { useToast } from '@/hooks/useToast';
import { newId } from '@/platform/newId';
import { RecordPaymentSheet } from '../payments/RecordPaymentSheet';

export type TickedRow = MatchedRow & { isTicked: boolean };

interface BankRows {
  rows: TickedRow[];
  /** The row whose customer is being chosen. */
  asking: TickedRow | null;
  ask: (row: TickedRow | null) => void;
  tick: (row: TickedRow, isTicked: boolean) => void;
  giveTo: (row: TickedRow, customerId: string) => void;
  recordTicked: () => void;
}

/** A statement's rows as the user ticks and records them. Each becomes an ordinary payment, in a save of its own. */
export function useBankRows(received: MatchedRow<string>[]): BankRows {
  const { sync } = useSession();
  const context = { ...useMoney(), idOf: newId };
  const attempt = useAttempt();
  const sheet = useSheet();
  const toast = useToast();
  const [asking, ask] = useState<TickedRow | null>(null);
  const [rows, setRows] = useState(() =>
    received.map((row) => ({
      ...row,
      amount: parseDecimal(row.amount) ?? 0,
      isTicked: row.suggestion?.sure ?? false,
    })),
  );
  const change = (row: number, values: Partial<TickedRow>): void =>
    setRows((all) =>
      all.map((each) => (each.row === row ? { ...each, ...values } : each)),
    );

  // Neither a second tap nor Retry may save a row again.
  const [taken] = useState(() => new Set<number>());
  async function save({ row }: TickedRow, edits: RecordEdit[]): Promise<void> {
    taken.add(row);
    await sync.save(...edits).catch((error: unknown) => {
      taken.delete(row);
      throw error;
    });
    change(row, { recordedAs: edits[0]?.id, isTicked: false });
  }

  const giveTo: BankRows['giveTo'] = (row, customerId) =>
    sheet.open(
      <RecordPaymentSheet
        customerId={customerId}
        prefill={{
          ...row,
          method: 'bank_transfer',
          reference: row.text,
          paidBy:
            (row.suggestion?.customerId === customerId &&
              row.suggestion.paidBy) ||
            null,
        }}
        hint="If a fee was taken off, type what they paid. The difference becomes an expense."
        store={(...edits) =>
          save(
            row,
            withFee(edits, row, sync.studio().recordsOf(customerId), context),
          )
        }
      />,
    );

  return {
    rows,
    asking,
    ask,
    giveTo,
    tick(row, isTicked) {
      const { suggestion } = row;
      if (!suggestion) return ask(row);
      const records = sync.studio().recordsOf(suggestion.customerId);
      if (isTicked && !fitsSuggestion(row, suggestion, records))
        giveTo(row, suggestion.customerId);
      else change(row.row, { isTicked });
    },
    recordTicked: () =>
      attempt(async () => {
        const ticked = rows
          .filter(({ isTicked }) => isTicked)
          .sort((a, b) => compareText(a.date, b.date));
        let left = 0;
        for (const row of ticked) {
          const { suggestion } = row;
          if (!suggestion || taken.has(row.row)) continue;
          const records = sync.studio().recordsOf(suggestion.customerId);
          if (fitsSuggestion(row, suggestion, records)) {
            await save(row, suggestedEdits(row, suggestion, records, context));
          } else {
            const why = 'It is more than is outstanding';
            change(row.row, {
              isTicked: false,
              suggestion: { ...suggestion, sure: false, why },
            });
            left++;
          }
        }
        const recorded = `${countOf(ticked.length - left, 'payment')} recorded.`;
        toast({
          message: left
            ? `${recorded} ${left} no longer fitted what is outstanding.`
            : recorded,
        });
      }),
  };
}
