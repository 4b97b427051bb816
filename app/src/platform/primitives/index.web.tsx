/*
 * react-native-web gives each View and Text about ten hooks, for gestures and measuring, and checks
 * some 150 props. These twins draw the bare element, and hand over to it for any prop that needs more.
 */
import { createElement, type MouseEvent, type ReactNode } from 'react';
import {
  Pressable,
  Text as FullText,
  View as FullView,
  type TextProps,
  type ViewProps,
} from 'react-native';
import type * as Native from './index';
import './primitives.css';
import { resolveStyle } from './resolveStyle';

type Attributes = Record<string, unknown>;

const PHONE_ONLY = new Set(['accessible', 'allowFontScaling', 'collapsable']);

/** Null if a prop or a style is more than an attribute. */
function attributesOf(props: ViewProps, className: string): Attributes | null {
  const style = resolveStyle(props.style);
  if (!style) return null;
  const attributes: Attributes = { className, style };
  for (const name in props) {
    const value = props[name as keyof ViewProps];
    if (name === 'style' || value === undefined) continue;
    if (name === 'children' || name === 'role' || name.startsWith('aria-'))
      attributes[name] = value;
    else if (name === 'testID') attributes['data-testid'] = value;
    else if (!PHONE_ONLY.has(name)) return null;
  }
  return attributes;
}

export function View(props: ViewProps): ReactNode {
  'use no memo';
  const attributes = attributesOf(props, 'view');
  return attributes ? (
    createElement('div', attributes)
  ) : (
    <FullView {...props} />
  );
}

export function Text(props: TextProps): ReactNode {
  'use no memo';
  const attributes = attributesOf(props as ViewProps, 'text');
  if (!attributes) return <FullText {...props} />;
  if (props.role === 'heading') attributes['aria-level'] ??= 1;
  return createElement('div', attributes);
}

export const PressTarget: typeof Native.PressTarget = ({
  onPress,
  disabled,
  ...props
}) => {
  'use no memo';
  const attributes = attributesOf(props, 'view press-target');
  if (!attributes)
    return <Pressable {...props} disabled={disabled} onPress={onPress} />;
  return createElement('button', {
    ...attributes,
    type: 'button',
    disabled,
    onClick(event: MouseEvent) {
      // A control inside a row takes the press for itself.
      event.stopPropagation();
      // A key also clicks, but has no place on the screen.
      onPress(event.detail > 0 ? event : undefined);
    },
  });
};
