import { formatDay } from '@pbm/shared/helpers/dates/formatDate';
import { withOrder } from '@pbm/shared/rules/documents/documentDraft';
import {
  acceptQuotation,
  differsFromOrder,
  isExpired,
  type PriceEffect,
} from '@pbm/shared/rules/documents/quotations';
import { agreedTotal } from '@pbm/shared/rules/orders/orderBilling';
import type { BillingDocument } from '@pbm/shared/model/records/types';
import { router } from 'expo-router';
import { useAttempt } from '@/hooks/useAttempt';
import { useConfirm } from '@/hooks/useConfirm';
import { useMoney } from '@/hooks/useMoney';
import { useSession } from '@/hooks/useSession';
import { useToday } from '@/hooks/useToday';
import { useDialog } from '@/platform/dialog';
import type { Studio } from '@/sync/Studio';
import { recordsAround } from './openDraft';

const EFFECTS: PriceEffect[] = ['replace', 'add'];

export function useQuotationActions(
  quotation: BillingDocument,
  studio: Studio,
): Record<'accept' | 'convert', () => void> {
  const { sync } = useSession();
  const { format } = useMoney();
  const today = useToday();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const dialog = useDialog();
  const records = withOrder(recordsAround(studio, quotation));

  /** Undefined where there is nothing to ask, and null when the user backs out. */
  async function askEffect(): Promise<PriceEffect | undefined | null> {
    if (!records || !differsFromOrder(records, quotation)) return undefined;
    const { order, documents, user } = records;
    const agreed = agreedTotal(order, documents, user) ?? 0;
    const choice = await dialog({
      title: 'Is this the new price, or an addition?',
      message: `The order stands at ${format(agreed)}. This quotation makes it ${format(quotation.total)} as the new price, or ${format(agreed + quotation.total)} as an addition.`,
      choices: [{ label: 'Replace the price' }, { label: 'Add to the price' }],
    });
    return choice === null ? null : EFFECTS[choice];
  }

  async function accept(): Promise<void> {
    const effect = await askEffect();
    if (effect === null) return;
    await sync.save(...acceptQuotation(records, quotation, effect));
  }

  async function convert(): Promise<void> {
    const goesAhead =
      !isExpired(quotation, today) ||
      (await confirm({
        title: 'This quotation has expired',
        message: `It was valid until ${formatDay(quotation.dueDate)}.`,
        confirm: 'Convert anyway',
      }));
    const effect = goesAhead ? await askEffect() : null;
    if (effect === null) return;
    router.push({
      pathname: '/documents/form',
      params: { quotationId: quotation.id, ...(effect && { effect }) },
    });
  }

  return { accept: () => attempt(accept), convert: () => attempt(convert) };
}
