// Letters whose mark is part of the letter, so that decomposing leaves it on.
const STROKED: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
};

/** Text without case, accents or apostrophes, for comparing. */
export const foldText = (text: string): string =>
  /[^ -&(-_a-~]/.test(text)
    ? text
        .replace(/['’‘ʼʻ`´]/g, '')
        .normalize('NFKD')
        .toLowerCase()
        .replace(/[\u0300-\u036f]/g, '')
        .replace(/[łøđðħıßæœþς]/g, (letter) => STROKED[letter] ?? letter)
    : text.toLowerCase();

export const searchWords = (query: string): string[] =>
  foldText(query)
    .split(/[\s,]+/)
    .filter(Boolean);

/** Matches folded text that holds every word of `query`, in any order. */
export function wordMatcher(query: string): (folded: string) => boolean {
  const words = searchWords(query);
  return (folded) => words.every((word) => folded.includes(word));
}
