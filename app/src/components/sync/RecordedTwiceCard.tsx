import { formatDay } from '@pbm/shared/helpers/dates/formatDate';
import { joinDetails } from '@pbm/shared/helpers/joinDetails';
import { sumBy } from '@pbm/shared/helpers/money/amount';
import type { MoneyFormatter } from '@pbm/shared/helpers/money/formatMoney';
import { METHOD_LABELS } from '@pbm/shared/model/records/labels';
import { moneyMovedBy } from '@pbm/shared/rules/payments/alikeTransfers';
import type { Transfer } from '@pbm/shared/rules/payments/transfers';
import type { ReactNode } from 'react';
import { useConfirm } from '@/hooks/useConfirm';
import { useMoney } from '@/hooks/useMoney';
import { useSession } from '@/hooks/useSession';
import { RECORDED_ALREADY } from '@/sync/failureWords';
import { keepingEdits } from '@/sync/queue/refusedMoney';
import type { NotSaved } from '@/sync/StudioSync';
import { CardDetail, ReviewCard } from './ReviewCard';

export const describeTransfer = (
  rows: Transfer,
  format: MoneyFormatter,
): string => {
  const [{ date, method, reference, paidBy }] = rows;
  const total = format(sumBy(rows, ({ amount }) => amount));
  return joinDetails(
    total,
    formatDay(date),
    METHOD_LABELS[method],
    reference,
    paidBy,
  );
};

interface Props {
  notSaved: NotSaved;
  refused: Transfer;
  standing: Transfer;
  /** A second refund has nowhere else to go, so it is kept through its form. */
  openInForm?: () => void;
}

/** Refused money that is most likely the same as some that stands. */
export function RecordedTwiceCard({
  notSaved,
  refused,
  standing,
  openInForm,
}: Props): ReactNode {
  const { key, about } = notSaved;
  const { sync } = useSession();
  const { format } = useMoney();
  const confirm = useConfirm();
  const { cash } = moneyMovedBy(refused);

  async function keep(): Promise<void> {
    const agreed = await confirm({
      title: 'Did they pay twice?',
      message: `You have then received ${format(2 * cash)} from these two payments. What the invoice cannot take is held for them.`,
      confirm: 'Keep both',
    });
    if (agreed)
      await sync.correctNotSaved(key, ...keepingEdits(sync.studio(), refused));
  }

  return (
    <ReviewCard
      about={about}
      message={RECORDED_ALREADY}
      actions={[
        {
          label: 'Discard this one',
          kind: 'primary',
          run: () => sync.discardNotSaved(key),
        },
        cash > 0
          ? { label: 'They paid twice', run: keep }
          : openInForm && { label: 'I refunded twice', run: openInForm },
      ]}
    >
      <CardDetail
        title="Recorded there"
        contents={describeTransfer(standing, format)}
      />
      <CardDetail
        title="Entered here, and not counted"
        contents={describeTransfer(refused, format)}
      />
    </ReviewCard>
  );
}
