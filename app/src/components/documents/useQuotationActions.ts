import { formatDay } from '@pbm/shared/helpers/dates/formatDate';
import type { DocumentKind } from '@pbm/shared/model/records/kinds';
import type { BillingDocument, Order } from '@pbm/shared/model/records/types';
import { withOrder } from '@pbm/shared/rules/documents/composition';
import {
  acceptQuotation,
  contradictedQuotation,
  differsFromOrder,
  isExpired,
  type PriceEffect,
} from '@pbm/shared/rules/documents/quotations';
import { agreedTotal } from '@pbm/shared/rules/orders/orderBilling';
import type { OrderRecords } from '@pbm/shared/rules/orders/OrderRecords';
import { router } from 'expo-router';
import { useAttempt } from '@/hooks/useAttempt';
import { useConfirm } from '@/hooks/useConfirm';
import { useMoney } from '@/hooks/useMoney';
import { useSession } from '@/hooks/useSession';
import { useToday } from '@/hooks/useToday';
import { useDialog } from '@/platform/dialog';
import type { Studio } from '@/sync/Studio';
import { orderRecords } from '../orders/orderRecords';
import { recordsAround, type DocumentParams } from './openComposition';

interface QuotationActions {
  accept: (quotation: BillingDocument) => void;
  convert: (quotation: BillingDocument) => void;
  /** Opens the editor. A first invoice offers the quotation that it would contradict. */
  createDocument: (order: Order, kind: DocumentKind) => void;
}

const EFFECTS: PriceEffect[] = ['replace', 'add'];

const openEditor = (params: DocumentParams): void =>
  router.push({ pathname: '/documents/form', params });

const agreedIn = ({ order, documents, user }: OrderRecords): number =>
  agreedTotal(order, documents, user) ?? 0;

export function useQuotationActions(studio: Studio): QuotationActions {
  const { sync } = useSession();
  const { format } = useMoney();
  const today = useToday();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const dialog = useDialog();
  const recordsOf = (quotation: BillingDocument): OrderRecords | null =>
    withOrder(recordsAround(studio, quotation));

  /** Undefined where there is nothing to ask, and null when the user backs out. */
  async function askEffect(
    quotation: BillingDocument,
  ): Promise<PriceEffect | undefined | null> {
    const records = recordsOf(quotation);
    if (!records || !differsFromOrder(records, quotation)) return undefined;
    const agreed = agreedIn(records);
    const choice = await dialog({
      title: 'Is this the new price, or an addition?',
      message: `The order stands at ${format(agreed)}. This quotation makes it ${format(quotation.total)} as the new price, or ${format(agreed + quotation.total)} as an addition.`,
      choices: [{ label: 'Replace the price' }, { label: 'Add to the price' }],
    });
    return choice === null ? null : EFFECTS[choice];
  }

  async function accept(quotation: BillingDocument): Promise<void> {
    const effect = await askEffect(quotation);
    if (effect === null) return;
    await sync.save(
      ...acceptQuotation(recordsOf(quotation), quotation, effect),
    );
  }

  async function convert(quotation: BillingDocument): Promise<void> {
    const goesAhead =
      !isExpired(quotation, today) ||
      (await confirm({
        title: 'This quotation has expired',
        message: `It was valid until ${formatDay(quotation.dueDate)}.`,
        confirm: 'Convert anyway',
      }));
    const effect = goesAhead ? await askEffect(quotation) : null;
    if (effect === null) return;
    openEditor({ quotationId: quotation.id, ...(effect && { effect }) });
  }

  async function createDocument(
    order: Order,
    kind: DocumentKind,
  ): Promise<void> {
    const records = orderRecords(studio, order);
    const quotation =
      kind === 'invoice' && contradictedQuotation(records, today);
    if (quotation) {
      const choice = await dialog({
        title: 'Invoice what you quoted?',
        message: `You quoted ${format(quotation.total)} on ${formatDay(quotation.issueDate)}, and the order stands at ${format(agreedIn(records))}.`,
        choices: [
          { label: 'Convert the quotation' },
          { label: "Use the order's price" },
        ],
      });
      if (choice === null) return;
      if (choice === 0) return convert(quotation);
    }
    openEditor({ orderId: order.id, kind });
  }

  return {
    accept: (quotation) => attempt(() => accept(quotation)),
    convert: (quotation) => attempt(() => convert(quotation)),
    createDocument: (order, kind) => attempt(() => createDocument(order, kind)),
  };
}
