const light = {
  ground: '#FFFFFF',
  surface: '#F1F5F5',

  hairline: '#DCE4E4',
  outline: '#7C8F90',
  scrim: 'rgba(8, 18, 19, 0.5)',
  text: '#101A1B',
  muted: '#526365',
  brand: '#14555A',
  onBrand: '#FFFFFF',
  brandSoft: '#E0EFEF',
  success: '#1B6B3A',
  successSoft: '#E3F3E8',
  warning: '#7A4E00',
  warningSoft: '#FBF0D9',
  danger: '#B3261E',
  dangerSoft: '#FCEAE8',
  mutedSoft: '#E9EEEE',
  panel: '#14555A',
  panelDeep: '#0A3135',
  panelAccent: '#8FE3C0',
  panelAlert: '#FFC9C2',
  onPanel: '#FFFFFF',
  onPanelMuted: '#BFE0E1',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  ...light,
  ground: '#0F1415',
  surface: '#1A2223',

  hairline: '#283334',
  outline: '#6A7D7E',
  scrim: 'rgba(0, 0, 0, 0.65)',
  text: '#EEF4F4',
  muted: '#9FB1B2',
  brand: '#6FCBD0',
  onBrand: '#06282B',
  brandSoft: '#14373A',
  success: '#7FD69C',
  successSoft: '#15321F',
  warning: '#F0C05E',
  warningSoft: '#372A0C',
  danger: '#FF9C94',
  dangerSoft: '#3C1A18',
  mutedSoft: '#232D2E',
  panel: '#123F43',
  panelDeep: '#081F21',
};

export const PALETTES = { light, dark };

/** A meaning that has both a text colour and a soft ground. */
export type Tone = 'brand' | 'success' | 'warning' | 'danger' | 'muted';
