export const BRAND = {
  accent: '#1F2A7A',
  companion: '#FFD8A8',
  companionDeep: '#FFBC73',
} as const;

/** For lines, bars and icons. Too light for text on white. */
export const METRIC_COLORS = {
  speed: '#22C55E',
  distance: '#3B82F6',
  time: '#EC4899',
  elevation: '#14B8A6',
  power: '#F59E0B',
  heartRate: '#EF4444',
  cadence: '#8B5CF6',
  ghost: '#7C8AA5',
} as const;

export type Metric = keyof typeof METRIC_COLORS;

const LIGHT_COLORS = {
  screen: BRAND.accent as string,
  onScreen: '#FFFFFF',
  onScreenMuted: '#C5CBF2',
  /** Chips and buttons that sit directly on the screen colour. */
  screenRaised: '#36429A',
  card: '#FFFFFF',
  raised: '#F1F2F9',
  border: '#E0E2EE',
  text: '#1A1A1A',
  textMuted: '#62646E',
  /** Links and filled controls on a card. */
  accent: BRAND.accent as string,
  onAccent: '#FFFFFF',
  companion: BRAND.companion as string,
  onCompanion: '#161E5C',
  tabBar: '#121950',
  success: '#1B7332',
  warning: '#A34900',
  error: '#C70014',
  onError: '#FFFFFF',
  /** The fill of the stop button, under white text in both themes. */
  stop: '#D70015',
  scrim: 'rgba(8, 10, 32, 0.62)',
};

export type ThemeColors = typeof LIGHT_COLORS;

const DARK_COLORS: ThemeColors = {
  screen: '#0A0A0A',
  onScreen: '#FFFFFF',
  onScreenMuted: '#AEAEB2',
  screenRaised: '#2C2C2E',
  card: '#1C1C1E',
  raised: '#2C2C2E',
  border: '#3A3A3C',
  text: '#FFFFFF',
  textMuted: '#AEAEB2',
  accent: '#A9B4FF',
  onAccent: '#10154A',
  companion: BRAND.companion,
  onCompanion: '#161E5C',
  tabBar: BRAND.accent,
  success: '#30D158',
  warning: '#FF9F0A',
  error: '#FF6B61',
  onError: '#1A0000',
  stop: '#D70015',
  scrim: 'rgba(0, 0, 0, 0.72)',
};

export const THEMES = { light: LIGHT_COLORS, dark: DARK_COLORS };
