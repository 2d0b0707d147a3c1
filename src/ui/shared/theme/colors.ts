const brandColors = {
  heroStart: '#064E3B',
  heroEnd: '#065F46',
  onHero: '#FFFFFF',
  onHeroSecondary: '#D1FAE5',
  logoBackground: '#047857',
  onAvatar: '#FFFFFF',
  photoBackdrop: '#000000',
  switchThumb: '#FFFFFF',
};

export const lightColors = {
  ...brandColors,
  background: '#F9FAFB',
  surface: '#FFFFFF',
  surfaceRaised: '#F3F4F6',
  border: '#E5E7EB',
  /** The unfilled part of a level indicator or a switch. */
  inactive: '#C4C9D1',
  text: '#111827',
  textSecondary: '#5B6472',
  primary: '#047857',
  onPrimary: '#FFFFFF',
  primaryContainer: '#D1FAE5',
  warning: '#92400E',
  warningFill: '#D97706',
  warningContainer: '#FEF3C7',
  danger: '#B91C1C',
  dangerContainer: '#FEE2E2',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...brandColors,
  background: '#0F172A',
  surface: '#1E293B',
  surfaceRaised: '#334155',
  border: '#334155',
  inactive: '#64748B',
  text: '#F8FAFC',
  textSecondary: '#A8B5C7',
  primary: '#34D399',
  onPrimary: '#0F172A',
  primaryContainer: '#064E3B',
  warning: '#FBBF24',
  warningFill: '#FBBF24',
  warningContainer: '#451A03',
  danger: '#FCA5A5',
  dangerContainer: '#450A0A',
};

export const GOOGLE_LOGO_COLORS = {
  red: '#EA4335',
  blue: '#4285F4',
  yellow: '#FBBC05',
  green: '#34A853',
};

export const AVATAR_COLORS = ['#0F766E', '#1D4ED8', '#6D28D9', '#BE185D', '#B45309', '#0369A1'];

/** Pairs of a fill and the color of the text on it, for badges, notices and buttons. */
export const TONES = {
  neutral: { background: 'surfaceRaised', foreground: 'text' },
  primary: { background: 'primary', foreground: 'onPrimary' },
  success: { background: 'primaryContainer', foreground: 'primary' },
  warning: { background: 'warningContainer', foreground: 'warning' },
  danger: { background: 'dangerContainer', foreground: 'danger' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof TONES;
