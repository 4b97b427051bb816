const quoted = (characters: string[]): string =>
  `“${characters.slice(0, 8).join(' ')}”`;

export const NOT_DOWNLOADED =
  'The first PDF on this device needs a connection. Connect, or use Print.';

export const fontNotDownloaded = (characters: string[]): string =>
  `The font for ${quoted(characters)} is not on this device yet. Connect and share again, or use Print.`;

export const noFontFor = (characters: string[]): string =>
  `The PDF has no font for ${quoted(characters)}. Use Print and save it as a PDF, or leave those characters out.`;
