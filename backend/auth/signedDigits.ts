import { createHmac } from 'node:crypto';

/** Digits that follow from `parts`, and that nobody can work out without the key. */
export function signedDigits(
  key: Buffer,
  length: number,
  parts: (string | number)[],
): string {
  const hash = createHmac('sha256', key)
    .update(JSON.stringify(parts))
    .digest('hex');
  return String(BigInt(`0x${hash}`) % 10n ** BigInt(length)).padStart(
    length,
    '0',
  );
}
