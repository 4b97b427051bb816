import type { FontLoader } from 'takumi-pdf';
import { fontNotDownloaded, noFontFor } from './pdfMessages';

/** One file of a font, holding the characters of some ranges. */
export interface FontSlice {
  url: string;
  ranges: [first: number, last: number][];
}

export interface FontFamily {
  name: string;
  slices: FontSlice[];
}

export interface FontList {
  body: FontFamily;
  headings: FontFamily;
  /** One for each script that the body's font lacks. */
  fallbacks: FontFamily[];
}

export class MissingFont extends Error {}

const PATIENCE_MS = 20_000;
const INVISIBLE = /[\p{Cc}\p{Default_Ignorable_Code_Point}]/gu;
const downloaded = new Map<string, ArrayBuffer>();
const keptWhole = new Set<FontFamily>();

function holds({ ranges }: FontSlice, character: string): boolean {
  const code = character.codePointAt(0) ?? 0;
  return ranges.some(([first, last]) => code >= first && code <= last);
}

const notIn = (slices: FontSlice[], characters: string[]): string[] =>
  characters.filter((each) => !slices.some((slice) => holds(slice, each)));

const letters = (characters: string[]): number =>
  characters.filter((each) => /\p{L}/u.test(each)).length;

async function fetchBytes(url: string): Promise<ArrayBuffer> {
  const reply = await fetch(url, { signal: AbortSignal.timeout(PATIENCE_MS) });
  if (!reply.ok) throw new Error(`${url} answered ${reply.status}.`);
  return reply.arrayBuffer();
}

/** Asks for the rest of a font, which the browser then keeps, so that another name in its script needs no connection. */
async function keepWhole(family: FontFamily): Promise<void> {
  if (keptWhole.has(family)) return;
  keptWhole.add(family);
  try {
    for (const { url } of family.slices) await fetchBytes(url);
  } catch {
    keptWhole.delete(family);
  }
}

/** The slices of a family that hold any of `characters`, as far as they can be had. */
async function load(
  { slices }: FontFamily,
  characters: string[],
): Promise<(FontSlice & { data: ArrayBuffer })[]> {
  const results = await Promise.allSettled(
    slices
      .filter((slice) => characters.some((each) => holds(slice, each)))
      .map(async (slice) => {
        const data = downloaded.get(slice.url) ?? (await fetchBytes(slice.url));
        downloaded.set(slice.url, data);
        return { ...slice, data };
      }),
  );
  return results.flatMap((each) =>
    each.status === 'fulfilled' ? each.value : [],
  );
}

/** The fonts that `text` needs. It throws `MissingFont` rather than let a character come out blank. */
export async function fontsFor(
  text: string,
  { body, headings, fallbacks }: FontList,
): Promise<FontLoader[]> {
  const characters = [...new Set(text.replace(INVISIBLE, ''))];
  const fonts: FontLoader[] = [];
  /** Resolves to the characters that are still without a font. */
  async function take(family: FontFamily, wanted: string[]): Promise<string[]> {
    const slices = await load(family, wanted);
    for (const { url, data } of slices)
      fonts.push({ name: url, subsetOf: family.name, data });
    return notIn(slices, wanted);
  }

  let lacking = await take(body, characters);
  await take(headings, characters);
  // Chinese and Japanese share characters, so the font that has the most goes first.
  const gaps = ({ slices }: FontFamily): number =>
    notIn(slices, lacking).length;
  for (const family of [...fallbacks].sort((a, b) => gaps(a) - gaps(b))) {
    const left = await take(family, lacking);
    // An arrow or an emoji is no reason to download a whole font.
    if (letters(left) < letters(lacking)) void keepWhole(family);
    lacking = left;
  }
  if (lacking.length === 0) return fonts;

  const offered = [body, ...fallbacks].flatMap(({ slices }) => slices);
  const unknown = notIn(offered, lacking);
  throw new MissingFont(
    unknown.length > 0 ? noFontFor(unknown) : fontNotDownloaded(lacking),
  );
}
