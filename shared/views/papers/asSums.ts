import type { MoneyFormatter } from '../../helpers/money/formatMoney';
import type { StandingLine } from '../history/standingLines';
import type { Sum } from './PaperContent';

export const asSums = (lines: StandingLine[], money: MoneyFormatter): Sum[] =>
  lines.map(({ amount, ...line }) => ({ ...line, value: money(amount) }));
