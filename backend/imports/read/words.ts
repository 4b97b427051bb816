import type { PaymentMethod } from '@pbm/shared/model/records/kinds';
import { foldText } from '@pbm/shared/helpers/foldText';

/** Gives the first meaning whose pattern the text matches. A file repeats few words, so answers are kept. */
function vocabulary<T extends string>(
  patterns: Record<T, RegExp>,
): (text: string) => T | undefined {
  const entries = Object.entries(patterns) as [T, RegExp][];
  const known = new Map<string, T | undefined>();
  return (text) => {
    if (!known.has(text)) {
      const words = foldText(text)
        .replace(/[^\p{L}\d✓✔]+/gu, ' ')
        .trim();
      known.set(text, entries.find(([, each]) => each.test(words))?.[0]);
    }
    return known.get(text);
  };
}

export const readYesOrNo = vocabulary({
  yes: /^(y|yes|true|x|✓|✔|ja|oui|si|sim)$/,
  no: /^(n|no|false|nein|non|nee|nao)$/,
});

export const readStatus = vocabulary({
  void: /^(void|cancel|deleted|reversed|storn|annul|anulad)/,
  draft: /^(draft|unsent$|not sent|entwurf|brouillon|borrador|bozza|concept)/,
  failed: /fail|declined|rejected|bounced|chargeback/,
  writtenOff: /writ+(en|e) ?off|bad debt|uncollect|^credited/,
  partlyRefunded: /^part.*refund/,
  refunded: /^(fully )?refund|erstattet/,
  partlyPaid:
    /\bpart(ly|ial|ially)?\b|^part|\b(half|not fully|underpaid)\b|^(?!100\b|.*\b(due|unpaid|not)\b)(\d+ paid|paid \d+( of \d+)?$|(paid )?(deposit|retainer)\b)|teil(weise|bezahlt)|parcial/,
  unpaid:
    /un ?paid|\b(not|never|to be|nicht|non)\b.*(paid|received|bezahlt|paye)|due|^(sent|open|viewed|outstanding|pending|awaiting|upcoming|scheduled|issued|invoiced|approved|authori[sz]ed|submitted|late|undelivered|unsettled|owing|processing|disputed|offen|unbezahlt|uberfallig|impaye|en attente|en retard|envoye|pendiente|vencid|enviad|no$|n$|false$|nein$)/,
  // Said of a job as often as of its money.
  finished: /^(complete|done)(?!.*paid)/,
  paid: /paid|^(closed|settled|succe|received|cleared|deposited|captured|bezahlt|payee?$|regle|pagad|pagat|pago$|betaald|yes$|y$|true$|x$|✓|✔|ja$)/,
});
export type Status = NonNullable<ReturnType<typeof readStatus>>;

export const readRowType = vocabulary({
  other:
    /^(bill|expense|purchase|vendor|supplier|accpay|estimate|quot|proposal|pro ?forma|journal|payout|angebot|devis)/,
  credit: /credit ?(note|memo)|^credit$|accreccredit|gutschrift|avoir/,
  refund: /refund|erstattung/,
  tip: /^(tip|gratuity)$/,
  sale: /^sales? receipt/,
  payment: /payment|^(receipt|zahlung|paiement|pago)$/,
  invoice: /invoice|^accrec$|rechnung|factur/,
});
export type RowType = NonNullable<ReturnType<typeof readRowType>>;

export const readPaymentFor = vocabulary({
  credit: /^((pre|over) ?payment )?credits?$|^(pre|over) ?payment$/,
  otherIncome: /^(other income|checkout links?)$/,
});

const readKnownMethod = vocabulary({
  other: /cash ?app|gift/,
  card: /card|visa|master|amex|american express|discover|stripe|credit|(apple|google) pay|karte|carte|tarjeta|^cc$/,
  bank_transfer:
    /bank|transfer|wire|\b(ach|bacs|sepa|eft|neft|upi)\b|direct de|zelle|uberweisung|virement|bonifico/,
  cash: /^(cash|bar|especes|efectivo|contanti|contant)\b/,
});

export const readMethod = (text: string): PaymentMethod =>
  readKnownMethod(text) ?? 'other';

export const readJobStatus = vocabulary({
  cancelled: /cancel|^(lost|void|declined|dead|storn|abgesagt|annul|anulad)/,
  enquiry:
    /^([ei]nquir|lead|new|quot|proposal|pencil|provisional|tentative|prospect|follow|not booked|anfrage)/,
  booked:
    /book|confirm|signed|^(shot|edit|deliver|gallery|album|postpon|resched|upcoming|gebucht)/,
});
