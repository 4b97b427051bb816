import { groupBy } from '@pbm/shared/helpers/groupBy';
import { nameKey } from './personKeys';

const NO_WORD = /^(and|mr|mrs|ms|miss|mx|dr|prof|rev|sir|herr|frau|mme)$/;
const MOST_WORDS = 8;

const wordsOf = (name: string): string[] =>
  [...new Set(nameKey(name).match(/[\p{L}\d]+/gu))]
    .filter((word) => !NO_WORD.test(word))
    .sort();

const pairsIn = (name: string): string[] =>
  wordsOf(name)
    .slice(0, MOST_WORDS)
    .flatMap((word, at, words) =>
      words.slice(at + 1).map((other) => `${word} ${other}`),
    );

/** "Emma Clarke" is part of "Emma & Tom Clarke". One word is part of nothing. */
export function isPartOf(name: string, whole: string): boolean {
  const [words, all] = [wordsOf(name), wordsOf(whole)];
  return words.length > 1 && words.every((word) => all.includes(word));
}

/** Finds those whose name is part of a given one, or the reverse, without comparing them all. */
export function partFinder<T extends { name: string }>(
  named: T[],
): (name: string) => T[] {
  const pairs = named.flatMap((each) =>
    pairsIn(each.name).map((pair) => ({ pair, each })),
  );
  const byPair = groupBy(pairs, ({ pair }) => pair);
  return (name) => {
    const near = pairsIn(name).flatMap((pair) => byPair.get(pair) ?? []);
    return [...new Set(near.map(({ each }) => each))].filter(
      (each) => isPartOf(name, each.name) || isPartOf(each.name, name),
    );
  };
}
