import type { TextStyle } from 'react-native';

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  gutter: 16,
};

export const radii = { small: 8, control: 12, card: 16, button: 20, sheet: 24, full: 999 };

export const sizes = {
  countBadge: 20,
  badge: 24,
  chip: 36,
  touchTarget: 44,
  iconButton: 46,
  input: 48,
  button: 52,
  tabBar: 56,
  listRow: 60,
  dateChipWidth: 50,
  dateChipHeight: 56,
  logo: 96,
  mapThumbnail: 96,
  bar: 6,
};

export const iconSizes = { small: 16, medium: 20, large: 24, illustration: 40 };

export const avatarSizes = { small: 32, medium: 44, large: 72 };

export const chartSizes = { barHeight: 124, ring: 104, ringStroke: 11 };

export const opacities = { pressed: 0.65, disabled: 0.45, pitchLine: 0.12 };

/** Limits of the system's font scale: compact for text on a fixed line, and max for all other text. */
export const fontScales = { compact: 1.3, max: 2 };

export const typography = {
  display: { fontSize: 32, lineHeight: 38, fontWeight: '800', letterSpacing: -0.5 },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '800', letterSpacing: -0.4 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  bodyStrong: { fontSize: 16, lineHeight: 21, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  tab: { fontSize: 14, lineHeight: 19, fontWeight: '700' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
} satisfies Record<string, TextStyle>;
