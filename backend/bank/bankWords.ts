// How banks head their columns and mark their rows, as `foldText` leaves them.

export const BALANCE =
  /balance|saldo|solde|kontostand|zustatek|egyenleg|остаток|残高/;
export const MONEY_IN =
  /credit|deposit|\bin\b(?! [a-z])|inflow|received|haben|gutschrift|eingang|\bbij\b|abono|ingreso|haber|entrat|uznani|wplyw|insattning|приход|入金/;
export const MONEY_OUT =
  /debit|withdraw|\bout\b|outflow|spent|soll|lastschrift|belastung|ausgang|\baf\b|cargo|\bdebe\b|uscit|obciazeni|uttag|расход|出金/;
export const AMOUNT =
  /amount|gross|^value$|betrag|umsatz|montant|import[eo]|bedrag|kwota|belo[pb]|castka|valor|summa|сумма|金額/;
/** Figures that stand beside the amount: another currency's, a charge, or a number that names something. */
export const ASIDE =
  /original|foreign|local|converted|ursprung|refund|\b(fee|tax|rate|net|no|nr|id)\b|num|ref/;

export const MARK_IN = /^(credit|cr|crdt|c|in|haben|h|bij|\+)$/;
export const MARK_OUT = /^(debit|dr|dbit|db|d|out|soll|s|af|-)$/;
export const NEVER_ARRIVED =
  /^(pending|failed|declined|denied|reverted|cancell?ed)$/;

// These are in many names, and so tell none apart.
export const NO_NAME =
  /^(and|und|et|mr|mrs|ms|miss|mx|dr|prof|herr|frau|mme|the)$/;
export const LEGAL_FORM =
  /^(ltd|limited|llc|llp|plc|inc|co|gmbh|ag|bv|sarl|pty|pvt)$/;
