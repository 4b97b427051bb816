import type { ReactNode } from 'react';
import { Disc } from './Disc';
import { ThemedText } from './ThemedText';

function initialsOf(name: string): string {
  const letters = name
    .split(/\s+/)
    .flatMap((word) => /\p{L}/u.exec(word)?.[0] ?? []);
  const [first = '#'] = letters;
  return (
    letters.length > 1 ? `${first}${letters.at(-1)}` : first
  ).toUpperCase();
}

export function Avatar({
  name,
  size = 40,
}: {
  name: string;
  size?: number;
}): ReactNode {
  return (
    <Disc tone="brand" size={size}>
      <ThemedText
        variant="heading"
        color="brand"
        allowFontScaling={false}
        style={{ fontSize: size * 0.4 }}
      >
        {initialsOf(name)}
      </ThemedText>
    </Disc>
  );
}
