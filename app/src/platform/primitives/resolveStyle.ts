import type { CSSProperties } from 'react';
import { unstable_createElement } from 'react-native-web';

interface ResolvedStyle {
  className: string;
  style?: CSSProperties;
}

// Styles with a computed value, such as a bar's width, would otherwise gather for ever.
const MOST_KEPT = 2000;

const resolved = new Map<string, ResolvedStyle>();
const keys = new WeakMap<object, string>();

function keyOf(style: unknown): string {
  if (!style || typeof style !== 'object') return '';
  let key = keys.get(style);
  if (key !== undefined) return key;
  if (Array.isArray(style)) return style.map(keyOf).join('');
  key = JSON.stringify(style);
  keys.set(style, key);
  return key;
}

/** A React Native style as the browser's classes and inline style. Equal styles are worked out once. */
export function resolveStyle(style: unknown): ResolvedStyle {
  const key = keyOf(style);
  let found = resolved.get(key);
  if (!found) {
    if (resolved.size >= MOST_KEPT) resolved.clear();
    const { props } = unstable_createElement('div', { style });
    found = { className: props.className ?? '', style: props.style };
    resolved.set(key, found);
  }
  return found;
}
