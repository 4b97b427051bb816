import type { Milli } from '@pbm/shared/helpers/money/amount';
import { foldText, searchWords } from '@pbm/shared/helpers/foldText';
import { amountOrZero } from '../forms/typedValues';

/** All that one row can be found by. */
export interface Findable {
  /** Folded. */
  text: string;
  /** Its number and reference, folded. A bank line may quote only a part of them. */
  codes: string;
  /** Without their signs. */
  amounts: readonly Milli[];
}

type Test = (row: Findable) => boolean;

const NUMBERS = /\d+(?:[.,]\d+)*/g;
const SHORTEST_PART_OF_A_CODE = 4;

/** An amount as a row prints it or as it is typed, whatever its sign. A leading zero makes it a serial instead. */
function readFigure(text: string, digits: number): Milli {
  const unsigned = text.replace(/^(\D*?)[-−+(]/, '$1').replace(/\)$/, '');
  return /^0\d/.test(unsigned) ? 0 : amountOrZero(unsigned, digits);
}

/** 100 is not found in 1,100 or in 1000. */
function figureTest(typed: string, figure: Milli, digits: number): Test {
  const isCodePart = typed.length >= SHORTEST_PART_OF_A_CODE;
  const isBare = /^[\d.,]+$/.test(typed);
  const isFigure = (number: string): boolean =>
    number === typed ||
    readFigure(number.replace(/^0+(?=\d)/, ''), digits) === figure;
  return ({ text, codes, amounts }) =>
    amounts.includes(figure) ||
    (isCodePart && codes.includes(typed)) ||
    (isBare
      ? (text.match(NUMBERS) ?? []).some(isFigure)
      : text.includes(typed));
}

function wordTest(word: string, digits: number): Test {
  const figure = readFigure(word, digits);
  if (figure > 0) return figureTest(word, figure, digits);
  if (!/^[a-z]+$/.test(word)) return ({ text }) => text.includes(word);
  // "void" is not found in "avoid".
  const start = new RegExp(`(?:^|[^a-z])${word}`);
  return ({ text, codes }) => start.test(text) || codes.includes(word);
}

/** Tests whether a row holds every typed word, number and amount. */
export function historyFilter(query: string, digits: number): Test {
  const words = searchWords(query).map((word) => wordTest(word, digits));
  const hasWords: Test = (row) => words.every((test) => test(row));
  // An amount can have spaces in it, as in 1 250,00 €.
  const figure = readFigure(query.trim(), digits);
  if (figure === 0 || words.length === 1) return hasWords;
  const typed = foldText(query.trim());
  return ({ amounts, text }) =>
    amounts.includes(figure) || text.includes(typed);
}
