import type { EnteredPricing } from '../rules/documents/composeDocument';
import {
  compositionOf,
  type Composition,
} from '../rules/documents/composition';
import {
  acceptQuotation,
  type PriceEffect,
} from '../rules/documents/quotations';
import {
  saveDocument,
  type EnteredDocument,
} from '../rules/documents/saveDocument';
import type { SaveQuestion } from '../rules/documents/SaveQuestion';
import { orderBilling, type OrderBilling } from '../rules/orders/orderBilling';
import type { OrderRecords } from '../rules/orders/OrderRecords';
import type { DocumentKind } from '../model/records/kinds';
import type { BillingDocument, DocumentLine } from '../model/records/types';
import { TODAY, type TestStudio } from './TestStudio';
import {
  compositionForOrder,
  compositionFromQuotation,
  type Occasion,
} from '../rules/documents/newComposition';
import { fileOf } from './fileOf';

type Typing =
  | Partial<EnteredDocument>
  | ((composition: Composition) => Partial<EnteredDocument>);
type Answers = Partial<Record<SaveQuestion['about'], boolean>>;

let ids = 0;
const newId = (): string =>
  `00000000-0000-4000-9000-${String(++ids).padStart(12, '0')}`;

export const newLine = (
  description: string,
  unitPrice: number,
  qty = 1,
): DocumentLine => ({
  id: newId(),
  description,
  qty,
  unitPrice,
  contents: '',
});

export const partOf = (
  share: { percent: number } | { amount: number },
): Pick<EnteredPricing, 'part'> => ({
  part: { ...share, id: newId(), description: 'Retainer' },
});

/** One order's quotations and invoices, made as the app's editor makes them. A question without an answer fails the test. */
export class DocumentEditor {
  /** What the last save asked. */
  asked: SaveQuestion[] = [];
  private readonly studio: TestStudio;
  private readonly orderId: string;

  constructor(studio: TestStudio, orderId: string) {
    this.studio = studio;
    this.orderId = orderId;
  }

  records(): OrderRecords {
    const { studio, orderId } = this;
    return {
      user: studio.user,
      order: studio.read('orders', orderId),
      documents: studio
        .rows('documents')
        .filter((each) => each.orderId === orderId),
      catalogue: {
        packages: studio.rows('packages'),
        itemOf: (id) => studio.read('catalog', id),
      },
      newId,
    };
  }

  private occasion(): Occasion {
    return {
      parties: fileOf(this.studio, this.records().order.customerId),
      today: TODAY,
    };
  }

  billing(): OrderBilling {
    const { order, documents, user } = this.records();
    return orderBilling(order, documents, this.studio.rows('payments'), user);
  }

  create(
    kind: DocumentKind,
    typing: Typing = {},
    answers: Answers = {},
  ): Promise<BillingDocument> {
    return this.save(
      compositionForOrder(this.records(), kind, this.occasion()),
      typing,
      answers,
    );
  }

  edit(
    { id }: BillingDocument,
    typing: Typing,
    answers: Answers = {},
  ): Promise<BillingDocument> {
    return this.save(
      compositionOf(this.studio.read('documents', id)),
      typing,
      answers,
    );
  }

  async accept(
    quotation: BillingDocument,
    effect?: PriceEffect,
  ): Promise<BillingDocument> {
    await this.studio.save(acceptQuotation(this.records(), quotation, effect));
    return this.studio.read('documents', quotation.id);
  }

  convert(
    quotation: BillingDocument,
    effect?: PriceEffect,
    typing: Typing = {},
  ): Promise<BillingDocument> {
    return this.save(
      compositionFromQuotation(
        this.records(),
        quotation,
        effect,
        this.occasion(),
      ),
      typing,
      {},
    );
  }

  private async save(
    composition: Composition,
    typing: Typing,
    answers: Answers,
  ): Promise<BillingDocument> {
    const { content, existing } = composition;
    const typed = typeof typing === 'function' ? typing(composition) : typing;
    const id = newId();
    const rows = await this.studio.list(
      'payments',
      'documentId',
      existing?.id ?? id,
    );
    this.asked = [];
    const ask = (question: SaveQuestion): Promise<boolean> => {
      const answer = answers[question.about];
      if (answer === undefined)
        throw new Error(`Asked about ${question.about}`);
      this.asked.push(question);
      return Promise.resolve(answer);
    };
    const edits = await saveDocument(
      this.records(),
      composition,
      { ...content, ...typed },
      { id, rows, ask },
    );
    await this.studio.save(edits ?? []);
    const isCreated = edits?.some((edit) => edit.id === id);
    return this.studio.read('documents', isCreated ? id : (existing?.id ?? id));
  }
}
