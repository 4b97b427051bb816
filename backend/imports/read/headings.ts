import type { Meaning } from '@pbm/shared/model/imports/columnMeanings';
import { isCurrency } from '@pbm/shared/helpers/money/currency';
import { foldText } from '@pbm/shared/helpers/foldText';

/** What a heading also tells about its file, or about how far it can be trusted. */
export type Hint =
  | 'invoices'
  | 'payments'
  | 'lastResort'
  | 'recordDate'
  | 'running'
  | 'deposit'
  | 'instalment';

type Synonyms = [Meaning, pattern: string, Hint?][];

const WHO = '(?:customer|client|contact|buyer|billto|billing)';
const OF = `(?:${WHO}|primary|main|home|work|business|other|mailing|postal|po)*`;
const NO = '(?:number|num|no|nr|nbr)';
const PART = '(?:payment|install?ment)';
const INV = '(?:invoice|inv)';
const TAX = '(?:(?:sales)?tax(?:es)?|vat|[ghpq]st|mwst|ust|tva|iva|btw|moms)';
const WITH_TAX = `(?:(?:inc|incl|including|with)${TAX})`;
const NO_TAX = `(?:(?:ex|exc|excl|excluding|before|without)${TAX})`;

/**
 * The synonyms, as patterns over a heading without case, accents, spaces or punctuation.
 * Where several columns could hold one meaning, the pattern that stands first here wins.
 */
// prettier-ignore
const SYNONYMS: Synonyms = [
  ['customer', '(?:customer|client)s?(?:full|display)?names?|nameof(?:customer|client)'],
  ['customer', '(?:customer|client)s?(?:info)?'],
  ['customer', 'displayname|(?:customer|client)(?:job|project|company|contact)|bill(?:ed)?to(?:name)?|(?:invoiced?|sold|issued)to'],
  ['customer', 'contact(?:full)?name|billingname|organi[sz]ation|couples?(?:names?)?|bride(?:and)?groom|brautpaar|kunden?(?:name)?|clientes?|klant(?:naam)?|nomduclient|nombredelcliente'],
  ['customer', '(?:full)?names?|leadname|party(?:name)?|nomcomplet|nombrecompleto|nomecompleto'],
  ['customer', 'contact|payer(?:name)?|payee|paidby|receivedfrom|recipient(?:name)?|buyer(?:name)?|debtor|family|who|nom|nombre|nome|naam'],
  ['customer', '(?:brides?|(?:partner|client)1)(?:full)?(?:name)?|customerdescription'],
  ['partner', '(?:grooms?|(?:partner|client)2)(?:full)?(?:name)?'],
  ['firstName', `${OF}(?:first(?:name)?|givenname|forename|fname)|vorname|prenom|voornaam`],
  ['middleName', `${OF}(?:middle|additional)name`],
  ['lastName', `${OF}(?:last(?:name)?|familyname|surname|lname)|nachname|nomdefamille|apellidos?|cognome|sobrenome|achternaam`],
  ['company', `${OF}(?:company|business|organi[sz]ation\\d?)(?:name)?|firma|societe|entreprise|empresa|azienda|bedrijf`],
  ['email', `${OF}e?mails?\\d?(?:address(?:es)?|adresse|adres|id|value)?\\d?|adresse?e?mail|courriel|correo(?:electronico)?`],
  ['phone', `${OF}(?:mobile|cell|mob)(?:phone)?${NO}?|handy|mobil|portable|movil|celular|cellulare`],
  ['phone', `${OF}(?:(?:tele)?phone|tel|whatsapp)\\d?(?:${NO}s?|value)?\\d?|contact${NO}|telefon[oe]?(?:nummer)?|telefoon(?:nummer)?`],
  ['address', `${OF}(?:address\\d?formatted|fulladdress)`],
  ['address', `${OF}(?:address\\d?)?(?:(?:street(?:address)?|address|addr)(?:line)?\\d?|line\\d|pobox|extendedaddress|apt(?:suite)?)|adresse?|anschrift|strasse|direccion|indirizzo`],
  ['address', `${OF}(?:address\\d?)?(?:city|town|towncity|suburb)|ort|stadt|ville|ciudad|citta|plaats`],
  ['address', `${OF}(?:address\\d?)?(?:state|province|region|county|stateprovince|provincestate)`],
  ['address', `${OF}(?:address\\d?)?(?:zip|postal|post|zippostal|postalzip|postalcodezip)(?:code)?|billingcode|plz|codepostal|codigopostal`],
  ['address', `${OF}(?:address\\d?)?country(?:region)?|land|pays|pais`],
  ['notes', `(?:${WHO}|${INV})?(?:private|internal)?(?:notes?|comments?|remarks?)|notizen|bemerkung(?:en)?|notas`],
  ['printedNotes', `${INV}?publicnotes?|messageoninvoice`],
  ['customerId', '(?:customer|client|contact)id'],
  ['hidden', 'hidden|deletedat'],

  ['invoiceNumber', `${INV}+${NO}|rechnungs?(?:nummer|nr)|(?:numero|no?|num)?(?:de)?(?:facture|factura|fattura|fatura)|factuur(?:nummer|nr)`],
  ['invoiceNumber', `${INV}(?:id|ref|reference)?|(?:appliedto|for|related)${INV}|appliedto|rechnung`],
  ['number', `(?:doc|document|transaction|ref|bill|order)?${NO}|nummer|numero`],
  ['number', 'id', 'lastResort'],
  ['title', `(?:${INV}|project|job|order|shoot|session|event)(?:title|name)|title|subject|project|job|shoot|session|order`],
  ['title', 'memo(?:description)?|(?:shoot|session|job|event)type|transactiondescription'],

  ['date', `${INV}(?:issued?)?date|date(?:of)?(?:issued?|invoiced?)|issued?(?:date|on|at)?|invoiced(?:date|on)|billingdate|rechnungsdatum|datede(?:la)?facture|datedemission|fechade(?:factura|emision)|factuurdatum`, 'invoices'],
  ['date', 'date(?:utc|time)?|datum|fecha|data|(?:balance)?asof(?:date)?|(?:opening)?balancedate|(?:doc|document|order|txn|posting)date'],
  ['date', 'datesent|sent(?:date|on)'],
  ['date', `${INV}?(?:created|creation)(?:date|on|at|time)?(?:utc)?|date(?:created|added)`, 'recordDate'],
  ['date', '(?:shoot|session|event|wedding|project|job|service|booking)date', 'lastResort'],
  ['dueDate', `(?:${INV}|payment|balance)?due(?:date|on|by)(?:utc)?|datedue|payby|fallig(?:keit|keitsdatum|am)?|(?:date)?d?echeance|(?:fechade)?vencimi?ento|scadenza|vervaldatum`],
  ['dueDate', '(?:payment|invoice)?due'],
  ['paidDate', '(?:last)?(?:payment|paid|received|charge|receipt)(?:date|on|at)(?:utc)?|date(?:paid|received|ofpayment)|(?:fullypaid|paidon|balancepaid)date|zahlungsdatum|bezahltam|datedepaiement|fechadepago'],
  ['paidDate', 'transactiondate'],
  ['status', '(?:payment|paid|financial)status|ispaid|paidyn|paidinfull|fullypaid'],
  ['status', `(?:${INV}|document)status`],
  ['status', 'status|statut|estado|stato'],
  ['type', '(?:transaction|txn|doc|document|entry|record)?(?:type|kind)|transaction|typ'],

  ['total', `${INV}?(?:grandtotal|gross(?:amount|total)?|totalcharged?|total${WITH_TAX}|amount${WITH_TAX})|(?:total)?(?:brutto|ttc)|bruttobetrag|montantttc`],
  ['total', `${INV}?total(?:amount|price|cost|fee|billed|invoiced|invoice|value)?|${INV}(?:amount|value)|(?:requested|original|billed|invoiced)amount|amount(?:billed|invoiced|requested)|gesamt(?:betrag)?|rechnungsbetrag|totale|totaal`],
  ['total', 'paymentamount|zahlungsbetrag', 'payments'],
  ['total', '(?:amount|amt)(?:onecolumn)?|billed|invoiced|betrag|summe|montant|importe|importo|monto|valor|bedrag'],
  ['total', '(?:package|session|contract|agreed)(?:price|fee|total|value)|price|value|sum|charged?|cost|grosssales|preis|prix|precio'],
  ['total', 'fee', 'lastResort'],
  ['subtotal', `${INV}?(?:subtotal(?:amount)?|net(?:amount|total)?|(?:total|amount|price)${NO_TAX})|netto(?:betrag)?|(?:total|montant)?ht|baseimponible`],
  ['tax', `${INV}?(?:${TAX}total|total${TAX}(?:amount)?)`],
  ['tax', `${INV}?${TAX}\\d?(?:amount)?\\d?`],
  ['taxRate', `(?:${INV}|item)?${TAX}\\d?(?:rate|percent(?:age)?)+1?`],
  ['discount', `(?:${INV}|entity)?discount(?:amount|total)?|rabatt`],
  ['discountRate', 'discount(?:percent(?:age)?|rate)'],
  ['paid', 'amountapplied(?:toinvoice)?|appliedamount', 'payments'],
  ['paid', `${INV}?(?:total)?(?:(?:amount|amt)?(?:paid|received|collected)(?:amount|todate|sofar)?|payments?(?:received|made)?)|bezahlt|gezahlt|paye|pagado|pagato|pago|betaald`],
  ['paid', '(?:deposit|retainer|advance|bookingfee)(?:paid|received|amount)?(?:yn)?|anzahlung|acompte', 'deposit'],
  ['paid', `(?:(?:balance|final|remainder|rest)(?:paid|received)|(?:final|balance|first|second|third|\\d(?:st|nd|rd|th))${PART}(?:amount|paid|received)?|${PART}${NO}?\\d(?:amount|paid|received)?)(?:yn)?|restzahlung`, 'instalment'],
  ['credited', '(?:amount)?credited|credits(?:applied)?|writtenoff'],
  ['balance', 'amountremaining'],
  ['balance', `${INV}?(?:(?:open|outstanding|remaining|unpaid)(?:balance|amount)?|(?:amount|amt|balance|total)(?:due|owed|owing|outstanding|remaining)|(?:balance)?dueamount|(?:still)?(?:owed|owing|owes)|(?:left)?topay)|offen(?:erbetrag)?|restbetrag|resteapayer|pendiente|openstaand`],
  ['balance', `${INV}?balance|saldo|solde`],
  ['openingBalance', '(?:opening|starting|customer|client|account|current|closing)balance|(?:balance)?(?:broughtforward|forward|bf)|(?:outstanding)?receivables?|anfangssaldo'],
  ['agedBalance', 'current|notyetdue|older|\\d{1,2}(?:to)?[369]0(?:days)?(?:overdue|pastdue)?|91120(?:days)?|(?:over)?(?:9[01]|12[01])(?:days)?(?:andover|ormore|plus)?(?:days)?(?:overdue|pastdue)?|[123]months?'],
  ['refunded', '(?:total)?(?:amount)?refund(?:ed|s)?(?:amount)?'],
  ['tip', '(?:tips?|gratuity)(?:amount)?|trinkgeld'],
  ['unapplied', '(?:unused|unapplied)(?:amount)?'],
  ['currency', `(?:${INV}|payment|client)?currency(?:code)?|ccy|wahrung|devise|moneda|valuta`],

  ['item', '(?:line)?item(?:name)?|lineitems?|(?:product|service|package)s?(?:name)?|productservice(?:fullname)?|leistung'],
  ['item', '(?:line|item|lineitem)?desc(?:ription)?|details|particulars|paymentname|beschreibung|descripcion|concepto|descrizione|omschrijving'],
  ['quantity', '(?:line|item|lineitem)?(?:quantity|qty)|hours|menge|anzahl|quantite|cantidad'],
  ['unitPrice', '(?:line|item)?unit(?:price|amount|cost)|(?:item|lineitem|sales)(?:price|cost)|(?:item)?rate|priceeach|einzelpreis|prixunitaire'],
  ['lineTotal', '(?:line|item|lineitem|itemline)(?:total|amount)'],
  ['lineSubtotal', '(?:line|item)subtotal'],
  ['lineTax', `(?:line|item)${TAX}\\d?amount|line${TAX}`],

  ['method', '(?:payment|pmt|pay)?(?:method|mode)|(?:method|mode|form)ofpayment|paid(?:via|with)|howpaid|tender(?:type)?|zahlungs(?:art|methode)|modedepaiement|(?:forma|metodo)depago'],
  ['method', 'paymenttype'],
  ['reference', `(?:payment|transaction)?(?:reference|ref)${NO}?|(?:check|cheque|receipt)${NO}|verwendungszweck`],
  ['transfer', `transferid|(?:customer)?payment(?:id|${NO})`, 'payments'],
  ['paymentFor', 'paymentfor'],
  ['accountType', 'accounttype'],
  ['fromHeld', 'fromheld', 'payments'],
  ['undated', 'undated'],
];

export interface HeadingMatch {
  meaning: Meaning;
  hint?: Hint;
  /** The lower, the surer. */
  rank: number;
}

const squash = (heading: string): string =>
  foldText(heading)
    .replace(/#/g, 'number')
    .replace(/%/g, 'percent')
    .replace(/[^\p{L}\d]/gu, '');

// "Total (USD)", "Date [dd/mm/yyyy]" and "Amount EUR" add a unit to the heading proper.
const UNIT = /\s*(?:[([][^)\]]*[)\]]|(?: in)?[ _][A-Z]{3})\s*$/;

export function headingMatcher(
  synonyms: Synonyms,
): (heading: string) => HeadingMatch | undefined {
  const patterns = synonyms.map(([meaning, source, hint], rank) => ({
    pattern: new RegExp(`^(?:${source})$`),
    match: { meaning, hint, rank },
  }));
  const find = (key: string): HeadingMatch | undefined =>
    patterns.find(({ pattern }) => pattern.test(key))?.match;
  return (heading) => {
    if (heading.length > 80) return undefined;
    const bare = unitOf(heading) === undefined ? '' : heading.replace(UNIT, '');
    return find(squash(heading)) ?? find(squash(bare));
  };
}

export const matchHeading = headingMatcher(SYNONYMS);

// Among capitals, any word of three letters looks like a code: the SVC of PAYMENT_SVC is a service.
const UNMISTAKABLE_CODE =
  /USD|EUR|GBP|CAD|AUD|NZD|CHF|INR|ZAR|JPY|SGD|SEK|NOK|DKK/;

/** What a heading holds in brackets, or the currency code that ends it. */
export function unitOf(heading: string): string | undefined {
  const unit = UNIT.exec(heading)?.[0].trim() ?? '';
  if (/^[([]/.test(unit)) return unit.slice(1, -1).trim();
  const code = unit.slice(-3);
  const standsOut = /\p{Ll}/u.test(heading) || UNMISTAKABLE_CODE.test(code);
  return standsOut && isCurrency(code) ? code : undefined;
}
