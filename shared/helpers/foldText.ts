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

// Text that is copied from a chat or a contact card brings direction marks and joiners with it.
const INVISIBLE =
  /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
// A couple is written with any of these between the names, or with none.
const JOINING_WORDS = ['and', '+'];

/** Text without case, accents, apostrophes or invisible marks, and with one kind of dash, for comparing. */
export const foldText = (text: string): string =>
  /[^ -&(-_a-~]/.test(text)
    ? text
        .replace(/['’‘ʼʻ`´]/g, '')
        .replace(INVISIBLE, '')
        .normalize('NFKD')
        .replace(/[\u2010-\u2015\u2212]/g, '-')
        .toLowerCase()
        .replace(/[\u0300-\u036f]/g, '')
        .replace(/[łøđðħıßæœþς]/g, (letter) => STROKED[letter] ?? letter)
    : text.toLowerCase();

const SPELT_OUT: Record<string, string> = {
  ä: 'ae',
  ö: 'oe',
  ü: 'ue',
  ø: 'oe',
  å: 'aa',
};

/** As someone writes it who lacks the letters: Mueller for Müller. */
export const spellOut = (text: string): string =>
  text
    .normalize()
    .replace(
      /[äöüøå]/gi,
      (letter) => SPELT_OUT[letter.toLowerCase()] ?? letter,
    );

/** Folded text to search in, which holds both muller and mueller for Müller. */
export function searchableText(text: string): string {
  const spelt = spellOut(text);
  return foldText(spelt === text ? text : `${text} ${spelt}`);
}

/** The words that must each be found. A comma between digits is part of its number. */
export function searchWords(query: string): string[] {
  const words = foldText(query).match(/(?:\d,(?=\d)|[^\s,&])+/g) ?? [];
  const telling = words.filter((word) => !JOINING_WORDS.includes(word));
  return telling.length > 0 ? telling : words;
}

/** Matches folded text that holds every word of `query`, in any order. */
export function wordMatcher(query: string): (folded: string) => boolean {
  const spellings = [...new Set([query, spellOut(query)])].map(searchWords);
  return (folded) =>
    spellings.some((words) => words.every((word) => folded.includes(word)));
}
