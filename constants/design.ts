export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const RADIUS = {
  icon: 10,
  control: 14,
  card: 20,
  tabBar: 22,
  sheet: 32,
  full: 999,
} as const;

export const FONT_SIZE = {
  caption: 12,
  small: 14,
  body: 16,
  heading: 18,
  title: 28,
  metric: 30,
  display: 44,
} as const;

/** Limits on the system's text size. */
export const MAX_FONT_SCALE = {
  text: 2,
  /** Beyond this, a word in a narrow column would break across lines. */
  column: 1.3,
  /** For text that is already large, or in a bar that does not scroll. */
  fixed: 1.25,
} as const;

/** Each weight of Barlow is its own family, because Android cannot select a weight of a bundled font. */
export const FONT_FAMILY = {
  medium: 'Barlow_500Medium',
  semibold: 'Barlow_600SemiBold',
  bold: 'Barlow_700Bold',
  heavy: 'Barlow_800ExtraBold',
} as const;

export const MIN_TOUCH_SIZE = 44;
export const TAB_BAR_HEIGHT = 68;
