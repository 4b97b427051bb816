/** Dials the first number in the text, without an extension or the "(0)" of "+44 (0)20". */
export function callLink(phone: string): string {
  const number = /\+?[\s(]*\d[\d\s()./-]*/.exec(phone)?.[0] ?? '';
  const dialled = number.includes('+') ? number.replace('(0)', '') : number;
  return `tel:${dialled.replace(/[^\d+]/g, '')}`;
}

/** Opens a new mail, with a subject and a body where they are given. */
export function mailLink(
  email: string,
  draft: { subject?: string; body?: string } = {},
): string {
  // RFC 6068 wants CRLF between a body's lines.
  const query = Object.entries(draft).map(
    ([name, text]) =>
      `${name}=${encodeURIComponent(text.replace(/\r?\n/g, '\r\n'))}`,
  );
  const address = email.split('@').map(encodeURIComponent).join('@');
  return `mailto:${address}${query.length > 0 ? '?' : ''}${query.join('&')}`;
}
