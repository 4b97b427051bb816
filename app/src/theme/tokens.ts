export const SPACE = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;

export const RADIUS = { control: 10, panel: 16, pill: 999 } as const;

export const FONT_SIZE = {
  figure: 30,
  title: 22,
  heading: 18,
  body: 16,
  small: 14,
  caption: 12,
} as const;

export const HEADING_FONT = 'Signika_600SemiBold';

export const TOUCH_TARGET = 44;

export const HEADER_HEIGHT = 56;

/** On a desk or a tablet, content stays this wide. */
export const CONTENT_WIDTH = 720;

/** For a table, or two columns. */
export const WIDE_CONTENT_WIDTH = 1120;

/** A sheet or a picker on a desk. */
export const DIALOG_WIDTH = 520;
