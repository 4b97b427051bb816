// Leaves letters and digits: a file system or a file URL gives a meaning to much else.
const UNSAFE = /[^\w\u00c0-\u1fff\u3001-\ud7ff]+/g;
// At three bytes a character, this leaves room for an extension within 255 bytes.
const MAX_CHARACTERS = 60;

/** `Invoice INV-2027-0001 Zoë O'Neil` as `Invoice-INV-2027-0001-Zoë-ONeil`. */
export const safeFileName = (title: string): string =>
  title
    .normalize('NFC')
    .replace(/['’]/g, '')
    .replace(UNSAFE, '-')
    .slice(0, MAX_CHARACTERS)
    .replace(/^-|-$/g, '');
