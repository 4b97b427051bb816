/** Dials the first number in the text, without an extension or the "(0)" of "+44 (0)20". */
export function callLink(phone: string): string {
  const number = /\+?[\s(]*\d[\d\s()./-]*/.exec(phone)?.[0] ?? '';
  const dialled = number.includes('+') ? number.replace('(0)', '') : number;
  return `tel:${dialled.replace(/[^\d+]/g, '')}`;
}

export const mailLink = (email: string): string =>
  `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
