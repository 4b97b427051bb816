export interface TypedLine {
  line: string;
  direction: 'ltr' | 'rtl';
}

// The first letter decides, as it does for `dir="auto"`, which takumi-pdf lacks.
const STARTS_RIGHT_TO_LEFT =
  /^\P{L}*[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/u;

/** The lines of whichever `texts` are filled in. An empty line within a text keeps its height. */
export const typedLines = (
  ...texts: (string | null | undefined)[]
): TypedLine[] =>
  texts
    .flatMap((text) => (text ? text.split(/\r\n|[\r\n\u2028\u2029]/) : []))
    .map((line) => ({
      line: line.trim() || '\u00a0',
      direction: STARTS_RIGHT_TO_LEFT.test(line) ? 'rtl' : 'ltr',
    }));
