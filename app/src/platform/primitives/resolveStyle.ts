import { StyleSheet, type TextStyle } from 'react-native';

type Css = Record<string, unknown>;

const SIDES = ['Top', 'Right', 'Bottom', 'Left'];
const CORNERS = ['TopLeft', 'TopRight', 'BottomRight', 'BottomLeft'];

/** The widest first, since in React Native the narrower wins wherever it stands. */
const SHORTHANDS: Record<string, string[]> = {
  margin: SIDES.map((side) => `margin${side}`),
  padding: SIDES.map((side) => `padding${side}`),
  borderColor: SIDES.map((side) => `border${side}Color`),
  borderWidth: SIDES.map((side) => `border${side}Width`),
  borderRadius: CORNERS.map((corner) => `border${corner}Radius`),
  marginHorizontal: ['marginLeft', 'marginRight'],
  marginVertical: ['marginTop', 'marginBottom'],
  paddingHorizontal: ['paddingLeft', 'paddingRight'],
  paddingVertical: ['paddingTop', 'paddingBottom'],
  userSelect: ['WebkitUserSelect'],
};

const isPlainCss = (name: string, value: unknown): boolean =>
  name in document.body.style &&
  typeof value !== 'object' &&
  name !== 'pointerEvents';

function toCss({ lineHeight, fontVariant, ...rest }: TextStyle): Css | null {
  const given: Css = rest;
  const css: Css = {};
  for (const [name, parts] of Object.entries(SHORTHANDS)) {
    if (given[name] != null) for (const part of parts) css[part] = given[name];
  }
  for (const [name, value] of Object.entries(given)) {
    if (name in SHORTHANDS || value == null) continue;
    if (!isPlainCss(name, value)) return null;
    css[name] = value;
  }
  if (lineHeight) css.lineHeight = `${lineHeight}px`;
  if (fontVariant) css.fontVariant = fontVariant.join(' ');
  return css;
}

// Styles with a computed value, such as a bar's width, would otherwise gather for ever.
const MOST_KEPT = 2000;

const resolved = new Map<string, Css | null>();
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

/** A React Native style as an inline style, or null if it needs more than that. Equal styles are worked out once. */
export function resolveStyle(style: unknown): Css | null {
  const key = keyOf(style);
  let css = resolved.get(key);
  if (css === undefined) {
    if (resolved.size >= MOST_KEPT) resolved.clear();
    css = toCss(StyleSheet.flatten([style as TextStyle]));
    resolved.set(key, css);
  }
  return css;
}
