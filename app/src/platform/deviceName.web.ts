import type * as Native from './deviceName';

// In this order, since each browser and system also names those that it descends from.
const BROWSERS = {
  Edge: /Edg/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
};
const SYSTEMS = {
  iPhone: /iPhone/,
  iPad: /iPad/,
  Android: /Android/,
  Mac: /Mac/,
  Windows: /Windows/,
  Linux: /Linux/,
};

const firstMatch = (marks: Record<string, RegExp>): string | undefined =>
  Object.entries(marks).find(([, mark]) => mark.test(navigator.userAgent))?.[0];

export const deviceName: typeof Native.deviceName = () =>
  `${firstMatch(BROWSERS) ?? 'Browser'} on ${firstMatch(SYSTEMS) ?? 'a computer'}`;
